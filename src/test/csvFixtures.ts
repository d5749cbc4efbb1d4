import { readFileSync } from 'node:fs'
import { detectImportSettings, planImport } from '@/domain/csv/planImport'
import { readCsvTable } from '@/domain/csv/readTable'
import type { ImportSettings } from '@/domain/csv/types'

export const readSample = (name: string) => readFileSync(`fixtures/import/${name}.csv`, 'utf8')

export const readText = (text: string) => readCsvTable(new TextEncoder().encode(text))

export function planText(text: string, overrides: Partial<ImportSettings> = {}, loggedDates: string[] = []) {
    const table = readText(text)
    const settings = {
        ...detectImportSettings(table, { unit: 'mi', startDate: null, today: '2026-05-20' }),
        ...overrides,
    }
    return planImport(table, settings, new Set(loggedDates))
}
