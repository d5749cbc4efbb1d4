import { v5 as createNameBasedUuid } from 'uuid'
import type { CalendarDate } from './calendarDate'
import { toHundredths } from './distance'
import type { DayLog, Milestone, MilestoneKind, Payload } from './records'

export const MILEAGE_THRESHOLDS = [
    { kind: 'miles_100', miles: 100 },
    { kind: 'miles_500', miles: 500 },
    { kind: 'miles_1000', miles: 1000 },
    { kind: 'miles_2000', miles: 2000 },
] as const satisfies readonly { kind: MilestoneKind; miles: number }[]

/** Returns a UUID v5 of owner, kind and subject, so that two phones record one milestone under one id. */
export function createMilestoneId(ownerId: string, { kind, hikeId, sectionId }: Payload<'milestone'>): string {
    const subjectId = kind === 'hike_completed' ? hikeId : sectionId
    return createNameBasedUuid(`${kind}:${subjectId ?? ''}`, ownerId)
}

/** A milestone belongs to a calendar date, which `achievedAt` stores as noon UTC. */
export function toAchievedAt(date: CalendarDate): string {
    return `${date}T12:00:00.000Z`
}

export function getMilestoneDate({ achievedAt }: Pick<Milestone, 'achievedAt'>): CalendarDate {
    return achievedAt.slice(0, 10)
}

/** Returns the first of `dayLogs`, which are in date order, at which the running total reaches `thresholdMiles`. */
export function findThresholdCrossing<Log extends Pick<DayLog, 'miles'>>(
    dayLogs: readonly Log[],
    thresholdMiles: number
): Log | undefined {
    let totalHundredths = 0
    return dayLogs.find((dayLog) => {
        totalHundredths += toHundredths(dayLog.miles)
        return totalHundredths >= toHundredths(thresholdMiles)
    })
}
