import type { CalendarDate } from '@/domain/calendarDate'
import type { Entity } from '@/domain/records'
import type { Reader } from '../database'
import type { OutboxItem, Rejection } from './items'
import { IS_PHOTO_UNSYNCED } from './uploads'

/** What exists only on this phone. The first two counts include what has failed. */
export interface UnsyncedSummary {
    /** Records with an outbox item. A photo with a pending upload counts only in `photoCount`. */
    changeCount: number
    photoCount: number
    failedCount: number
    draftCount: number
}

export interface UnsyncedItem {
    key: string
    /** `photoFile` is the upload of a photo, as opposed to its record. */
    entity: Entity | 'photoFile'
    recordId: string
    op: OutboxItem['op']
    isFailed: boolean
    /** Null if the item is not failed, or failed for lack of a connection. */
    rejection: Rejection | null
    /** The name of a hike, section or ghost, or the kind of a milestone. */
    name: string | null
    /** The records that this item is or belongs to, for a label and for opening the editor. */
    hikeId: string | null
    dayLogId: string | null
    ghostId: string | null
    date: CalendarDate | null
}

const IS_LISTED_ITEM = `(outbox.entity != 'photo' OR outbox.state = 'failed'
    OR NOT EXISTS (SELECT 1 FROM photos WHERE photos.id = outbox.recordId AND ${IS_PHOTO_UNSYNCED}))`

export async function getUnsyncedSummary(reader: Reader): Promise<UnsyncedSummary> {
    const [summary] = await reader.getAll<UnsyncedSummary>(
        `SELECT
            (SELECT COUNT(*) FROM (SELECT DISTINCT recordId, entity FROM outbox WHERE ${IS_LISTED_ITEM})) AS changeCount,
            (SELECT COUNT(*) FROM photos WHERE ${IS_PHOTO_UNSYNCED}) AS photoCount,
            (SELECT COUNT(*) FROM outbox WHERE state = 'failed')
                + (SELECT COUNT(*) FROM photos WHERE ${IS_PHOTO_UNSYNCED} AND uploadState = 'failed') AS failedCount,
            (SELECT COUNT(*) FROM drafts) AS draftCount`
    )
    return summary as UnsyncedSummary
}

/** Returns one item per record: failed ones first, then text in sending order, then photo files. */
export async function listUnsyncedItems(reader: Reader, limit: number): Promise<UnsyncedItem[]> {
    const rows = await reader.getAll<Omit<UnsyncedItem, 'isFailed' | 'rejection'> & FailureColumns>(
        `WITH listed AS (
            SELECT MAX(id) AS position, TOTAL(state = 'failed') > 0 AS isFailed FROM outbox WHERE ${IS_LISTED_ITEM}
            GROUP BY recordId, entity ORDER BY isFailed DESC, position LIMIT ?
         ), items AS (
            SELECT entity, recordId, op, position, isFailed, rejection,
                COALESCE(payload ->> 'name', payload ->> 'kind') AS name,
                IIF(entity = 'hike', recordId, payload ->> 'hikeId') AS hikeId,
                IIF(entity = 'dayLog', recordId, payload ->> 'dayLogId') AS dayLogId,
                IIF(entity = 'trailGhost', recordId, payload ->> 'ghostId') AS ghostId
            FROM listed JOIN outbox ON outbox.id = position
            UNION ALL
            SELECT 'photoFile', id, 'upsert', NULL, uploadState = 'failed', uploadRejection, NULL, NULL, dayLogId, ghostId
            FROM photos WHERE ${IS_PHOTO_UNSYNCED}
         )
         SELECT entity || ':' || recordId AS key, entity, recordId, op, isFailed, rejection, name,
            COALESCE(items.hikeId, dayLogs.hikeId) AS hikeId, dayLogId, ghostId, date
         FROM items LEFT JOIN dayLogs ON dayLogs.id = dayLogId
         ORDER BY isFailed DESC, position NULLS LAST, date LIMIT ?`,
        [limit, limit]
    )
    return rows.map((row) => ({
        ...row,
        isFailed: row.isFailed === 1,
        rejection: row.rejection === null ? null : JSON.parse(row.rejection),
    }))
}

interface FailureColumns {
    isFailed: number
    rejection: string | null
}

/** Returns when the earliest backoff that is still running ends, or null. */
export async function findNextRetryTime(reader: Reader): Promise<string | null> {
    const row = await reader.getFirst<{ retryAt: string | null }>(
        `SELECT MIN(retryAt) AS retryAt FROM (
            SELECT nextAttemptAt AS retryAt FROM outbox WHERE attempts > 0 AND state = 'pending'
            UNION ALL SELECT nextUploadAt FROM photos WHERE ${IS_PHOTO_UNSYNCED}
         ) WHERE retryAt > ?`,
        [reader.getCurrentTime().toISOString()]
    )
    return row?.retryAt ?? null
}
