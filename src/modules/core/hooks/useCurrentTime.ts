import { useEffect, useState } from 'react'
import { useAdapters } from '../session/useAdapters'

const UPDATE_INTERVAL_MS = 60_000

/** Updates each minute and on return to the foreground, so that texts such as "3 h ago" stay true. */
export function useCurrentTime(): Date {
    const { appState } = useAdapters()
    const [currentTime, setCurrentTime] = useState(() => new Date())

    useEffect(() => {
        const updateTime = () => setCurrentTime(new Date())
        const interval = setInterval(updateTime, UPDATE_INTERVAL_MS)
        const unsubscribe = appState.subscribe(updateTime)
        return () => {
            clearInterval(interval)
            unsubscribe()
        }
    }, [appState])

    return currentTime
}
