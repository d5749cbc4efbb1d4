import { gzipSync, strToU8 } from 'fflate'
import type { Reader } from '@/db/database'
import { ENTITY_DEFINITIONS } from '@/db/entities'
import { type OutboxItem, selectOutboxItems } from '@/db/outbox/items'

const MAX_BATCH_ITEMS = 500

/** Bounds the text that is compressed to find a batch, and keeps it far below the server's 5 MB. */
const MAX_COMPRESSION_RATIO = 4

export interface Batch {
    items: OutboxItem[]
    /** The gzip-compressed request. */
    body: Uint8Array
}

export function listParentIds({ entity, payload }: OutboxItem): string[] {
    const parentIds = (ENTITY_DEFINITIONS[entity].parentFields ?? []).map((field) => payload[field])
    return parentIds.filter((parentId) => typeof parentId === 'string')
}

/** Skips rejected items and the descendants of a rejected creation. Ends before a second item for one record. */
async function selectSendableItems(reader: Reader): Promise<OutboxItem[]> {
    const itemsByRecord = new Map<string, OutboxItem>()
    const missingRecordIds = new Set<string>()
    let page: OutboxItem[] = []
    do {
        const lastId = page.at(-1)?.id ?? 0
        page = await selectOutboxItems(reader, 'WHERE id > ? ORDER BY id LIMIT ?', [lastId, MAX_BATCH_ITEMS])
        for (const item of page) {
            const recordKey = `${item.entity}:${item.recordId}`
            if (item.rejection !== null || listParentIds(item).some((id) => missingRecordIds.has(id))) {
                if (item.baseUpdatedAt === null) missingRecordIds.add(item.recordId)
            } else if (itemsByRecord.has(recordKey)) {
                return [...itemsByRecord.values()]
            } else {
                itemsByRecord.set(recordKey, item)
            }
        }
    } while (page.length === MAX_BATCH_ITEMS && itemsByRecord.size < MAX_BATCH_ITEMS)
    return [...itemsByRecord.values()].slice(0, MAX_BATCH_ITEMS)
}

function toPushItem({ entity, recordId, op, payload, updatedAt, baseUpdatedAt }: OutboxItem) {
    return { entity, recordId, op, payload, updatedAt, baseUpdatedAt: baseUpdatedAt ?? undefined }
}

function takeWithinLength(items: readonly OutboxItem[], maxLength: number): OutboxItem[] {
    let totalLength = 0
    const endIndex = items.findIndex((item) => {
        totalLength += JSON.stringify(toPushItem(item)).length
        return totalLength > maxLength
    })
    return items.slice(0, endIndex === -1 ? items.length : Math.max(1, endIndex))
}

/** Returns the next items to push, or null if there are none. Only a single item can exceed `maxBytes`. */
export async function buildBatch(reader: Reader, since: string | null, maxBytes: number): Promise<Batch | null> {
    let items = takeWithinLength(await selectSendableItems(reader), maxBytes * MAX_COMPRESSION_RATIO)
    while (items.length > 0) {
        const json = JSON.stringify({ since: since ?? undefined, items: items.map(toPushItem) })
        const body = gzipSync(strToU8(json), { mtime: 0 })
        if (body.length <= maxBytes || items.length === 1) return { items, body }
        items = items.slice(0, Math.max(1, Math.floor((0.97 * items.length * maxBytes) / body.length)))
    }
    return null
}
