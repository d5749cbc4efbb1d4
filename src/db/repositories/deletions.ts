import type { CalendarDate } from '@/domain/calendarDate'
import type { Database, Reader } from '../database'
import { getRecord } from '../readRecords'
import { deleteRecords } from '../writeRecords'
import { restoreHike } from './activeHike'
import { restoreWithDescendants } from './descendants'
import { deriveMilestones } from './milestones'

export const RESTORE_PERIOD_DAYS = 30

export type RestorableEntity = 'hike' | 'dayLog' | 'trailGhost'

export interface DeletedRecord {
    entity: RestorableEntity
    id: string
    /** The name of the hike or the ghost, or of the day log's hike. */
    name: string
    /** These two are null unless the record is a day log. */
    date: CalendarDate | null
    miles: number | null
    deletedAt: string
    /** Null until the server receives the deletion, which starts the restore period. */
    expiresAt: string | null
}

/** Marks only the record itself. Queries hide its children, so restoring it brings them back. */
export function deleteRecord(database: Database, entity: RestorableEntity, id: string): Promise<void> {
    return database.transact((transaction) => deleteRecords(transaction, entity, [id]))
}

export function restoreRecord(database: Database, entity: RestorableEntity, id: string): Promise<void> {
    return database.transact(async (transaction) => {
        if (entity === 'dayLog') await restoreHike(transaction, (await getRecord(transaction, 'dayLog', id)).hikeId)
        if (entity === 'hike') await restoreHike(transaction, id)
        else await restoreWithDescendants(transaction, entity, id)
        await deriveMilestones(transaction)
    })
}

/** Returns the deleted records that can still be restored, newest first. */
export function listRecentlyDeleted(reader: Reader): Promise<DeletedRecord[]> {
    return reader.getAll<DeletedRecord>(
        `WITH deleted (entity, id, name, date, miles, deletedAt) AS (
            SELECT 'hike', id, name, NULL, NULL, deletedAt FROM hikes WHERE deletedAt IS NOT NULL
            UNION ALL
            SELECT 'trailGhost', id, name, NULL, NULL, deletedAt FROM trailGhosts WHERE deletedAt IS NOT NULL
            UNION ALL
            SELECT 'dayLog', dayLogs.id, name, date, miles, dayLogs.deletedAt
            FROM dayLogs JOIN hikes ON hikes.id = hikeId
            WHERE dayLogs.deletedAt IS NOT NULL AND hikes.deletedAt IS NULL AND NOT (isEstimated AND notes = '')
         )
         SELECT deleted.*, IIF(
            EXISTS (SELECT 1 FROM outbox WHERE outbox.recordId = deleted.id),
            NULL,
            strftime('%Y-%m-%dT%H:%M:%fZ', COALESCE(receivedAt, deletedAt), '+${RESTORE_PERIOD_DAYS} days')
         ) AS expiresAt
         FROM deleted LEFT JOIN deletionReceipts ON deletionReceipts.recordId = deleted.id
         WHERE expiresAt IS NULL OR expiresAt > ?
         ORDER BY deletedAt DESC`,
        [reader.getCurrentTime().toISOString()]
    )
}
