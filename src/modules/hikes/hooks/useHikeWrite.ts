import type { Database } from '@/db/database'
import { ActiveHikeConflictError } from '@/db/errors'
import { findHikeSummary } from '@/db/queries/hikes'
import type { HikeWriteResult } from '@/db/repositories/hikes'
import { useCelebrate } from '@/modules/core/celebration/CelebrationProvider'
import { playHaptic } from '@/modules/core/haptics'
import { useConfirmActivation } from '@/modules/core/hooks/useConfirmActivation'
import { useLocalMutation } from '@/modules/core/session/useLocalMutation'

type HikeWrite = (database: Database, options: { replaceActiveHike: boolean }) => Promise<HikeWriteResult>

/**
 * Returns a function that runs a write of `hikeId`, with the one-active-hike prompt and the celebration.
 * It resolves to false if the user keeps the other active hike, and rejects if the write fails.
 */
export function useHikeWrite(hikeId: string): (write: HikeWrite) => Promise<boolean> {
    const confirmActivation = useConfirmActivation()
    const celebrate = useCelebrate()
    const mutation = useLocalMutation(
        async (database, { write, replaceActiveHike }: { write: HikeWrite; replaceActiveHike: boolean }) => {
            const previousHike = await findHikeSummary(database, hikeId)
            const result = await write(database, { replaceActiveHike })
            const hike = await findHikeSummary(database, hikeId)
            const didComplete = hike?.status === 'completed' && previousHike?.status !== 'completed'
            return { ...result, completedHike: didComplete ? hike : null }
        }
    )

    async function writeHike(write: HikeWrite, replaceActiveHike = false): Promise<boolean> {
        try {
            const outcome = await mutation.mutateAsync({ write, replaceActiveHike })
            playHaptic('light')
            celebrate(outcome)
            return true
        } catch (error) {
            if (!(error instanceof ActiveHikeConflictError)) throw error
            return (await confirmActivation(error.activeHike)) && writeHike(write, true)
        }
    }

    return writeHike
}
