import { setHikeStatus } from '@/db/repositories/hikes'
import type { Hike } from '@/domain/records'
import { useLocalMutation } from '../session/useLocalMutation'
import { useConfirmActivation } from './useConfirmActivation'
import { useErrorDialog } from './useErrorDialog'

/**
 * Returns a function to call after logs are added to a hike. If `blockingActiveHike` kept that hike planned,
 * it asks whether to swap the two. It never rejects, because the logs are already saved.
 */
export function useOfferActivation(): (hikeId: string, blockingActiveHike: Hike | null) => Promise<void> {
    const showError = useErrorDialog()
    const confirmActivation = useConfirmActivation()
    const activation = useLocalMutation((database, id: string) =>
        setHikeStatus(database, id, 'active', { replaceActiveHike: true })
    )

    return async (hikeId, blockingActiveHike) => {
        if (!blockingActiveHike || !(await confirmActivation(blockingActiveHike))) return
        await activation.mutateAsync(hikeId).catch(showError)
    }
}
