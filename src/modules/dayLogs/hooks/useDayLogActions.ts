import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { DailyMilesExceededError } from '@/db/errors'
import { saveDayLog } from '@/db/repositories/dayLogs'
import { deleteRecord } from '@/db/repositories/deletions'
import type { Payload, PhotoAttachment } from '@/domain/records'
import { useCelebrate } from '@/modules/core/celebration/CelebrationProvider'
import { useConfirm } from '@/modules/core/components/ConfirmProvider'
import type { DraftHandle } from '@/modules/core/editing/useDraft'
import { describeError } from '@/modules/core/formatting/describeError'
import { playHaptic } from '@/modules/core/haptics'
import { useOfferActivation } from '@/modules/core/hooks/useOfferActivation'
import { useUnsavedChangesGuard } from '@/modules/core/hooks/useUnsavedChangesGuard'
import { useLocalMutation } from '@/modules/core/session/useLocalMutation'
import type { EditorSource } from '../loadEditorSource'
import type { DayLogForm } from './useDayLogForm'

type Editor = { source: EditorSource; form: DayLogForm; photos: PhotoAttachment[]; draft: DraftHandle }

type DayLogActions = {
    saveDay: () => void
    deleteDay: () => void
    cancelEditing: () => void
    isSaving: boolean
    errorMessage: string | null
}

/** Saves, deletes or cancels the log, and closes the editor. After a failure the editor stays open, unchanged. */
export function useDayLogActions({ source, form, photos, draft }: Editor): DayLogActions {
    const { t } = useTranslation(['dayLogs', 'common'])
    const router = useRouter()
    const confirm = useConfirm()
    const celebrate = useCelebrate()
    const offerActivation = useOfferActivation()
    const allowRemoval = useUnsavedChangesGuard(draft.hasChanges, draft.close)
    const saveMutation = useLocalMutation(saveDayLog)
    const deleteMutation = useLocalMutation((database) => deleteRecord(database, 'dayLog', source.dayLogId))
    const [errorMessage, setErrorMessage] = useState<string | null>(null)

    async function saveValues(values: Payload<'dayLog'>): Promise<void> {
        setErrorMessage(null)
        try {
            const result = await saveMutation.mutateAsync({
                id: source.dayLogId,
                values,
                photos,
                removedPhotoIds: form.values.removedPhotoIds,
                resolvedConflictCopyIds: form.values.resolvedConflictCopyIds,
                baseUpdatedAt: (source.draft ?? source.saved).baseUpdatedAt,
                draftKey: draft.key,
            })
            playHaptic('success')
            await draft.close()
            await offerActivation(values.hikeId, result.blockingActiveHike)
            allowRemoval()
            router.back()
            celebrate(result)
        } catch (error) {
            playHaptic('error')
            if (error instanceof DailyMilesExceededError) form.setDateLimitError(error.loggedMiles)
            else setErrorMessage(t('editor.saveFailed', { reason: describeError(error) }))
        }
    }

    async function deleteDay(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('delete.title'),
            message: t('delete.message'),
            confirmLabel: t('common:actions.delete'),
            isDestructive: true,
        })
        if (!isConfirmed) return
        try {
            await deleteMutation.mutateAsync()
            await draft.close()
            allowRemoval()
            router.back()
        } catch (error) {
            setErrorMessage(describeError(error))
        }
    }

    return {
        saveDay: () => form.submit(saveValues),
        deleteDay,
        cancelEditing: router.back,
        isSaving: saveMutation.isPending || saveMutation.isSuccess,
        errorMessage,
    }
}
