import { afterEach, expect, it, vi } from 'vitest'
import { addDays, countDaysBetween, toCalendarDate, toLocalDate } from '../calendarDate'

afterEach(() => vi.unstubAllEnvs())

it('shows June 15 in Auckland for a log saved in Los Angeles on June 15 at 23:30', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles')
    const date = toCalendarDate(new Date('2026-06-15T23:30:00-07:00'))

    vi.stubEnv('TZ', 'Pacific/Auckland')
    expect(toLocalDate(date).toDateString()).toBe('Mon Jun 15 2026')
})

it('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01')
})

it('counts whole days across a daylight saving change', () => {
    vi.stubEnv('TZ', 'America/Denver')
    expect(countDaysBetween('2026-03-07', '2026-03-09')).toBe(2)
})
