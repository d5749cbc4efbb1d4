import type { CalendarDate } from '@/domain/calendarDate'
import type { DayLog, Photo } from '@/domain/records'
import type { Reader } from '../database'
import { selectRecords } from '../readRecords'

/** Of several logs on one date, the one that the hiker walked last: the farthest along, else the latest written. */
const LAST_WALKED_FIRST = 'date DESC, CASE WHEN isDescending THEN -startMile ELSE endMile END DESC, rowid DESC'

/** Returns the hike's last log on or before `date`. */
export async function findLatestDayLog(reader: Reader, hikeId: string, date: CalendarDate): Promise<DayLog | null> {
    const clauses = `WHERE hikeId = ? AND date <= ? AND deletedAt IS NULL ORDER BY ${LAST_WALKED_FIRST} LIMIT 1`
    return (await selectRecords(reader, 'dayLog', clauses, [hikeId, date]))[0] ?? null
}

export async function findFirstLogDate(
    reader: Reader,
    hikeId: string,
    excludedId: string
): Promise<CalendarDate | null> {
    const row = await reader.getFirst<{ date: CalendarDate }>(
        'SELECT date FROM dayLogs WHERE hikeId = ? AND id != ? AND deletedAt IS NULL ORDER BY date LIMIT 1',
        [hikeId, excludedId]
    )
    return row?.date ?? null
}

export function listDayLogPhotos(reader: Reader, dayLogId: string): Promise<Photo[]> {
    return selectRecords(reader, 'photo', 'WHERE dayLogId = ? AND deletedAt IS NULL ORDER BY sortIndex, id', [dayLogId])
}

export type DayLogDraftSummary = { dayLogId: string; date: CalendarDate }

export function getDayLogDraftKey(hikeId: string, dayLogId: string): string {
    return `dayLog:${hikeId}:${dayLogId}`
}

/** Returns the hike's unsaved day logs, most recently changed first. */
export function listDayLogDrafts(reader: Reader, hikeId: string): Promise<DayLogDraftSummary[]> {
    const keyPrefix = getDayLogDraftKey(hikeId, '')
    return reader.getAll(
        `SELECT substr(key, ?) AS dayLogId, json_extract(formValues, '$.date') AS date FROM drafts
         WHERE instr(key, ?) = 1 ORDER BY savedAt DESC`,
        [keyPrefix.length + 1, keyPrefix]
    )
}
