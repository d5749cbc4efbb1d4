import { describe, expect, it } from 'vitest'
import {
    classifyDay,
    formatDailyLimit,
    formatDistance,
    formatDistanceInput,
    parseDistance,
    subtractMiles,
    sumMiles,
} from '../distance'

describe('mile arithmetic', () => {
    it('sums without float error', () => {
        expect(sumMiles([0.1, 0.2, 14.2])).toBe(14.5)
    })

    it('subtracts without float error', () => {
        expect(subtractMiles(470.6, 456.4)).toBe(14.2)
    })
})

describe('parseDistance', () => {
    it.each([
        ['14.2', 14.2],
        ['14,2', 14.2],
        ['14,25', 14.25],
        [' 14. ', 14],
        ['14,', 14],
        ['.5', 0.5],
        ['0', 0],
        ['0,126', 0.13],
        ['1,234', 1234],
        ['1,234.5', 1234.5],
        ['1.234,5', 1234.5],
        ['1 234,5', 1234.5],
        ['11.399999', 11.4],
    ])('reads "%s" as %d miles', (text, expectedMiles) => {
        expect(parseDistance(text, 'mi')).toBe(expectedMiles)
    })

    it.each(['', '.', '-3', 'ten', '1e3', '1.2.3', '14 2', '1,23,4'])('returns null for "%s"', (text) => {
        expect(parseDistance(text, 'mi')).toBeNull()
    })

    it('converts kilometers to miles', () => {
        expect(parseDistance('18,35', 'km')).toBe(11.4)
    })
})

describe('formatDistance', () => {
    it.each([
        [1234.5, 'mi', '1,234.5 mi'],
        [211, 'mi', '211.0 mi'],
        [1.15, 'mi', '1.2 mi'],
        [0, 'mi', '0 mi'],
        [14.2, 'km', '22.9 km'],
    ] as const)('formats %d miles in %s as "%s"', (miles, unit, expectedText) => {
        expect(formatDistance(miles, unit)).toBe(expectedText)
    })
})

describe('formatDistanceInput', () => {
    it('keeps hundredths of a mile', () => {
        expect(formatDistanceInput(1234.25, 'mi')).toBe('1234.25')
    })

    it('reads back every kilometer value up to 5,000 as typed', () => {
        const typedValues = Array.from({ length: 50_001 }, (_, tenths) => String(tenths / 10))

        const changedValues = typedValues.filter(
            (text) => formatDistanceInput(parseDistance(text, 'km'), 'km') !== text
        )

        expect(changedValues).toEqual([])
    })
})

describe('formatDailyLimit', () => {
    it('rounds the kilometer limit down, so that the stated limit is accepted', () => {
        expect(formatDailyLimit('km')).toBe('96.5 km')
    })
})

describe('classifyDay', () => {
    it.each([
        [0, 'zero'],
        [0.01, 'nero'],
        [10, 'nero'],
        [10.01, 'full'],
    ])('classifies %d miles as %s', (miles, expectedKind) => {
        expect(classifyDay(miles)).toBe(expectedKind)
    })
})
