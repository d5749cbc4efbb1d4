export const TIME_FILTERS = ['48h', 'week', 'all'] as const
export type TimeFilter = (typeof TIME_FILTERS)[number]

export const GROUP_FILTERS = ['following', 'tramily'] as const
export type GroupFilter = (typeof GROUP_FILTERS)[number]

const HOUR_MS = 3_600_000
const WINDOW_DURATIONS_MS = { '48h': 48 * HOUR_MS, week: 7 * 24 * HOUR_MS }

/** Returns the earliest `recordedAt` that `timeFilter` includes, or null if it has no limit. */
export function getWindowStart(timeFilter: TimeFilter, nowMs: number): Date | null {
    return timeFilter === 'all' ? null : new Date(nowMs - WINDOW_DURATIONS_MS[timeFilter])
}

export function isInTimeWindow(recordedAt: string, timeFilter: TimeFilter, nowMs: number): boolean {
    const windowStart = getWindowStart(timeFilter, nowMs)
    return windowStart === null || Date.parse(recordedAt) >= windowStart.getTime()
}
