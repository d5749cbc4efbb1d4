import { expect, it } from 'vitest'
import { listChartDays } from '../chartDays'

it('starts at the first log of a hike shorter than 14 days', () => {
    const days = listChartDays([{ date: '2027-04-01', miles: 8 }])

    expect([days[0]?.date, days.at(-1)?.date]).toEqual(['2027-04-01', '2027-04-14'])
})

it('ends at the last log of a longer hike', () => {
    const days = listChartDays([
        { date: '2027-04-01', miles: 8 },
        { date: '2027-04-15', miles: 12 },
    ])

    expect([days[0]?.date, days.at(-1)?.date]).toEqual(['2027-04-02', '2027-04-15'])
})

it('distinguishes a zero from a date without a log', () => {
    const days = listChartDays([
        { date: '2027-04-01', miles: 0 },
        { date: '2027-04-03', miles: 12 },
    ])

    expect(days.slice(0, 3).map(({ miles }) => miles)).toEqual([0, null, 12])
})
