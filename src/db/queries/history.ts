import type { CalendarDate } from '@/domain/calendarDate'
import type { DayLog, PhotoAttachment } from '@/domain/records'
import type { Reader } from '../database'
import { selectRecords } from '../readRecords'
import { SUM_OF_DAY_LOG_MILES } from '../sql'

export type LoggedDate = { date: CalendarDate; miles: number; isEstimated: boolean }

/** Returns one total per logged date of the hike, oldest first. */
export async function listLoggedDates(reader: Reader, hikeId: string): Promise<LoggedDate[]> {
    const rows = await reader.getAll<{ date: CalendarDate; miles: number; isEstimated: number }>(
        `SELECT date, ${SUM_OF_DAY_LOG_MILES} AS miles, MIN(isEstimated) AS isEstimated FROM dayLogs
         WHERE hikeId = ? AND deletedAt IS NULL GROUP BY date ORDER BY date`,
        [hikeId]
    )
    return rows.map((row) => ({ ...row, isEstimated: row.isEstimated === 1 }))
}

export function listDayLogsForExport(reader: Reader, hikeId: string): Promise<DayLog[]> {
    return selectRecords(reader, 'dayLog', 'WHERE hikeId = ? AND deletedAt IS NULL ORDER BY date, rowid', [hikeId])
}

export type HikePhoto = PhotoAttachment & Pick<DayLog, 'date' | 'campName'>

/** Returns the hike's photos, newest day first. SQLite reads a negative `limit` as no limit. */
export function listHikePhotos(reader: Reader, hikeId: string, { limit = -1, offset = 0 } = {}): Promise<HikePhoto[]> {
    return reader.getAll(
        `SELECT photos.id, width, height, localPath, date, campName
         FROM dayLogs JOIN photos ON photos.dayLogId = dayLogs.id
         WHERE hikeId = ? AND dayLogs.deletedAt IS NULL AND photos.deletedAt IS NULL
         ORDER BY date DESC, dayLogs.id, sortIndex, photos.id LIMIT ? OFFSET ?`,
        [hikeId, limit, offset]
    )
}
