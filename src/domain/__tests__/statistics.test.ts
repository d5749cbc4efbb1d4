import { describe, expect, it } from 'vitest'
import fixture from '../../../fixtures/statistics.json'
import { calculateHikeStatistics } from '../statistics'

type HikePlan = Parameters<typeof calculateHikeStatistics>[0]

describe('calculateHikeStatistics', () => {
    it.each(fixture.cases)('$description', ({ hike, dayLogs, today, expected }) => {
        expect(calculateHikeStatistics(hike as HikePlan, dayLogs, today)).toMatchObject(expected)
    })
})
