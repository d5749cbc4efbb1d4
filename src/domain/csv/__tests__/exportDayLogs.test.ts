import { describe, expect, it } from 'vitest'
import { planText } from '@/test/csvFixtures'
import { createExportFileName, exportDayLogs } from '../exportDayLogs'
import type { CsvDayLog } from '../types'

function buildDayLog(overrides: Partial<CsvDayLog>): CsvDayLog {
    const emptyFields = { startMile: null, endMile: null, campName: null, notes: '' }
    return { ...emptyFields, date: '2026-04-14', miles: 5, isDescending: false, isEstimated: false, ...overrides }
}

describe('exportDayLogs', () => {
    it('imports back identically, even for a hiker who uses kilometers', () => {
        const dayLogs = [
            buildDayLog({ startMile: 0, endMile: 11.45, miles: 12.01, campName: 'Café "Col"; 🏕' }),
            buildDayLog({ notes: 'Second log, same date\n\nTotal' }),
            buildDayLog({ date: '2026-04-15', startMile: 1188.6, endMile: 1200, isDescending: true }),
            buildDayLog({ date: '2026-04-16', endMile: 1188.6, miles: 0, isDescending: true }),
            buildDayLog({ date: '2026-04-17', isEstimated: true, campName: '-', notes: "'=already prefixed" }),
            buildDayLog({ date: '2026-04-18', notes: "'Twas cold", campName: '=1+1' }),
        ]

        expect(planText(exportDayLogs(dayLogs), { unit: 'km' }).dayLogs).toEqual(dayLogs)
    })

    it.each(['=SUM(A1)', '+1', '-5 degrees\nand wind', '@camp'])('keeps %j from running as a formula', (notes) => {
        expect(exportDayLogs([buildDayLog({ notes })])).toContain(`"'${notes}"`)
    })
})

describe('createExportFileName', () => {
    it.each([
        ['../Camino Francés: 2026', 'Camino Francés 2026.csv'],
        ['🥾', 'Hike.csv'],
    ])('turns "%s" into "%s"', (hikeName, expectedName) => {
        expect(createExportFileName(hikeName)).toBe(expectedName)
    })
})
