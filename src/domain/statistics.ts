import { addDays, countDaysBetween } from './calendarDate'
import { classifyDay, subtractMiles, sumMiles, toHundredths } from './distance'

const PACE_WINDOW_DAY_COUNT = 14
const MIN_PROJECTION_DAY_COUNT = 3
const MAX_PROJECTED_DAY_COUNT = 3650

type HikePlan = {
    status: 'planned' | 'active' | 'completed'
    plannedMiles?: number | null
    startDate?: string | null
    endDate?: string | null
}

export type DailyMiles = { date: string; miles: number }

type LoggedMiles = DailyMiles & { isEstimated?: boolean }

/** A null figure is one that the data does not support yet. */
export type HikeStatistics = {
    totalMiles: number
    remainingMiles: number | null
    /** Fraction of the planned miles, from 0 to 1. */
    progress: number | null
    /** Today's day number on an active hike, and the last day's on a completed one. */
    dayNumber: number | null
    loggedDayCount: number
    averageMiles: number | null
    averageMilesWithoutZeros: number | null
    bestDay: DailyMiles | null
    zeroCount: number
    neroCount: number
    projectedFinishDate: string | null
    requiredDailyMiles: number | null
    /** One entry per logged date, oldest first, without estimated logs. */
    dailyMiles: DailyMiles[]
}

/** Returns the date of day 1: the earlier of the hike's start date and its first log. */
export function getFirstDate(
    startDate: string | null | undefined,
    firstLogDate: string | null | undefined
): string | null {
    if (startDate && firstLogDate) return startDate < firstLogDate ? startDate : firstLogDate
    return startDate ?? firstLogDate ?? null
}

export function getDayNumber(firstDate: string, date: string): number {
    return countDaysBetween(firstDate, date) + 1
}

/** Calculates a hike's figures from its non-deleted `dayLogs`, in any order. */
export function calculateHikeStatistics(
    hike: HikePlan,
    dayLogs: readonly LoggedMiles[],
    today: string
): HikeStatistics {
    const days = sumMilesByDate(dayLogs)
    const measuredDays = sumMilesByDate(dayLogs.filter((dayLog) => !dayLog.isEstimated))
    const totalMiles = sumMiles(days.map((day) => day.miles))
    const remainingMiles = hike.plannedMiles ? Math.max(0, subtractMiles(hike.plannedMiles, totalMiles)) : null
    // Today counts as elapsed only once it has a log.
    const lastElapsedDate = days.some((day) => day.date === today) ? today : addDays(today, -1)

    return {
        totalMiles,
        remainingMiles,
        progress: hike.plannedMiles ? Math.min(1, totalMiles / hike.plannedMiles) : null,
        dayNumber: calculateCurrentDayNumber(hike, days, today),
        loggedDayCount: days.length,
        averageMiles: divideMiles(totalMiles, days.length),
        averageMilesWithoutZeros: divideMiles(totalMiles, days.filter((day) => day.miles > 0).length),
        bestDay: findBestDay(measuredDays),
        zeroCount: measuredDays.filter((day) => classifyDay(day.miles) === 'zero').length,
        neroCount: measuredDays.filter((day) => classifyDay(day.miles) === 'nero').length,
        projectedFinishDate:
            hike.status === 'active' && remainingMiles
                ? projectFinishDate(days, remainingMiles, lastElapsedDate)
                : null,
        requiredDailyMiles: remainingMiles ? calculateRequiredDailyMiles(hike, remainingMiles, lastElapsedDate) : null,
        dailyMiles: measuredDays,
    }
}

/** Returns one total per date, oldest first. */
function sumMilesByDate(dayLogs: readonly DailyMiles[]): DailyMiles[] {
    const milesByDate = new Map<string, number>()
    for (const { date, miles } of dayLogs) milesByDate.set(date, sumMiles([milesByDate.get(date) ?? 0, miles]))
    return Array.from(milesByDate, ([date, miles]) => ({ date, miles })).sort((a, b) => (a.date < b.date ? -1 : 1))
}

function divideMiles(miles: number, dayCount: number): number | null {
    return dayCount > 0 ? Math.round(toHundredths(miles) / dayCount) / 100 : null
}

function findBestDay(days: readonly DailyMiles[]): DailyMiles | null {
    return days.reduce<DailyMiles | null>((best, day) => (day.miles > (best?.miles ?? 0) ? day : best), null)
}

function calculateCurrentDayNumber(hike: HikePlan, days: readonly DailyMiles[], today: string): number | null {
    const firstDate = getFirstDate(hike.startDate, days[0]?.date)
    const lastDate = getLastDate(hike, days.at(-1)?.date, today)
    return firstDate && lastDate && lastDate >= firstDate ? getDayNumber(firstDate, lastDate) : null
}

function getLastDate(hike: HikePlan, lastLogDate: string | undefined, today: string): string | undefined {
    if (hike.status === 'planned') return undefined
    if (hike.status === 'active') return lastLogDate && lastLogDate > today ? lastLogDate : today
    return lastLogDate ?? hike.endDate ?? undefined
}

/** Projects at the pace of the last 14 calendar days, in which a date without a log counts as 0 miles. */
function projectFinishDate(
    days: readonly DailyMiles[],
    remainingMiles: number,
    lastElapsedDate: string
): string | null {
    const firstDay = days[0]
    if (!firstDay) return null
    const windowDayCount = Math.min(PACE_WINDOW_DAY_COUNT, getDayNumber(firstDay.date, lastElapsedDate))
    const windowStartDate = addDays(lastElapsedDate, 1 - windowDayCount)
    const windowDays = days.filter((day) => day.date >= windowStartDate && day.date <= lastElapsedDate)
    const windowMiles = sumMiles(windowDays.map((day) => day.miles))
    if (windowDays.length < MIN_PROJECTION_DAY_COUNT || windowMiles === 0) return null

    const remainingDayCount = Math.ceil((toHundredths(remainingMiles) * windowDayCount) / toHundredths(windowMiles))
    return remainingDayCount <= MAX_PROJECTED_DAY_COUNT ? addDays(lastElapsedDate, remainingDayCount) : null
}

function calculateRequiredDailyMiles(hike: HikePlan, remainingMiles: number, lastElapsedDate: string): number | null {
    if (hike.status === 'completed' || !hike.endDate) return null
    const nextDate = addDays(lastElapsedDate, 1)
    const firstRemainingDate = hike.startDate && hike.startDate > nextDate ? hike.startDate : nextDate
    return divideMiles(remainingMiles, getDayNumber(firstRemainingDate, hike.endDate))
}
