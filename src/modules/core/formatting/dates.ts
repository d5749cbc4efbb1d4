import { differenceInCalendarDays, differenceInMinutes, format, isSameDay, isSameYear, parseISO } from 'date-fns'
import { i18n } from '@/locales/i18n'

// Each string parameter is a calendar date (YYYY-MM-DD) or an ISO 8601 timestamp.
// parseISO reads a calendar date as local midnight, so it never passes through UTC.

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' })

/** "Apr 21, 2027", or "Apr 21" when `today` is given and is in the same year. */
export function formatDate(date: string, today?: string): string {
    const value = parseISO(date)
    return format(value, today && isSameYear(value, parseISO(today)) ? 'MMM d' : 'MMM d, yyyy')
}

/** "Wed, Apr 21", with the year as in `formatDate`. */
export function formatWeekdayDate(date: string, today?: string): string {
    return `${format(parseISO(date), 'EEE')}, ${formatDate(date, today)}`
}

/** "Today, Apr 21", "Yesterday, Apr 20" or "Mon, Apr 19". */
export function formatRelativeDate(date: string, today: string): string {
    const dayCount = differenceInCalendarDays(parseISO(today), parseISO(date))
    if (dayCount !== 0 && dayCount !== 1) return formatWeekdayDate(date, today)
    return `${i18n.t(dayCount === 0 ? 'time.today' : 'time.yesterday')}, ${formatDate(date, today)}`
}

/** "Apr 2027" */
export function formatMonth(date: string): string {
    return format(parseISO(date), 'MMM yyyy')
}

/** "Apr 21" in the year of `today`, otherwise "Apr 2026". */
export function formatShortDate(date: string, today: string): string {
    return isSameYear(parseISO(date), parseISO(today)) ? formatDate(date, today) : formatMonth(date)
}

/** "9:12 AM" for today, otherwise "Apr 20, 9:12 AM". */
export function formatTimestamp(timestamp: string | number, now = new Date()): string {
    const value = new Date(timestamp)
    const time = timeFormat.format(value)
    return isSameDay(value, now) ? time : `${formatDate(value.toISOString(), now.toISOString())}, ${time}`
}

/** "Just now", "25 min ago", "3 h ago", "2 d ago", and the date from 30 days on. */
export function formatTimeAgo(timestamp: string | number, now = new Date()): string {
    const value = new Date(timestamp)
    const minuteCount = differenceInMinutes(now, value)
    const hourCount = Math.floor(minuteCount / 60)
    const dayCount = Math.floor(hourCount / 24)
    if (minuteCount < 1) return i18n.t('time.justNow')
    if (hourCount < 1) return i18n.t('time.minutesAgo', { count: minuteCount })
    if (dayCount < 1) return i18n.t('time.hoursAgo', { count: hourCount })
    if (dayCount < 30) return i18n.t('time.daysAgo', { count: dayCount })
    return formatDate(value.toISOString(), now.toISOString())
}
