import Papa from 'papaparse'
import { countKnownHeaders, getHeaderUnit } from './columns'
import { parseDateCell } from './dateCells'

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024
const MAX_IMPORT_ROW_COUNT = 10_000
const MAX_COLUMN_COUNT = 100
const HEADER_SEARCH_ROW_COUNT = 30
const HEADER_SEARCH_LENGTH = 20_000
const DELIMITERS = [',', ';', '\t', '|']

/** `rowNumber` is the one that a spreadsheet shows: it starts at 1 and counts blank rows. */
export type CsvRow = { rowNumber: number; cells: string[] }

/** `headers` has one entry per column, empty if the column has no header. `rows` excludes blank rows. */
export type CsvTable = { headers: string[]; rows: CsvRow[] }

export class CsvFileError extends Error {
    constructor(
        readonly code: 'tooLarge' | 'tooManyRows' | 'notUtf8' | 'noRows' | 'invalidQuotes',
        readonly rowNumber?: number
    ) {
        super(`CSV file is unreadable: code=${code}, rowNumber=${rowNumber}`)
    }
}

export function assertImportSize(sizeBytes: number): void {
    if (sizeBytes > MAX_IMPORT_BYTES) throw new CsvFileError('tooLarge')
}

/** Reads the header and data rows of a CSV file, ignoring title rows above them. Throws `CsvFileError`. */
export function readCsvTable(bytes: Uint8Array): CsvTable {
    assertImportSize(bytes.length)
    const text = decodeText(bytes)
        .replace(/\r+\n?/g, '\n')
        .replaceAll('\0', '')
    const allRows = parseRows(text, chooseDelimiter(text))
    const { headerCells, firstDataIndex } = locateHeader(allRows.map((row) => row.cells))
    const rows = allRows.slice(firstDataIndex)
    if (rows.length === 0) throw new CsvFileError('noRows')
    if (rows.length > MAX_IMPORT_ROW_COUNT) throw new CsvFileError('tooManyRows')
    return { headers: headerCells, rows }
}

function decodeText(bytes: Uint8Array): string {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
    } catch {
        throw new CsvFileError('notUtf8')
    }
}

/** Prefers the delimiter that yields known headers, since title rows and decimal commas mislead a count of fields. */
function chooseDelimiter(text: string): string | undefined {
    const sample = text.slice(0, HEADER_SEARCH_LENGTH)
    const scores = DELIMITERS.map((delimiter) => {
        const { data } = Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT })
        return Math.max(0, ...data.map(countKnownHeaders))
    })
    const bestScore = Math.max(...scores)
    return bestScore >= 2 ? DELIMITERS[scores.indexOf(bestScore)] : undefined
}

function parseRows(text: string, delimiter: string | undefined): CsvRow[] {
    const rows: CsvRow[] = []
    let rowNumber = 0
    Papa.parse<string[]>(text, {
        delimiter:
            delimiter ?? Papa.parse(text.slice(0, HEADER_SEARCH_LENGTH), { skipEmptyLines: true }).meta.delimiter,
        newline: '\n',
        step: ({ data, errors }) => {
            rowNumber += 1
            if (errors.some((error) => error.type === 'Quotes')) throw new CsvFileError('invalidQuotes', rowNumber)
            const cells = data.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim())
            if (cells.some(Boolean)) rows.push({ rowNumber, cells })
            if (rows.length > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) throw new CsvFileError('tooManyRows')
        },
    })
    return rows
}

function locateHeader(rows: string[][]): { headerCells: string[]; firstDataIndex: number } {
    const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT)
    const hasDate = (cells: string[]) => cells.some((cell) => parseDateCell(cell))
    const scores = candidates.map((cells) => (hasDate(cells) ? 0 : countKnownHeaders(cells)))
    const bestScore = Math.max(0, ...scores)
    const firstDateIndex = candidates.findIndex(hasDate)

    const headerIndex = bestScore >= 2 || firstDateIndex < 0 ? scores.indexOf(bestScore) : firstDateIndex - 1
    const headerCells = candidates[headerIndex] ?? []
    const nextCells = rows[headerIndex + 1] ?? []
    if (bestScore < 2 && headerCells.filter(Boolean).length < 2) {
        return { headerCells: nextCells.map(() => ''), firstDataIndex: headerIndex + 1 }
    }
    if (!isUnitRow(nextCells)) return { headerCells, firstDataIndex: headerIndex + 1 }
    return {
        headerCells: headerCells.map((header, index) => `${header} ${nextCells[index] ?? ''}`.trim()),
        firstDataIndex: headerIndex + 2,
    }
}

/** Whether `cells` continue the header with units, as in `,(km),(km)`. */
function isUnitRow(cells: string[]): boolean {
    return cells.some(getHeaderUnit) && cells.every((cell) => cell === '' || /^[([]?[a-z]+[)\]]?$/i.test(cell))
}
