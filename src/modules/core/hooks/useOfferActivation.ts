import { useTranslation } from 'react-i18next'
import { setHikeStatus } from '@/db/repositories/hikes'
import type { Hike } from '@/domain/records'
import { useConfirm } from '../components/ConfirmProvider'
import { describeError } from '../formatting/describeError'
import { useLocalMutation } from '../session/useLocalMutation'
import { useConfirmActivation } from './useConfirmActivation'

/**
 * Returns a function to call after logs are added to a hike. If `blockingActiveHike` kept that hike planned,
 * it asks whether to swap the two. It never rejects, because the logs are already saved.
 */
export function useOfferActivation(): (hikeId: string, blockingActiveHike: Hike | null) => Promise<void> {
    const { t } = useTranslation()
    const confirm = useConfirm()
    const confirmActivation = useConfirmActivation()
    const activation = useLocalMutation((database, id: string) =>
        setHikeStatus(database, id, 'active', { replaceActiveHike: true })
    )

    return async (hikeId, blockingActiveHike) => {
        if (!blockingActiveHike || !(await confirmActivation(blockingActiveHike))) return
        await activation
            .mutateAsync(hikeId)
            .catch((error) =>
                confirm({ title: describeError(error), confirmLabel: t('actions.ok'), cancelLabel: null })
            )
    }
}
