import { convertToMiles, type DistanceUnit } from '../distance'
import { countKnownHeaders, DISTANCE_FIELDS, getHeaderUnit, type ImportField } from './columns'
import { type DateParts, detectDateOrder, isAmbiguousDate, parseDateCell, resolveDates } from './dateCells'
import {
    type DecimalSeparator,
    detectDecimalSeparator,
    isAmbiguousNumber,
    isBlankCell,
    parseDistanceCell,
} from './distanceCells'
import { unescapeFormula } from './formulaEscaping'
import type { CsvRow, CsvTable } from './readTable'
import type { ImportSettings, RowProblem, RowValues, SkippedRow } from './types'

const SUMMARY_LABEL = /^(grand |sub ?|week(ly)? )?(totals?|sum|average|avg|mean)( (miles|km|distance))?:?$/i

/** A date that is valid in both orders, with the date that each order gives. */
export type AmbiguousDate = { rowNumber: number; value: string; monthFirst: string; dayFirst: string }

type RowContext = {
    headerUnits: (DistanceUnit | null)[]
    settings: ImportSettings
    decimalSeparator: DecimalSeparator | null
}

function getCell(row: CsvRow, settings: ImportSettings, field: ImportField): string {
    const columnIndex = settings.mapping[field]
    return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '')
}

/** Converts each row of `table` to values, and reports the settings that the file does not determine. */
export function readRows(
    table: CsvTable,
    settings: ImportSettings
): { rows: RowValues[]; ambiguousDate: AmbiguousDate | null; isYearMissing: boolean; isUnitMissing: boolean } {
    const dateParts = table.rows.map((row) => parseDateCell(getCell(row, settings, 'date')))
    const detectedOrder = detectDateOrder(dateParts.filter((parts) => parts !== null))
    const dates = resolveDates(dateParts, detectedOrder ?? settings.dateOrder, settings.firstYear)
    const distanceCells = table.rows.flatMap((row) => DISTANCE_FIELDS.map((field) => getCell(row, settings, field)))
    const context = {
        headerUnits: table.headers.map(getHeaderUnit),
        settings,
        decimalSeparator: detectDecimalSeparator(distanceCells),
    }

    return {
        rows: table.rows.map((row, index) => readRow(row, dates[index] ?? null, context)),
        ambiguousDate: detectedOrder ? null : findAmbiguousDate(table.rows, dateParts, settings),
        isYearMissing: dateParts.some((parts) => parts?.year === null),
        isUnitMissing: DISTANCE_FIELDS.some((field) =>
            table.rows.some((row) => readDistance(row, field, context)?.unit === null)
        ),
    }
}

function findAmbiguousDate(
    rows: CsvRow[],
    dateParts: (DateParts | null)[],
    settings: ImportSettings
): AmbiguousDate | null {
    const index = dateParts.findIndex((parts) => parts && isAmbiguousDate(parts))
    const row = rows[index]
    const [monthFirst] = resolveDates([dateParts[index] ?? null], 'monthFirst', settings.firstYear)
    const [dayFirst] = resolveDates([dateParts[index] ?? null], 'dayFirst', settings.firstYear)
    if (!row || !monthFirst || !dayFirst) return null
    return { rowNumber: row.rowNumber, value: getCell(row, settings, 'date'), monthFirst, dayFirst }
}

function readRow(row: CsvRow, date: string | null, context: RowContext): RowValues {
    const { settings } = context
    const direction = getCell(row, settings, 'direction')
    const values: RowValues = {
        rowNumber: row.rowNumber,
        date,
        startMarker: readMiles(row, 'startMarker', context),
        endMarker: readMiles(row, 'endMarker', context),
        distance: readMiles(row, 'distance', context),
        campName: unescapeFormula(getCell(row, settings, 'campName')),
        notes: unescapeFormula(getCell(row, settings, 'notes')),
        isDayZero: getCell(row, settings, 'dayNumber') === '0',
        isDescending: settings.mapping.direction === undefined ? null : /^desc/i.test(direction),
        isEstimated: /^(yes|true|1)$/i.test(getCell(row, settings, 'estimated')),
        exclusion: null,
    }
    return { ...values, exclusion: findSkippedRow(row, values) ?? findRowProblem(row, values, context) }
}

/** A cell's own unit takes precedence over its header's. Zero is the same in both units. */
function readDistance(row: CsvRow, field: ImportField, { headerUnits, settings, decimalSeparator }: RowContext) {
    const cell = parseDistanceCell(getCell(row, settings, field), decimalSeparator)
    if (!cell) return null
    const headerUnit = headerUnits[settings.mapping[field] ?? -1] ?? null
    return { value: cell.value, unit: cell.value === 0 ? settings.unit : (cell.unit ?? headerUnit) }
}

function readMiles(row: CsvRow, field: ImportField, context: RowContext): number | null {
    const distance = readDistance(row, field, context)
    return distance && convertToMiles(distance.value, distance.unit ?? context.settings.unit)
}

function findSkippedRow({ rowNumber, cells }: CsvRow, values: RowValues): SkippedRow | null {
    if (values.date) return null
    const filledCells = cells.filter((cell) => !isBlankCell(cell))
    if (filledCells.some((cell) => SUMMARY_LABEL.test(cell))) return { rowNumber, reason: 'summary' }
    if (values.isDayZero) return { rowNumber, reason: 'startingPoint' }
    const hasNumber = DISTANCE_FIELDS.some((field) => values[field] !== null)
    const isHeading = filledCells.length <= 1 || countKnownHeaders(filledCells) >= 2
    return !hasNumber && isHeading ? { rowNumber, reason: 'notADay' } : null
}

function findRowProblem(row: CsvRow, values: RowValues, context: RowContext): RowProblem | null {
    const { rowNumber } = row
    const extraCell = row.cells.slice(context.headerUnits.length).find(Boolean)
    if (extraCell) return { rowNumber, code: 'tooManyCells', value: extraCell }
    if (!values.date) {
        const value = getCell(row, context.settings, 'date')
        return { rowNumber, code: value ? 'invalidDate' : 'missingDate', value }
    }
    for (const field of DISTANCE_FIELDS) {
        const value = getCell(row, context.settings, field)
        if (values[field] === null && !isBlankCell(value)) return { rowNumber, code: 'invalidNumber', value }
        // A day's distance is never in the thousands, so only a marker can be ambiguous.
        if (field !== 'distance' && !context.decimalSeparator && value.includes('.') && isAmbiguousNumber(value)) {
            return { rowNumber, code: 'ambiguousNumber', value }
        }
    }
    return null
}
