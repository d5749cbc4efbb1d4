import type { CalendarDate } from './calendarDate'
import type { Hike, HikeStatus } from './records'

const STATUS_TRANSITIONS: Record<HikeStatus, readonly HikeStatus[]> = {
    planned: ['active', 'completed'],
    active: ['planned', 'completed'],
    completed: ['active'],
}

export function canChangeStatus(from: HikeStatus, to: HikeStatus): boolean {
    return from === to || STATUS_TRANSITIONS[from].includes(to)
}

/** Returns the end date of a hike that is completed `today`. Until then `endDate` is only a target. */
export function calculateCompletionDate(
    hike: Pick<Hike, 'startDate' | 'endDate'>,
    lastLogDate: CalendarDate | null,
    today: CalendarDate
): CalendarDate {
    const date = lastLogDate ?? (hike.endDate !== null && hike.endDate < today ? hike.endDate : today)
    return hike.startDate !== null && hike.startDate > date ? hike.startDate : date
}
