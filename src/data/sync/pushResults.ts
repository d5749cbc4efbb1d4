import type { Transaction } from '@/db/database'
import { markPending, markRejected, removeItems } from '@/db/outbox/itemStates'
import { type OutboxItem, type Rejection, selectOutboxItems } from '@/db/outbox/items'
import { requestUploads } from '@/db/outbox/uploads'
import { getRecord } from '@/db/readRecords'
import { JSON_ARRAY_VALUES } from '@/db/sql'
import { rewriteRecords } from '@/db/writeRecords'
import { applyServerRecords } from './applyServerRecords'
import { listParentIds } from './batch'
import type { PushResult } from './protocol'

const UNKNOWN_REJECTION: Rejection = { code: 'rejected', message: 'The server gave no reason' }

async function findNextItem(transaction: Transaction, item: OutboxItem): Promise<OutboxItem | undefined> {
    const clauses = 'WHERE recordId = ? AND entity = ? AND id > ? ORDER BY id LIMIT 1'
    return (await selectOutboxItems(transaction, clauses, [item.recordId, item.entity, item.id]))[0]
}

/**
 * The server never stored `item`, so the record's next item is based on the base of `item`. Keeping the old
 * base would hide a conflict when another phone's version has the same `updatedAt` as `item`.
 */
async function inheritBase(transaction: Transaction, item: OutboxItem, nextItem: OutboxItem): Promise<void> {
    if (nextItem.baseUpdatedAt !== item.updatedAt || item.baseUpdatedAt === null) return
    await transaction.run('UPDATE outbox SET baseUpdatedAt = ? WHERE id = ?', [item.baseUpdatedAt, nextItem.id])
}

async function isParentAheadInOutbox(transaction: Transaction, item: OutboxItem): Promise<boolean> {
    const parentItem = await transaction.getFirst(
        `SELECT 1 FROM outbox WHERE recordId IN ${JSON_ARRAY_VALUES} AND baseUpdatedAt IS NULL AND id < ?`,
        [JSON.stringify(listParentIds(item)), item.id]
    )
    return parentItem !== null
}

/** Fails `item`, unless a later edit replaces it or it only waits for a parent that was rejected. */
export async function rejectItem(transaction: Transaction, item: OutboxItem, rejection: Rejection): Promise<void> {
    const nextItem = await findNextItem(transaction, item)
    if (nextItem) {
        await removeItems(transaction, [item])
        const parameters = [item.id, item.baseUpdatedAt, nextItem.id]
        await transaction.run('UPDATE outbox SET id = ?, baseUpdatedAt = ? WHERE id = ?', parameters)
    } else if (rejection.code === 'missing_parent' && (await isParentAheadInOutbox(transaction, item))) {
        await markPending(transaction, [item])
    } else {
        await markRejected(transaction, item, rejection)
    }
}

async function storeDeletionReceipts(transaction: Transaction, items: readonly OutboxItem[]): Promise<void> {
    const recordIds = items.filter(({ op }) => op === 'delete').map(({ recordId }) => recordId)
    if (recordIds.length === 0) return
    await transaction.run('REPLACE INTO deletionReceipts (recordId, receivedAt) SELECT value, ? FROM json_each(?)', [
        transaction.getCurrentTime().toISOString(),
        JSON.stringify(recordIds),
    ])
}

/**
 * After a lost tie, one `updatedAt` names both the stored text and the text that an open editor started from.
 * A new version of the stored text makes that editor's save a conflict, so that the server keeps both.
 */
async function rewriteTiedVersion(transaction: Transaction, item: OutboxItem): Promise<void> {
    if (item.entity !== 'dayLog') return
    const stored = await getRecord(transaction, 'dayLog', item.recordId)
    if (stored.updatedAt !== item.updatedAt || stored.notes === item.payload.notes || stored.deletedAt !== null) return
    await rewriteRecords(transaction, 'dayLog', [stored])
}

/** The result of a photo whose file is on the server carries the record, because of its `remoteKey`. */
function isPhotoWithoutFile({ entity, op }: OutboxItem, result: PushResult | undefined): boolean {
    return entity === 'photo' && op === 'upsert' && result?.status === 'applied' && !result.record?.payload.remoteKey
}

/** `results` holds one result per item, in order. Returns whether a record changed. */
export async function applyPushResults(
    transaction: Transaction,
    items: readonly OutboxItem[],
    results: readonly PushResult[]
): Promise<boolean> {
    const acknowledgedItems = items.filter((_, index) => results[index]?.status !== 'rejected')
    await removeItems(transaction, acknowledgedItems)
    await storeDeletionReceipts(transaction, acknowledgedItems)
    const photoItems = items.filter((item, index) => isPhotoWithoutFile(item, results[index]))
    await requestUploads(
        transaction,
        photoItems.map(({ recordId }) => recordId)
    )

    for (const [index, item] of items.entries()) {
        const result = results[index]
        if (result?.status === 'rejected') await rejectItem(transaction, item, result.error ?? UNKNOWN_REJECTION)
    }
    const records = results.flatMap(({ record }) => record ?? [])
    const appliedCount = await applyServerRecords(transaction, records, 'pushResult')

    for (const item of items.filter((_, index) => results[index]?.status === 'superseded')) {
        const nextItem = await findNextItem(transaction, item)
        await (nextItem ? inheritBase(transaction, item, nextItem) : rewriteTiedVersion(transaction, item))
    }
    return appliedCount > 0
}
