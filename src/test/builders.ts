import type { Database } from '@/db/database'
import { getRecord } from '@/db/readRecords'
import { saveDayLog } from '@/db/repositories/dayLogs'
import { saveHike } from '@/db/repositories/hikes'
import { saveTrailGhost } from '@/db/repositories/trailGhosts'
import { createId } from '@/domain/ids'
import type { DayLog, Hike, Payload, PhotoAttachment, Section, TrailGhost } from '@/domain/records'

export function buildHikeValues(overrides: Partial<Payload<'hike'>> = {}): Payload<'hike'> {
    return {
        name: 'AT 2026',
        trailName: 'Appalachian Trail',
        direction: 'NOBO',
        status: 'planned',
        plannedMiles: 2197.4,
        startDate: null,
        endDate: null,
        ...overrides,
    }
}

export function buildDayLogValues(hikeId: string, overrides: Partial<Payload<'dayLog'>> = {}): Payload<'dayLog'> {
    return {
        hikeId,
        date: '2026-05-20',
        startMile: null,
        endMile: null,
        miles: 14.2,
        notes: '',
        campName: null,
        isDescending: false,
        isEstimated: false,
        ...overrides,
    }
}

export function buildPhotoAttachment(): PhotoAttachment {
    const id = createId()
    return { id, width: 1600, height: 1200, localPath: `${id}.jpg` }
}

export async function createHike(database: Database, overrides: Partial<Payload<'hike'>> = {}): Promise<Hike> {
    const id = createId()
    await saveHike(database, { id, values: buildHikeValues(overrides) })
    return getRecord(database, 'hike', id)
}

export async function createSection(
    database: Database,
    hikeId: string,
    name = 'Georgia',
    miles = 78.2
): Promise<Section> {
    const id = createId()
    const values = await getRecord(database, 'hike', hikeId)
    await saveHike(database, { id: hikeId, values, sections: [{ id, name, miles }] })
    return getRecord(database, 'section', id)
}

export async function createDayLog(
    database: Database,
    hikeId: string,
    overrides: Partial<Payload<'dayLog'>> = {},
    photos: PhotoAttachment[] = []
): Promise<DayLog> {
    const id = createId()
    await saveDayLog(database, { id, values: buildDayLogValues(hikeId, overrides), photos })
    return getRecord(database, 'dayLog', id)
}

export async function editDayLog(database: Database, id: string, changes: Partial<Payload<'dayLog'>>): Promise<DayLog> {
    await saveDayLog(database, { id, values: { ...(await getRecord(database, 'dayLog', id)), ...changes } })
    return getRecord(database, 'dayLog', id)
}

export async function createTrailGhost(
    database: Database,
    name = 'Lantern',
    photo: PhotoAttachment | null = null
): Promise<TrailGhost> {
    const id = createId()
    await saveTrailGhost(database, { id, values: { name }, photo })
    return getRecord(database, 'trailGhost', id)
}
