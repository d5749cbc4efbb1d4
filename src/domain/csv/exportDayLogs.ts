import Papa from 'papaparse'
import { toWalkingOrder } from '../markers'
import { FORMULA_PATTERN } from './formulaEscaping'
import type { CsvDayLog } from './types'

const HEADERS = ['Date', 'Start mile', 'End mile', 'Miles', 'Camp', 'Notes', 'Direction', 'Estimated']

/** Serializes `dayLogs` in their given order, always in miles, which is the stored precision. */
export function exportDayLogs(dayLogs: readonly CsvDayLog[]): string {
    const data = dayLogs.map((dayLog) => {
        const { startMarker, endMarker } = toWalkingOrder(dayLog)
        return [
            dayLog.date,
            startMarker,
            endMarker,
            dayLog.miles,
            dayLog.campName,
            dayLog.notes,
            dayLog.isDescending ? 'descending' : '',
            dayLog.isEstimated ? 'yes' : '',
        ]
    })
    // Excel reads a file as UTF-8 only if it starts with a byte order mark.
    return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([HEADERS, ...data], { escapeFormulae: FORMULA_PATTERN })}\r\n`
}

export function createExportFileName(hikeName: string): string {
    const safeName = hikeName.replace(/[^\p{L}\p{N}]+/gu, ' ').trim()
    return `${Array.from(safeName).slice(0, 50).join('').trim() || 'Hike'}.csv`
}
