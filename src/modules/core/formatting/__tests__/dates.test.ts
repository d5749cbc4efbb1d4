import { afterEach, describe, expect, it, vi } from 'vitest'
import { formatDate, formatRelativeDate, formatTimeAgo, formatTimestamp } from '../dates'

afterEach(() => vi.unstubAllEnvs())

describe('formatDate', () => {
    it.each([
        ['2027-04-21', 'Apr 21'],
        ['2026-04-21', 'Apr 21, 2026'],
    ])('formats %s as "%s" in 2027', (date, expected) => {
        expect(formatDate(date, '2027-01-01')).toBe(expected)
    })

    it.each(['America/Los_Angeles', 'Pacific/Auckland'])('keeps a calendar date in %s', (timeZone) => {
        vi.stubEnv('TZ', timeZone)

        expect(formatDate('2027-06-15')).toBe('Jun 15, 2027')
    })
})

describe('formatRelativeDate', () => {
    it.each([
        ['2027-04-21', 'Today, Apr 21'],
        ['2027-04-20', 'Yesterday, Apr 20'],
        ['2027-04-19', 'Mon, Apr 19'],
        ['2027-04-22', 'Thu, Apr 22'],
    ])('formats %s as "%s" on April 21', (date, expected) => {
        expect(formatRelativeDate(date, '2027-04-21')).toBe(expected)
    })
})

describe('formatTimeAgo', () => {
    const now = new Date(2027, 3, 21, 12)

    it.each([
        [-5, 'Just now'],
        [0, 'Just now'],
        [59, '59 min ago'],
        [60, '1 h ago'],
        [47 * 60, '1 d ago'],
        [30 * 24 * 60, 'Mar 22'],
    ])('formats an age of %i minutes as "%s"', (minuteCount, expected) => {
        expect(formatTimeAgo(now.getTime() - minuteCount * 60_000, now)).toBe(expected)
    })
})

describe('formatTimestamp', () => {
    it('includes the date for an earlier day', () => {
        expect(formatTimestamp(new Date(2027, 3, 20, 9, 12).getTime(), new Date(2027, 3, 21))).toMatch(/^Apr 20, .*12/)
    })
})
