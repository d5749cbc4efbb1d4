import { endOfMinute } from 'date-fns'
import { useMemo } from 'react'
import { useClockValue } from '../session/useClockValue'

/** Returns the end of the current minute, for texts such as "3 h ago". */
export function useCurrentTime(): Date {
    const minute = useClockValue((now) => endOfMinute(now).toISOString())
    return useMemo(() => new Date(minute), [minute])
}
