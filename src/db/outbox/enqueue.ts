import type { Entity } from '@/domain/records'
import type { Transaction } from '../database'
import { JSON_ARRAY_VALUES, upsertRows } from '../sql'
import { type OutboxItem, selectOutboxItems } from './items'

export type LocalChange = Pick<OutboxItem, 'recordId' | 'op' | 'payload' | 'updatedAt' | 'baseUpdatedAt'>

/**
 * An item that the server may have applied must be sent again unchanged, to learn its result.
 * A change with another base was made without seeing the item, so the server must compare the two.
 * The deletion of a hike must follow the edits of its day logs, which would otherwise restore it.
 */
function canReplaceItem(item: OutboxItem, change: LocalChange): boolean {
    if (item.rejection !== null) return true
    const isHikeDeletion = item.entity === 'hike' && change.op === 'delete'
    return !item.wasSent && item.updatedAt === change.baseUpdatedAt && !isHikeDeletion
}

/** Appends each change, or merges it into the record's last item, which then keeps its position and base. */
export async function enqueueChanges(
    transaction: Transaction,
    entity: Entity,
    changes: readonly LocalChange[]
): Promise<void> {
    if (changes.length === 0) return
    const items = await selectOutboxItems(
        transaction,
        `WHERE recordId IN ${JSON_ARRAY_VALUES} AND entity = ? ORDER BY id`,
        [JSON.stringify(changes.map(({ recordId }) => recordId)), entity]
    )
    const lastItems = new Map(items.map((item) => [item.recordId, item]))

    const rows = changes.map((change) => {
        const lastItem = lastItems.get(change.recordId)
        const replacedItem = lastItem && canReplaceItem(lastItem, change) ? lastItem : null
        return {
            ...change,
            id: replacedItem?.id ?? null,
            entity,
            payload: JSON.stringify(change.payload),
            baseUpdatedAt: (replacedItem ?? change).baseUpdatedAt,
            state: 'pending',
            wasSent: false,
            attempts: 0,
            nextAttemptAt: null,
            rejection: null,
        }
    })
    await upsertRows(transaction, 'outbox', rows)
}
