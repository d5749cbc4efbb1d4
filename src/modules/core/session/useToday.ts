import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate'
import { useClockValue } from './useClockValue'

export function useToday(): CalendarDate {
    return useClockValue(toCalendarDate)
}
