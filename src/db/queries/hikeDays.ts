import type { DayLog } from '@/domain/records'
import type { Reader } from '../database'

export const DAY_PAGE_SIZE = 40
const NOTES_PREVIEW_LENGTH = 120

export type DayPreview = Pick<DayLog, 'id' | 'date' | 'miles' | 'campName' | 'notes' | 'isEstimated'> & {
    photo: { id: string; localPath: string | null } | null
}

export type DayCursor = Pick<DayLog, 'date' | 'id'>

type DayRow = Omit<DayPreview, 'isEstimated' | 'photo'> & {
    isEstimated: number
    photoId: string | null
    localPath: string | null
}

const FIRST_CURSOR: DayCursor = { date: '9999-12-31', id: '' }

/** Returns the page of a hike's logs that follows `cursor`, newest first, with shortened notes and the first photo. */
export async function listDayPreviews(reader: Reader, hikeId: string, cursor: DayCursor | null): Promise<DayPreview[]> {
    const { date, id } = cursor ?? FIRST_CURSOR
    const rows = await reader.getAll<DayRow>(
        `SELECT dayLogs.id, date, miles, campName, isEstimated, substr(notes, 1, ${NOTES_PREVIEW_LENGTH}) AS notes,
            photos.id AS photoId, photos.localPath
         FROM dayLogs LEFT JOIN photos ON photos.id =
            (SELECT id FROM photos WHERE dayLogId = dayLogs.id AND deletedAt IS NULL ORDER BY sortIndex LIMIT 1)
         WHERE hikeId = ? AND dayLogs.deletedAt IS NULL AND (date, dayLogs.id) < (?, ?)
         ORDER BY date DESC, dayLogs.id DESC LIMIT ${DAY_PAGE_SIZE}`,
        [hikeId, date, id]
    )
    return rows.map(({ isEstimated, photoId, localPath, ...fields }) => ({
        ...fields,
        isEstimated: isEstimated === 1,
        photo: photoId === null ? null : { id: photoId, localPath },
    }))
}
