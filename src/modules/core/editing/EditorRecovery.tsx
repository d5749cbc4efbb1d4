import { useRouter } from 'expo-router'
import { useEffect } from 'react'
import type { ImagePickerAdapter } from '@/adapters/imagePicker'
import type { Account } from '@/data/account/account'
import { getDeviceSetting, setDeviceSetting } from '@/db/repositories/deviceSettings'
import { findDraft, saveDraft } from '@/db/repositories/drafts'
import { MAX_PHOTOS_PER_DAY } from '@/domain/schemas'
import { useAccount } from '../session/useAccount'
import { useAdapters } from '../session/useAdapters'

/** Adds the photos picked while the process was dead to their draft. Resolves to the editor's route, or null. */
async function recoverPickedPhotos({ database, photos }: Account, imagePicker: ImagePickerAdapter) {
    const request = await getDeviceSetting(database, 'photoPickerRequest')
    if (!request) return null
    await setDeviceSetting(database, 'photoPickerRequest', null)
    let draft = await findDraft(database, request.draftKey)
    if (!draft) return null

    try {
        for (const uri of await imagePicker.getPendingUris()) {
            if (!request.replacesPhotos && draft.photos.length >= MAX_PHOTOS_PER_DAY) break
            const photo = await photos.importImage(uri)
            draft = { ...draft, photos: request.replacesPhotos ? [photo] : [...draft.photos, photo] }
            await saveDraft(database, request.draftKey, draft)
        }
    } catch (error) {
        // The draft's text must return even if its photo cannot.
        console.warn(error)
    }
    return request.editorHref
}

/** Reopens the editor that was open when Android killed the process behind the camera. Mount it once, signed in. */
export function EditorRecovery() {
    const account = useAccount()
    const { imagePicker } = useAdapters()
    const router = useRouter()

    useEffect(() => {
        recoverPickedPhotos(account, imagePicker).then((href) => href && router.push(href), console.warn)
    }, [account, imagePicker, router])

    return null
}
