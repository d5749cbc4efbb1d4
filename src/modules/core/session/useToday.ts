import { useCallback, useSyncExternalStore } from 'react'
import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate'
import { useAdapters } from './useAdapters'

const CHECK_INTERVAL_MS = 60_000

/** The phone's calendar date. It updates after midnight, and when the app returns to the foreground. */
export function useToday(): CalendarDate {
    const { appState } = useAdapters()
    const subscribe = useCallback(
        (onChange: () => void) => {
            const interval = setInterval(onChange, CHECK_INTERVAL_MS)
            const unsubscribe = appState.subscribe(onChange)
            return () => {
                clearInterval(interval)
                unsubscribe()
            }
        },
        [appState]
    )
    return useSyncExternalStore(subscribe, () => toCalendarDate(new Date()))
}
