import { addDays } from './calendarDate'
import { MAX_DAILY_MILES, toHundredths } from './distance'
import { type DailyMiles, getDayNumber } from './statistics'

const MAX_ESTIMATED_DAY_COUNT = 1000

export type PastHike = { startDate: string; endDate: string; totalMiles: number }

export type EstimateError = 'endBeforeStart' | 'tooManyDays' | 'overDailyLimit'

/** Returns why `pastHike` cannot be spread over its dates, or null if it can. */
export function findEstimateError({ startDate, endDate, totalMiles }: PastHike): EstimateError | null {
    const dayCount = getDayNumber(startDate, endDate)
    if (dayCount < 1) return 'endBeforeStart'
    if (dayCount > MAX_ESTIMATED_DAY_COUNT) return 'tooManyDays'
    return totalMiles > dayCount * MAX_DAILY_MILES ? 'overDailyLimit' : null
}

/** Spreads `totalMiles` over every date of `pastHike`. The days differ by at most 0.01 and sum exactly to the total. */
export function spreadEstimatedDays(pastHike: PastHike): (DailyMiles & { isEstimated: true })[] {
    const error = findEstimateError(pastHike)
    if (error) throw new RangeError(`pastHike (${JSON.stringify(pastHike)}) is invalid: ${error}`)

    const dayCount = getDayNumber(pastHike.startDate, pastHike.endDate)
    const totalHundredths = toHundredths(pastHike.totalMiles)
    const baseHundredths = Math.floor(totalHundredths / dayCount)
    const remainderHundredths = totalHundredths % dayCount
    return Array.from({ length: dayCount }, (_, index) => ({
        date: addDays(pastHike.startDate, index),
        miles: (baseHundredths + (index < remainderHundredths ? 1 : 0)) / 100,
        isEstimated: true,
    }))
}
