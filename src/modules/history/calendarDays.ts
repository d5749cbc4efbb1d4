import type { LoggedDate } from '@/db/queries/history'
import { addDays, type CalendarDate } from '@/domain/calendarDate'
import { sumMiles } from '@/domain/distance'
import type { Hike } from '@/domain/records'
import { getFirstDate } from '@/domain/statistics'

export type CalendarDay =
    ({ kind: 'hiked' | 'zero' | 'estimated' } & LoggedDate) | { kind: 'missed' | 'open' | 'future'; date: CalendarDate }

export type HikeCalendar = {
    /** The date whose month opens first. */
    initialDate: CalendarDate
    getDay: (date: CalendarDate) => CalendarDay
}

/** A date is missed if it has no log and lies between day 1 and yesterday, or the last log of a hike that is not active. */
export function createHikeCalendar(
    hike: Pick<Hike, 'status' | 'startDate'>,
    loggedDates: readonly LoggedDate[],
    today: CalendarDate
): HikeCalendar {
    const logsByDate = new Map(loggedDates.map((logged) => [logged.date, logged]))
    const firstDate = getFirstDate(hike.startDate, loggedDates[0]?.date)
    const lastLogDate = loggedDates.at(-1)?.date
    const lastExpectedDate = hike.status === 'active' ? addDays(today, -1) : lastLogDate

    function getDay(date: CalendarDate): CalendarDay {
        const logged = logsByDate.get(date)
        if (logged?.isEstimated) return { ...logged, kind: 'estimated' }
        if (logged) return { ...logged, kind: logged.miles === 0 ? 'zero' : 'hiked' }
        if (date > today) return { date, kind: 'future' }
        const isExpected = firstDate && lastExpectedDate && date >= firstDate && date <= lastExpectedDate
        return { date, kind: isExpected ? 'missed' : 'open' }
    }

    return { initialDate: hike.status === 'active' ? today : (lastLogDate ?? firstDate ?? today), getDay }
}

export type MonthSummary = { miles: number; loggedDayCount: number; zeroCount: number; missedDates: CalendarDate[] }

/** Summarizes the month that contains `date`. */
export function summarizeMonth(calendar: HikeCalendar, date: CalendarDate): MonthSummary {
    const month = date.slice(0, 7)
    const days = Array.from({ length: 31 }, (_, index) => addDays(`${month}-01`, index))
        .filter((candidate) => candidate.startsWith(month))
        .map(calendar.getDay)
    const loggedMiles = days.flatMap((day) => ('miles' in day ? day.miles : []))
    return {
        miles: sumMiles(loggedMiles),
        loggedDayCount: loggedMiles.length,
        zeroCount: days.filter((day) => day.kind === 'zero').length,
        missedDates: days.filter((day) => day.kind === 'missed').map((day) => day.date),
    }
}
