import type { Reader, Transaction } from '../database'
import { JSON_ARRAY_VALUES } from '../sql'
import type { OutboxItem, Rejection } from './items'

function serializeIds(items: readonly OutboxItem[]): string {
    return JSON.stringify(items.map(({ id }) => id))
}

/** Items are sent in order, so one item in backoff blocks the whole outbox. */
export async function isPushDeferred(reader: Reader): Promise<boolean> {
    const row = await reader.getFirst(
        "SELECT 1 FROM outbox WHERE attempts > 0 AND rejection IS NULL AND (state = 'failed' OR nextAttemptAt > ?) LIMIT 1",
        [reader.getCurrentTime().toISOString()]
    )
    return row !== null
}

export async function markSending(transaction: Transaction, items: readonly OutboxItem[]): Promise<void> {
    await transaction.run(`UPDATE outbox SET state = 'sending', wasSent = 1 WHERE id IN ${JSON_ARRAY_VALUES}`, [
        serializeIds(items),
    ])
}

/** Returns items to the queue without counting an attempt. */
export async function markPending(transaction: Transaction, items: readonly OutboxItem[]): Promise<void> {
    await transaction.run(`UPDATE outbox SET state = 'pending' WHERE id IN ${JSON_ARRAY_VALUES}`, [serializeIds(items)])
}

export async function recordFailedAttempt(
    transaction: Transaction,
    items: readonly OutboxItem[],
    { maxAttempts, nextAttemptAt }: { maxAttempts: number; nextAttemptAt: string }
): Promise<void> {
    await transaction.run(
        `UPDATE outbox SET attempts = attempts + 1, nextAttemptAt = ?, state = IIF(attempts + 1 >= ?, 'failed', 'pending')
         WHERE id IN ${JSON_ARRAY_VALUES}`,
        [nextAttemptAt, maxAttempts, serializeIds(items)]
    )
}

export async function markRejected(transaction: Transaction, item: OutboxItem, rejection: Rejection): Promise<void> {
    await transaction.run("UPDATE outbox SET state = 'failed', nextAttemptAt = NULL, rejection = ? WHERE id = ?", [
        JSON.stringify(rejection),
        item.id,
    ])
}

export async function removeItems(transaction: Transaction, items: readonly OutboxItem[]): Promise<void> {
    await transaction.run(`DELETE FROM outbox WHERE id IN ${JSON_ARRAY_VALUES}`, [serializeIds(items)])
}

/** Ends the backoff of pending items, and gives failed items a new series of attempts. */
export async function requeueItems(transaction: Transaction, includesRejected: boolean): Promise<void> {
    await transaction.run(
        `UPDATE outbox
         SET attempts = IIF(state = 'failed', 0, attempts), state = 'pending', nextAttemptAt = NULL, rejection = NULL
         WHERE IIF(rejection IS NULL, attempts > 0, ?)`,
        [Number(includesRejected)]
    )
}
