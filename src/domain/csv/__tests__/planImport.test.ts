import { describe, expect, it } from 'vitest'
import { planText, readSample } from '@/test/csvFixtures'

const listMiles = (text: string) => planText(text).dayLogs.map((dayLog) => dayLog.miles)
const listDates = (text: string) => planText(text).dayLogs.map((dayLog) => dayLog.date)

describe('dates', () => {
    it.each([
        '2026/4/14',
        '20260414',
        '2026-04-14T23:30:00-07:00',
        '4/14/26',
        '4/14/2026 6:05 PM',
        '14.04.2026',
        '14-Apr-26',
        'Tue 14th April 2026',
        'Apr. 14',
        '4/14',
        '46126',
    ])('reads "%s"', (cell) => {
        expect(listDates(`Date,Miles\n${cell},5`)).toEqual(['2026-04-14'])
    })

    it('takes the order from any date that shows it', () => {
        expect(listDates('Date,Miles\n12/04/2026,5\n13/04/2026,5')).toEqual(['2026-04-12', '2026-04-13'])
    })

    it('moves dates without a year into the next year after December', () => {
        expect(listDates('Date,Miles\nDec 31,5\nJan 1,5')).toEqual(['2025-12-31', '2026-01-01'])
    })

    it('infers the previous year for a date that would be in the future', () => {
        expect(listDates('Date,Miles\nAug 3,5')).toEqual(['2025-08-03'])
    })
})

describe('distances', () => {
    it.each([
        ['a unit in the cell', 'Date,Distance\n2026-04-14,18.35 km'],
        ['a unit in the header', 'Date,Distance (km)\n2026-04-14,18.35'],
        ['a unit below the header', 'Date,Distance\n,km\n2026-04-14,18.35'],
        ['scientific notation', 'Date,Miles\n2026-04-14,1.14E+01'],
        ['grouped markers', 'Date,Start,End\n2026-04-14,"1,200","1,211.4"'],
        ['grouped markers with decimal commas', 'Date;Start;End\n2026-04-14;1.200;1.211,4'],
        ['daily miles beside a running total', 'Date,Total miles,Daily miles\n2026-04-14,111.4,11.4'],
    ])('reads %s', (_description, text) => {
        expect(listMiles(text)).toEqual([11.4])
    })

    it('applies the chosen unit where the file names none', () => {
        expect(planText('Date,Distance\n2026-04-14,18.35', { unit: 'km' }).dayLogs[0].miles).toBe(11.4)
    })

    it('derives days from running totals listed newest first', () => {
        expect(listMiles('Date,Marker\n2026-04-15,26\n2026-04-14,11.4')).toEqual([11.4, 14.6])
    })

    it('reports that the first running total is measured from 0', () => {
        expect(planText('Date,Total miles\n2026-04-14,11.4\n2026-04-15,26').zeroStartRowNumber).toBe(2)
    })
})

describe('columns', () => {
    it('reads an End column of location names as the camp', () => {
        const [dayLog] = planText('Date,Start,End,Miles\n2026-04-14,Springer,Hawk Mountain,8.1').dayLogs

        expect(dayLog).toMatchObject({ campName: 'Hawk Mountain', startMile: null, miles: 8.1 })
    })

    it('asks for the distance column when no header names it', () => {
        expect(planText('Jour,Parcours\n2026-04-14,11.4').missingColumn).toBe('distance')
    })

    it('imports a file without a header once its columns are mapped', () => {
        const plan = planText('2026-04-14,11.4\n2026-04-15,14.6', { mapping: { date: 0, distance: 1 } })

        expect(plan.dayLogs).toHaveLength(2)
    })
})

describe('rows', () => {
    it.each([
        ['invalidDate', 'Date,Miles\n2026-02-30,5'],
        ['invalidDate', 'Date,Miles\n1850-02-03,5'],
        ['missingDate', 'Date,Miles\n,5'],
        ['invalidNumber', 'Date,Miles\n2026-04-14,-5'],
        ['invalidNumber', 'Date,Miles\n2026-04-14,#REF!'],
        ['ambiguousNumber', 'Date;Start;End\n2026-04-14;1.200;1.215'],
        ['tooManyCells', 'Date,Miles\n2026-04-14,11,4'],
        ['missingDistance', 'Date,Miles,Notes\n2026-04-14,,Rain'],
        ['missingStartMarker', 'Date,Marker\n2026-04-14,1200'],
        ['markerTooLarge', 'Date,Start,End\n2026-04-14,100000,100001'],
        ['notesTooLong', `Date,Miles,Notes\n2026-04-14,5,${'a'.repeat(5001)}`],
        ['campNameTooLong', `Date,Miles,Camp\n2026-04-14,5,${'a'.repeat(101)}`],
    ])('reports %s with its row number', (code, text) => {
        expect(planText(text)).toMatchObject({ dayLogs: [], problems: [{ rowNumber: 2, code }] })
    })

    it('applies the daily limit to the sum of one date', () => {
        expect(planText('Date,Miles\n2026-04-14,40\n2026-04-14,21').problems).toEqual([
            { rowNumber: 3, code: 'overDailyLimit', value: '61' },
        ])
    })

    it.each([
        ['emptyDay', '2026-04-14,'],
        ['notADay', 'Sierra,'],
        ['notADay', 'Date,Miles'],
        ['summary', 'Average:,14.2'],
    ])('skips a row as %s: "%s"', (reason, row) => {
        expect(planText(`Date,Miles\n2026-04-13,5\n${row}`).skippedRows).toEqual([{ rowNumber: 3, reason }])
    })

    it('adds nothing when a file is imported twice', () => {
        const text = readSample('plain')

        expect(planText(text, {}, listDates(text)).dayLogs).toEqual([])
    })
})
