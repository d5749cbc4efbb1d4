import { randomUUID } from 'node:crypto'
import { format, subDays } from 'date-fns'
import type { SyncRecord } from './api'

/** Returns the calendar date `dayCount` days before today; a negative count gives a future date. */
export function getDateDaysAgo(dayCount: number) {
    return format(subDays(new Date(), dayCount), 'yyyy-MM-dd')
}

function buildRecord(entity: string, payload: object): SyncRecord {
    return { entity, recordId: randomUUID(), payload }
}

export function buildHike(fields: object = {}) {
    return buildRecord('hike', {
        name: 'Georgia to Maine',
        trailName: 'Appalachian Trail',
        direction: 'NOBO',
        status: 'active',
        plannedMiles: 2197.9,
        ...fields,
    })
}

export function buildSection(hike: SyncRecord, fields: object = {}) {
    return buildRecord('section', { hikeId: hike.recordId, name: 'Georgia', miles: 78.5, completed: false, ...fields })
}

export function buildDayLog(hike: SyncRecord, fields: object = {}) {
    return buildRecord('dayLog', { hikeId: hike.recordId, date: getDateDaysAgo(0), miles: 14.2, notes: '', ...fields })
}
