import type { Transaction } from '@/db/database'
import { ENTITIES } from '@/db/entities'
import { enqueueChanges, type LocalChange } from '@/db/outbox/enqueue'
import { selectRecords } from '@/db/readRecords'
import { type Entity, PAYLOAD_SCHEMAS, type RecordMetadata } from '@/domain/records'

function toRepairChange(entity: Entity, record: RecordMetadata): LocalChange {
    const pushedFields = Object.entries(record).filter(([field]) => field in PAYLOAD_SCHEMAS[entity].shape)
    return {
        recordId: record.id,
        op: record.deletedAt === null ? 'upsert' : 'delete',
        payload: Object.fromEntries(pushedFields),
        updatedAt: record.updatedAt,
        baseUpdatedAt: null,
    }
}

/** Queues existing items again behind their parents' new items, because the server may have lost those parents. */
async function moveItemsToEnd(transaction: Transaction, entity: Entity): Promise<void> {
    const columns = 'entity, recordId, op, updatedAt, baseUpdatedAt, wasSent, payload'
    const movedCount = await transaction.run(
        `INSERT INTO outbox (${columns}) SELECT ${columns} FROM outbox WHERE entity = ? ORDER BY id`,
        [entity]
    )
    await transaction.run(
        'DELETE FROM outbox WHERE id IN (SELECT id FROM outbox WHERE entity = ? ORDER BY id LIMIT ?)',
        [entity, movedCount]
    )
}

/** Enqueues every record with its own `updatedAt`, and every photo on disk. The server ignores replays. */
export async function enqueueAllRecords(transaction: Transaction): Promise<void> {
    for (const entity of ENTITIES) {
        await moveItemsToEnd(transaction, entity)
        const clauses = 'WHERE id NOT IN (SELECT recordId FROM outbox WHERE entity = ?)'
        const records = await selectRecords(transaction, entity, clauses, [entity])
        await enqueueChanges(
            transaction,
            entity,
            records.map((record) => toRepairChange(entity, record))
        )
    }
    // These items have no base, so an edit that was merged into one would be exempt from conflict detection.
    await transaction.run('UPDATE outbox SET wasSent = 1')
    await transaction.run(
        `UPDATE photos SET uploadState = 'pending', uploadAttempts = 0, nextUploadAt = NULL, uploadRejection = NULL
         WHERE localPath IS NOT NULL`
    )
}
