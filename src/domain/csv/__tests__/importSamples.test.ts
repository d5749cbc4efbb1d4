import Papa from 'papaparse'
import { describe, expect, it } from 'vitest'
import { planText, readSample } from '@/test/csvFixtures'

const EXPECTED_DAYS = [
    { date: '2026-04-14', miles: 11.4 },
    { date: '2026-04-15', miles: 14.6 },
    { date: '2026-04-16', miles: 0 },
]

const SAMPLES = ['plain', 'title-and-cumulative-markers', 'semicolon-kilometers', 'long-dates-and-units', 'southbound']

function rewriteRows(text: string, delimiter: string, transform = (cells: string[]) => cells) {
    const { data } = Papa.parse<string[]>(text, { delimiter: text.includes(';') ? ';' : ',' })
    return Papa.unparse(data.map(transform), { delimiter })
}

const VARIANTS: [string, (text: string) => string][] = [
    ['unchanged', (text) => text],
    ['with tabs', (text) => rewriteRows(text, '\t')],
    ['with semicolons', (text) => rewriteRows(text, ';')],
    ['with commas', (text) => rewriteRows(text, ',')],
    ['with reversed columns', (text) => rewriteRows(text, ',', (cells) => cells.reverse())],
    ['with padded cells', (text) => rewriteRows(text, ',', (cells) => cells.map((cell) => ` ${cell} `))],
    ['in uppercase', (text) => text.toUpperCase()],
    ['in lowercase', (text) => text.toLowerCase()],
    ['with CRLF', (text) => text.replace(/\r?\n/g, '\r\n')],
    ['with CR', (text) => text.replace(/\r?\n/g, '\r')],
    ['with blank rows', (text) => text.replace(/\n/g, '\n\n')],
    ['below a title', (text) => `Trail log, spring\n\n${text.replace('\uFEFF', '')}`],
]

describe.each(SAMPLES)('%s.csv', (name) => {
    it.each(VARIANTS)('gives the three days %s', (_description, transform) => {
        expect(planText(transform(readSample(name)))).toMatchObject({ dayLogs: EXPECTED_DAYS, problems: [] })
    })
})

describe('import samples', () => {
    it('takes the first start marker from day 0', () => {
        const [firstDay] = planText(readSample('title-and-cumulative-markers')).dayLogs

        expect(firstDay).toMatchObject({ startMile: 0, endMile: 11.4, notes: 'First day' })
    })

    it('lists day 0 and the total row as skipped', () => {
        expect(planText(readSample('title-and-cumulative-markers')).skippedRows).toEqual([
            { rowNumber: 4, reason: 'startingPoint' },
            { rowNumber: 9, reason: 'summary' },
        ])
    })

    it('keeps accents', () => {
        expect(planText(readSample('semicolon-kilometers')).dayLogs[0].notes).toBe('Première étape')
    })

    it('reads destinations as camp names', () => {
        expect(planText(readSample('long-dates-and-units')).dayLogs[0].campName).toBe('Creek flat')
    })

    it('stores southbound markers sorted and descending, also on a zero', () => {
        expect(planText(readSample('southbound')).dayLogs).toMatchObject([
            { startMile: 1188.6, endMile: 1200, isDescending: true },
            { startMile: 1174, endMile: 1188.6, isDescending: true },
            { startMile: 1174, endMile: 1174, isDescending: true },
        ])
    })

    it('reports an ambiguous date and imports nothing', () => {
        expect(planText(readSample('ambiguous-date'))).toMatchObject({
            dayLogs: [],
            ambiguousDate: { rowNumber: 2, monthFirst: '2026-04-05', dayFirst: '2026-05-04' },
        })
    })

    it('applies the chosen date order', () => {
        expect(planText(readSample('ambiguous-date'), { dateOrder: 'dayFirst' }).dayLogs[0].date).toBe('2026-05-04')
    })

    it('names the row over the daily limit', () => {
        expect(planText(readSample('over-daily-limit')).problems).toEqual([
            { rowNumber: 3, code: 'overDailyLimit', value: '146' },
        ])
    })
})
