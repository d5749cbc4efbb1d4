import { useCallback, useSyncExternalStore } from 'react'

import { useAdapters } from './useAdapters'

const CHECK_INTERVAL_MS = 60_000

/** Derives a value from the current time. It is checked every minute, and when the app returns to the foreground. */
export function useClockValue<Value extends string | boolean>(select: (now: Date) => Value): Value {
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
    return useSyncExternalStore(subscribe, () => select(new Date()))
}
