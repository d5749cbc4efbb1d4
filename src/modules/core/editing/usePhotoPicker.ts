import { useMutation } from '@tanstack/react-query'
import type { Href } from 'expo-router'
import { setDeviceSetting } from '@/db/repositories/deviceSettings'
import type { PhotoAttachment } from '@/domain/records'
import { useAccount } from '../session/useAccount'
import { useAdapters } from '../session/useAdapters'
import type { DraftHandle } from './useDraft'

export type PhotoSource = 'camera' | 'library'

type Options = {
    /** Called for each photo once its file is in the account's directory. */
    onPicked: (photo: PhotoAttachment) => void
    /** The number of photos that the library lets the user select. */
    selectionLimit?: number
    /** Lets `EditorRecovery` reopen the editor if Android kills the process behind the picker. */
    recovery?: { draft: DraftHandle; editorHref: Extract<Href, string>; replacesPhotos?: boolean }
}

export type PhotoPicker = {
    pickPhotos: (source: PhotoSource) => void
    isBusy: boolean
    deniedSource: PhotoSource | null
    error: Error | null
}

export function usePhotoPicker({ onPicked, selectionLimit = 1, recovery }: Options): PhotoPicker {
    const { imagePicker } = useAdapters()
    const { database, photos } = useAccount()

    async function recordRequest(): Promise<void> {
        if (!recovery) return
        const { draft, editorHref, replacesPhotos = false } = recovery
        await draft.flush()
        await setDeviceSetting(database, 'photoPickerRequest', { draftKey: draft.key, editorHref, replacesPhotos })
    }

    const mutation = useMutation({
        async mutationFn(source: PhotoSource) {
            await recordRequest()
            try {
                const result = await (source === 'camera'
                    ? imagePicker.takePhoto()
                    : imagePicker.pickFromLibrary(selectionLimit))
                // One at a time, because each decoded original takes tens of megabytes.
                for (const uri of result.status === 'picked' ? result.uris.slice(0, selectionLimit) : []) {
                    onPicked(await photos.importImage(uri))
                }
                return result.status
            } finally {
                if (recovery) await setDeviceSetting(database, 'photoPickerRequest', null)
            }
        },
    })

    return {
        pickPhotos: mutation.mutate,
        isBusy: mutation.isPending,
        deniedSource: mutation.data === 'denied' ? (mutation.variables ?? null) : null,
        error: mutation.error,
    }
}
