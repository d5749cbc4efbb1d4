import { describe, expect, it } from 'vitest'
import { findEstimateError, spreadEstimatedDays } from '../estimatedDays'

describe('spreadEstimatedDays', () => {
    it('spreads the total exactly over every date', () => {
        expect(spreadEstimatedDays({ startDate: '2024-02-28', endDate: '2024-03-01', totalMiles: 50 })).toEqual([
            { date: '2024-02-28', miles: 16.67, isEstimated: true },
            { date: '2024-02-29', miles: 16.67, isEstimated: true },
            { date: '2024-03-01', miles: 16.66, isEstimated: true },
        ])
    })

    it('throws for a hike that cannot be spread', () => {
        expect(() => spreadEstimatedDays({ startDate: '2024-07-04', endDate: '2024-07-04', totalMiles: 61 })).toThrow(
            'overDailyLimit'
        )
    })
})

describe('findEstimateError', () => {
    it.each([
        ['2024-07-05', 120, null],
        ['2024-07-05', 120.01, 'overDailyLimit'],
        ['2024-07-03', 10, 'endBeforeStart'],
        ['2034-07-04', 10, 'tooManyDays'],
    ])('for July 4, 2024 to %s and %d miles returns %s', (endDate, totalMiles, expectedError) => {
        expect(findEstimateError({ startDate: '2024-07-04', endDate, totalMiles })).toBe(expectedError)
    })
})
