import { describe, expect, it } from 'vitest'
import { createHikeCalendar, summarizeMonth } from '../calendarDays'

const TODAY = '2026-05-06'
const LOGGED_DATES = [
    { date: '2026-04-30', miles: 9, isEstimated: true },
    { date: '2026-05-01', miles: 14.2, isEstimated: false },
    { date: '2026-05-03', miles: 0, isEstimated: false },
]

const createCalendar = (status: 'active' | 'completed') =>
    createHikeCalendar({ status, startDate: '2026-04-29' }, LOGGED_DATES, TODAY)

describe('hike calendar', () => {
    it.each([
        ['2026-04-28', 'open'],
        ['2026-04-29', 'missed'],
        ['2026-04-30', 'estimated'],
        ['2026-05-01', 'hiked'],
        ['2026-05-02', 'missed'],
        ['2026-05-03', 'zero'],
        ['2026-05-05', 'missed'],
        [TODAY, 'open'],
        ['2026-05-07', 'future'],
    ])('shows %s of an active hike as %s', (date, expectedKind) => {
        expect(createCalendar('active').getDay(date).kind).toBe(expectedKind)
    })

    it('expects no logs after the last day of a completed hike', () => {
        expect(createCalendar('completed').getDay('2026-05-04').kind).toBe('open')
    })

    it('summarizes only the given month', () => {
        expect(summarizeMonth(createCalendar('active'), '2026-04-15')).toEqual({
            miles: 9,
            loggedDayCount: 1,
            zeroCount: 0,
            missedDates: ['2026-04-29'],
        })
    })
})
