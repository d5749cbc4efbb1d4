import { describe, expect, it } from 'vitest'
import { readText } from '@/test/csvFixtures'
import { MAX_IMPORT_BYTES, readCsvTable } from '../readTable'

const createRows = (rowCount: number) => `Date,Miles\n${'2026-04-14,0\n'.repeat(rowCount)}`

describe('readCsvTable', () => {
    it('numbers rows as a spreadsheet does', () => {
        const { rows } = readText('Date,Notes\n\n2026-04-14,"two\nlines"\n2026-04-15,one')

        expect(rows.map((row) => row.rowNumber)).toEqual([3, 4])
    })

    it('accepts 10,000 rows', () => {
        expect(readText(createRows(10_000)).rows).toHaveLength(10_000)
    })

    it('refuses 10,001 rows', () => {
        expect(() => readText(createRows(10_001))).toThrow('tooManyRows')
    })

    it('refuses more than 5 MB', () => {
        expect(() => readCsvTable(new Uint8Array(MAX_IMPORT_BYTES + 1))).toThrow('tooLarge')
    })

    it('refuses text that is not UTF-8', () => {
        expect(() => readCsvTable(Buffer.from('Date,Notes\n2026-04-14,étape', 'latin1'))).toThrow('notUtf8')
    })

    it.each(['', 'Date,Miles\n'])('refuses a file without data rows: %j', (text) => {
        expect(() => readText(text)).toThrow('noRows')
    })

    it('names the row of an unclosed quote', () => {
        expect(() => readText('Date,Notes\n2026-04-14,ok\n2026-04-15,"open\n2026-04-16,ok')).toThrow(
            'code=invalidQuotes, rowNumber=3'
        )
    })
})
