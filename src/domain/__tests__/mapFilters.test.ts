import { describe, expect, it } from 'vitest'
import { isInTimeWindow } from '../mapFilters'

const NOW_MS = Date.parse('2027-04-21T12:00:00Z')

describe('isInTimeWindow', () => {
    it.each([
        ['48h', '2027-04-19T12:00:00Z', true],
        ['48h', '2027-04-19T11:59:59Z', false],
        ['week', '2027-04-14T12:00:00Z', true],
        ['week', '2027-04-14T11:59:59Z', false],
        ['all', '2001-01-01T00:00:00Z', true],
    ] as const)('for %s and %s is %s', (timeFilter, recordedAt, expected) => {
        expect(isInTimeWindow(recordedAt, timeFilter, NOW_MS)).toBe(expected)
    })
})
