import { addDays, type CalendarDate } from '@/domain/calendarDate'
import type { Hike, Section } from '@/domain/records'
import { calculateHikeStatistics, getFirstDate, type HikeStatistics } from '@/domain/statistics'
import type { Reader } from '../database'
import { findRecord, selectRecords } from '../readRecords'
import { SUM_OF_DAY_LOG_MILES } from '../sql'

export type HikeSummary = Hike & {
    totalMiles: number
    loggedDayCount: number
    firstLogDate: CalendarDate | null
    lastLogDate: CalendarDate | null
}

export interface HikeProgress {
    hike: Hike
    statistics: HikeStatistics
    /** The date of day 1. */
    firstDate: CalendarDate | null
    isYesterdayLogged: boolean
}

const SELECT_HIKE_SUMMARIES = `
    SELECT hikes.*, ${SUM_OF_DAY_LOG_MILES} AS totalMiles, COUNT(DISTINCT date) AS loggedDayCount,
        MIN(date) AS firstLogDate, MAX(date) AS lastLogDate
    FROM hikes LEFT JOIN dayLogs ON dayLogs.hikeId = hikes.id AND dayLogs.deletedAt IS NULL
    WHERE hikes.deletedAt IS NULL`

/** Planned hikes are ordered by the earliest start; the others by the latest end. */
export function listHikeSummaries(reader: Reader): Promise<HikeSummary[]> {
    return reader.getAll<HikeSummary>(
        `${SELECT_HIKE_SUMMARIES} GROUP BY hikes.id
         ORDER BY IIF(status = 'planned', startDate, NULL) NULLS LAST,
            COALESCE(endDate, lastLogDate, startDate) DESC, name`
    )
}

export function findHikeSummary(reader: Reader, hikeId: string): Promise<HikeSummary | null> {
    return reader.getFirst<HikeSummary>(`${SELECT_HIKE_SUMMARIES} AND hikes.id = ? GROUP BY hikes.id`, [hikeId])
}

async function getHikeProgress(reader: Reader, hike: Hike, today: CalendarDate): Promise<HikeProgress> {
    const rows = await reader.getAll<{ date: CalendarDate; miles: number; isEstimated: number }>(
        'SELECT date, miles, isEstimated FROM dayLogs WHERE hikeId = ? AND deletedAt IS NULL ORDER BY date',
        [hike.id]
    )
    const dayLogs = rows.map((row) => ({ ...row, isEstimated: row.isEstimated === 1 }))
    const yesterday = addDays(today, -1)
    return {
        hike,
        statistics: calculateHikeStatistics(hike, dayLogs, today),
        firstDate: getFirstDate(hike.startDate, dayLogs[0]?.date),
        isYesterdayLogged: dayLogs.some(({ date }) => date === yesterday),
    }
}

export interface HikeList {
    activeHikes: HikeProgress[]
    summaries: HikeSummary[]
}

export async function getHikeList(reader: Reader, today: CalendarDate): Promise<HikeList> {
    const summaries = await listHikeSummaries(reader)
    const activeHikes = summaries.filter(({ status }) => status === 'active')
    return {
        summaries,
        activeHikes: await Promise.all(activeHikes.map((hike) => getHikeProgress(reader, hike, today))),
    }
}

export function listSections(reader: Reader, hikeId: string): Promise<Section[]> {
    return selectRecords(reader, 'section', 'WHERE hikeId = ? AND deletedAt IS NULL ORDER BY sortIndex, id', [hikeId])
}

export type HikeDetail = HikeProgress & { sections: Section[] }

/** Returns null if the hike is deleted or unknown. */
export async function findHikeDetail(reader: Reader, hikeId: string, today: CalendarDate): Promise<HikeDetail | null> {
    const hike = await findRecord(reader, 'hike', hikeId)
    if (hike === null || hike.deletedAt !== null) return null
    return { ...(await getHikeProgress(reader, hike, today)), sections: await listSections(reader, hikeId) }
}

export interface EditableHike {
    hike: HikeSummary
    sections: Section[]
    /** The ids of all logs if each is an estimate without text or photos, so replacing them loses nothing; else null. */
    replaceableDayLogIds: string[] | null
}

/** Returns null if the hike is deleted or unknown. */
export async function findEditableHike(reader: Reader, hikeId: string): Promise<EditableHike | null> {
    const hike = await findHikeSummary(reader, hikeId)
    if (hike === null) return null
    const dayLogs = await reader.getAll<{ id: string; isReplaceable: number }>(
        `SELECT id, isEstimated AND notes = '' AND COALESCE(campName, '') = '' AND NOT EXISTS
            (SELECT 1 FROM photos WHERE dayLogId = dayLogs.id AND photos.deletedAt IS NULL) AS isReplaceable
         FROM dayLogs WHERE hikeId = ? AND deletedAt IS NULL`,
        [hikeId]
    )
    return {
        hike,
        sections: await listSections(reader, hikeId),
        replaceableDayLogIds: dayLogs.every(({ isReplaceable }) => isReplaceable) ? dayLogs.map(({ id }) => id) : null,
    }
}
