import { addDays, type CalendarDate, countDaysBetween } from '@/domain/calendarDate'
import type { DailyMiles } from '@/domain/statistics'

export const CHART_DAY_COUNT = 14

/** `miles` is null for a date without a log. */
export type ChartDay = { date: CalendarDate; miles: number | null }

/** Returns the 14 dates that end at the last of `dailyMiles`, or that start at the first if the hike is shorter. */
export function listChartDays(dailyMiles: readonly DailyMiles[]): ChartDay[] {
    const firstDay = dailyMiles[0]
    const lastDay = dailyMiles.at(-1)
    if (!firstDay || !lastDay) return []
    const isShorter = countDaysBetween(firstDay.date, lastDay.date) < CHART_DAY_COUNT
    const startDate = isShorter ? firstDay.date : addDays(lastDay.date, 1 - CHART_DAY_COUNT)
    const recentDays = dailyMiles.slice(-CHART_DAY_COUNT)
    return Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
        const date = addDays(startDate, index)
        return { date, miles: recentDays.find((day) => day.date === date)?.miles ?? null }
    })
}
