import { type DistanceUnit, MAX_DAILY_MILES, sumMiles } from '../distance'
import { calculateMarkerDistance, toStoredOrder } from '../markers'
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_TRAIL_MILES } from '../schemas'
import { countCharacters } from '../validation'
import { DISTANCE_FIELDS, detectColumnMapping, getHeaderUnit } from './columns'
import { parseDateCell, resolveDates } from './dateCells'
import { deriveDirections, deriveStartMarkers, sortRowsByDate } from './deriveMarkers'
import { type AmbiguousDate, readRows } from './readRows'
import type { CsvTable } from './readTable'
import type { CsvDayLog, ImportSettings, RowProblem, RowValues, SkippedRow } from './types'

export type ImportPlan = {
    /** Oldest first. Empty while `missingColumn` is set or `ambiguousDate` is unanswered. */
    dayLogs: CsvDayLog[]
    problems: RowProblem[]
    skippedRows: SkippedRow[]
    missingColumn: 'date' | 'distance' | null
    ambiguousDate: AmbiguousDate | null
    isYearMissing: boolean
    /** Whether some distance depends on `settings.unit`. */
    isUnitMissing: boolean
    zeroStartRowNumber: number | null
}

const EMPTY_PLAN: ImportPlan = {
    dayLogs: [],
    problems: [],
    skippedRows: [],
    missingColumn: null,
    ambiguousDate: null,
    isYearMissing: false,
    isUnitMissing: false,
    zeroStartRowNumber: null,
}

export function detectImportSettings(
    table: CsvTable,
    { unit, startDate, today }: { unit: DistanceUnit; startDate: string | null; today: string }
): ImportSettings {
    const mapping = detectColumnMapping(
        table.headers,
        table.rows.map((row) => row.cells)
    )
    const headerUnits = DISTANCE_FIELDS.flatMap(
        (field) => getHeaderUnit(table.headers[mapping[field] ?? -1] ?? '') ?? []
    )
    const firstYear = startDate ? getYear(startDate) : inferFirstYear(table, mapping.date, today)
    return { mapping, unit: headerUnits[0] ?? unit, dateOrder: null, firstYear }
}

function getYear(date: string): number {
    return Number(date.slice(0, 4))
}

/** Returns the current year, or the one before if dates without a year would otherwise lie in the future. */
function inferFirstYear(table: CsvTable, dateColumnIndex: number | undefined, today: string): number {
    const dateParts = table.rows.map(({ cells }) => parseDateCell(cells[dateColumnIndex ?? -1] ?? ''))
    const hasFutureDate = resolveDates(dateParts, null, getYear(today)).some((date) => date !== null && date > today)
    return getYear(today) - (hasFutureDate ? 1 : 0)
}

/** Calculates the logs that importing `table` would add. Rows on one of the hike's `loggedDates` are skipped. */
export function planImport(table: CsvTable, settings: ImportSettings, loggedDates: ReadonlySet<string>): ImportPlan {
    const { mapping } = settings
    if (mapping.date === undefined) return { ...EMPTY_PLAN, missingColumn: 'date' }
    if (mapping.distance === undefined && mapping.endMarker === undefined) {
        return { ...EMPTY_PLAN, missingColumn: 'distance' }
    }
    const { rows: unsortedRows, ...ambiguities } = readRows(table, settings)
    if (ambiguities.ambiguousDate && !settings.dateOrder) return { ...EMPTY_PLAN, ...ambiguities }

    const sortedRows = sortRowsByDate(unsortedRows)
    const { rows, zeroStartRowNumber } =
        mapping.startMarker === undefined
            ? deriveStartMarkers(sortedRows)
            : { rows: sortedRows, zeroStartRowNumber: null }
    return { ...EMPTY_PLAN, ...partitionRows(rows, loggedDates), ...ambiguities, zeroStartRowNumber }
}

function partitionRows(
    rows: readonly RowValues[],
    loggedDates: ReadonlySet<string>
): Pick<ImportPlan, 'dayLogs' | 'problems' | 'skippedRows'> {
    const directions = deriveDirections(rows)
    const milesByDate = new Map<string, number>()
    const dayLogs: CsvDayLog[] = []
    const exclusions: (RowProblem | SkippedRow)[] = []

    rows.forEach((row, index) => {
        const result = row.exclusion ?? createDayLog(row, directions[index] ?? false)
        if ('rowNumber' in result) {
            exclusions.push(result)
            return
        }
        const { rowNumber } = row
        const dateMiles = sumMiles([milesByDate.get(result.date) ?? 0, result.miles])
        const exclusion = loggedDates.has(result.date)
            ? ({ rowNumber, reason: 'alreadyLogged' } as const)
            : findLimitProblem(rowNumber, result, dateMiles)
        if (exclusion) {
            exclusions.push(exclusion)
            return
        }
        milesByDate.set(result.date, dateMiles)
        dayLogs.push(result)
    })

    exclusions.sort((a, b) => a.rowNumber - b.rowNumber)
    return {
        dayLogs,
        problems: exclusions.filter((exclusion) => 'code' in exclusion),
        skippedRows: exclusions.filter((exclusion) => 'reason' in exclusion),
    }
}

function createDayLog(row: RowValues, isDescending: boolean): CsvDayLog | RowProblem | SkippedRow {
    const { rowNumber, date, endMarker, campName, notes, isEstimated } = row
    if (!date) return { rowNumber, code: 'missingDate', value: '' }
    const miles = row.distance ?? calculateMarkerDistance(row)
    if (miles !== null) {
        return { date, ...toStoredOrder(row, isDescending), miles, campName: campName || null, notes, isEstimated }
    }
    if (endMarker !== null) return { rowNumber, code: 'missingStartMarker', value: '' }
    return campName || notes ? { rowNumber, code: 'missingDistance', value: '' } : { rowNumber, reason: 'emptyDay' }
}

function findLimitProblem(rowNumber: number, dayLog: CsvDayLog, dateMiles: number): RowProblem | null {
    if (dateMiles > MAX_DAILY_MILES) return { rowNumber, code: 'overDailyLimit', value: String(dateMiles) }
    if (Math.max(dayLog.startMile ?? 0, dayLog.endMile ?? 0) > MAX_TRAIL_MILES) {
        return { rowNumber, code: 'markerTooLarge', value: '' }
    }
    if (countCharacters(dayLog.notes) > MAX_NOTES_LENGTH) return { rowNumber, code: 'notesTooLong', value: '' }
    if (countCharacters(dayLog.campName ?? '') > MAX_NAME_LENGTH)
        return { rowNumber, code: 'campNameTooLong', value: '' }
    return null
}
