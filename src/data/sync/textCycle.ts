import { requeueItems } from '@/db/outbox/itemStates'
import { writeDeviceSetting } from '@/db/repositories/deviceSettings'
import { deriveMilestones } from '@/db/repositories/milestones'
import { restoreReferencedPhotos } from '@/db/repositories/photos'
import { updateTimeZone } from '@/db/repositories/profile'
import type { SyncContext } from './context'
import { pullChanges } from './pull'
import { pushOutbox } from './push'

/** Runs when the phone holds every change of the server, so that these writes build on current data. */
async function completePull({ database, getTimeZone, reportCommit }: SyncContext): Promise<void> {
    const writtenCount = await database.transact(async (transaction) => {
        await requeueItems(transaction, false)
        await updateTimeZone(transaction, getTimeZone())
        await writeDeviceSetting(transaction, 'lastSyncedAt', transaction.getCurrentTime().toISOString())
        return (await restoreReferencedPhotos(transaction)) + (await deriveMilestones(transaction)).length
    })
    await reportCommit(writtenCount > 0)
}

/** Pushes, pulls if the server has more, and repeats while that leaves something to push. */
export async function runTextCycle(context: SyncContext, runRegisteredSteps: () => Promise<void>): Promise<void> {
    let outcome = await pushOutbox(context)
    do {
        await runRegisteredSteps()
        if (outcome !== 'current') await pullChanges(context)
        await completePull(context)
        outcome = await pushOutbox(context)
    } while (outcome !== 'nothingSent')
}
