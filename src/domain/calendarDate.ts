/** A date in the form YYYY-MM-DD, with no time zone. Calendar dates sort and compare as strings. */
export type CalendarDate = string

export const MIN_CALENDAR_DATE = '1900-01-01'
export const MAX_CALENDAR_DATE = '2200-12-31'
const MILLISECONDS_PER_DAY = 86_400_000

/** Returns the date that the device's calendar shows at `instant`. */
export function toCalendarDate(instant: Date): CalendarDate {
    const month = String(instant.getMonth() + 1).padStart(2, '0')
    const day = String(instant.getDate()).padStart(2, '0')
    return `${instant.getFullYear()}-${month}-${day}`
}

/** Returns noon of `date` in the device's time zone, for formatters and date pickers. */
export function toLocalDate(date: CalendarDate): Date {
    return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12)
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
    return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10)
}

/** Returns 0 for equal dates, and a negative count if `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
    return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY
}
