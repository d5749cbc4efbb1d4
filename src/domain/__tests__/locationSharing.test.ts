import { describe, expect, it } from 'vitest'
import { calculatePingDelayMs, getAudience, isPingDue } from '../locationSharing'

const MINUTE_MS = 60_000
const METERS_PER_DEGREE = 111_195
const lastPing = { latitude: 36, longitude: -82, recordedAtMs: 100 * MINUTE_MS }

const createNorthwardPosition = (distanceM: number, accuracyM = 8) => ({
    latitude: 36 + distanceM / METERS_PER_DEGREE,
    longitude: -82,
    accuracyM,
})

describe('isPingDue', () => {
    it('is true for the first position', () => {
        expect(isPingDue(null, createNorthwardPosition(0), 0)).toBe(true)
    })

    it.each([
        { elapsedMinutes: 14, distanceM: 499, expected: false },
        { elapsedMinutes: 15, distanceM: 0, expected: true },
        { elapsedMinutes: 1, distanceM: 501, expected: true },
    ])('is $expected after $elapsedMinutes minutes and $distanceM m', ({ elapsedMinutes, distanceM, expected }) => {
        expect(isPingDue(lastPing, createNorthwardPosition(distanceM), (100 + elapsedMinutes) * MINUTE_MS)).toBe(
            expected
        )
    })

    it('ignores a displacement smaller than the accuracy', () => {
        expect(isPingDue(lastPing, createNorthwardPosition(900, 1400), 101 * MINUTE_MS)).toBe(false)
    })
})

describe('calculatePingDelayMs', () => {
    it('returns the remainder of the interval', () => {
        expect(calculatePingDelayMs(lastPing, 110 * MINUTE_MS)).toBe(5 * MINUTE_MS)
    })

    it('returns 0 after the clock was set back', () => {
        expect(calculatePingDelayMs(lastPing, 40 * MINUTE_MS)).toBe(0)
    })
})

describe('getAudience', () => {
    it.each([
        [false, 'broad', 'public', 'nobody'],
        [true, 'tramily', 'public', 'tramily'],
        [true, 'tramily', 'private', 'tramily'],
        [true, 'broad', 'private', 'tramilyUntilPublic'],
        [true, 'broad', 'public', 'everyone'],
    ] as const)('maps sharing %s, %s, %s to %s', (sharingEnabled, locationVisibility, profileVisibility, expected) => {
        expect(getAudience({ sharingEnabled, locationVisibility, profileVisibility })).toBe(expected)
    })
})
