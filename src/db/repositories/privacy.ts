import { getAudience } from '@/domain/locationSharing'
import type { PayloadInput, Privacy } from '@/domain/records'
import type { Database, Reader, Transaction } from '../database'
import { getRecord } from '../readRecords'
import { updateRecord } from '../writeRecords'

export function getPrivacy(reader: Reader): Promise<Privacy> {
    return getRecord(reader, 'privacy', reader.userId)
}

/** Also narrows or drops queued pings, so that a later, wider setting cannot reveal them. */
export function updatePrivacy(database: Database, changes: Partial<PayloadInput<'privacy'>>): Promise<void> {
    return database.transact(async (transaction) => {
        await updateRecord(transaction, 'privacy', transaction.userId, changes)
        await restrictQueuedPings(transaction)
    })
}

export async function restrictQueuedPings(transaction: Transaction): Promise<void> {
    const audience = getAudience(await getPrivacy(transaction))
    if (audience === 'nobody') await transaction.run('DELETE FROM queuedPings')
    else if (audience !== 'everyone') await transaction.run("UPDATE queuedPings SET visibility = 'tramily'")
}
