import type { Entity, PayloadInput } from '@/domain/records'
import type { Transaction } from '../database'
import { ENTITIES, ENTITY_DEFINITIONS } from '../entities'
import { selectRecords } from '../readRecords'
import { JSON_ARRAY_VALUES } from '../sql'
import { rewriteRecords, updateRecord } from '../writeRecords'

const REFERENCING_FIELDS: Partial<Record<Entity, string>> = {
    hike: 'hikeId',
    dayLog: 'dayLogId',
    trailGhost: 'ghostId',
}

async function rewriteDescendants(transaction: Transaction, parent: Entity, parentIds: string[]): Promise<void> {
    const field = REFERENCING_FIELDS[parent]
    if (field === undefined) return
    for (const child of ENTITIES.filter((entity) => ENTITY_DEFINITIONS[entity].parentFields?.includes(field))) {
        const clauses = `WHERE deletedAt IS NULL AND ${field} IN ${JSON_ARRAY_VALUES}`
        const records = await selectRecords(transaction, child, clauses, [JSON.stringify(parentIds)])
        await rewriteRecords(transaction, child, records)
        await rewriteDescendants(
            transaction,
            child,
            records.map(({ id }) => id)
        )
    }
}

/**
 * Restores a deleted record. If the server may have received the deletion, it could erase the record's
 * descendants before this phone next has signal, so they are sent again too.
 */
export async function restoreWithDescendants<E extends Entity>(
    transaction: Transaction,
    entity: E,
    id: string,
    changedValues: Partial<PayloadInput<E>> = {}
): Promise<void> {
    const unsentDeletion = await transaction.getFirst(
        "SELECT 1 FROM outbox WHERE recordId = ? AND op = 'delete' AND NOT wasSent",
        [id]
    )
    await updateRecord(transaction, entity, id, changedValues)
    if (unsentDeletion === null) await rewriteDescendants(transaction, entity, [id])
}
