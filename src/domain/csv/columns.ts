import type { DistanceUnit } from '../distance'
import { foldText } from '../foldText'
import { parseDateCell } from './dateCells'
import { parseDistanceCell } from './distanceCells'

/** Header patterns per field, most specific first. They are tested against the output of `normalizeHeader`. */
const HEADER_PATTERNS = {
    date: [/^(date|datum|fecha|data)$/, /\bdate\b/],
    dayNumber: [/^(trail )?day( no| number)?$/],
    startMarker: [/^(start|starting|begin|beginning|from)( (UNIT|marker|mm))*$/, /^(UNIT|marker|mm) (start|from)$/],
    endMarker: [
        /^(end|ending|finish|stop|to)( (UNIT|marker|mm))*$/,
        /^(UNIT|marker|mm) (end|to)$/,
        /^(?!.*start).*\b(marker|mm|milepost)\b/,
    ],
    distance: [
        /^(UNIT|distance|dist)( UNIT)?$/,
        /^(daily|day|days|todays) (UNIT|distance)( UNIT)?$/,
        /^(UNIT|distance) (hiked|walked|today|per day|day)( UNIT)?$/,
    ],
    campName: [/^camp ?(site|name)?$/, /\b(camp|campsite|destination|shelter|lodging)\b/, /^(end |ending )?location$/],
    notes: [/^notes?$/, /\b(notes?|journal|comments?|remarks?|description|diary)\b/],
    direction: [/^direction$/],
    estimated: [/^estimated$/],
} satisfies Record<string, RegExp[]>

const RUNNING_TOTAL_HEADER = /^(total|cumulative|cum|trip|running)( total)? (UNIT|distance)( UNIT)?$/
const LOCATION_OR_MARKER_HEADER = /^(start|begin|from|end|finish|stop|to)$/
const END_LOCATION_HEADER = /^(end|finish|stop|to)$/

export type ImportField = keyof typeof HEADER_PATTERNS

/** Maps a field to the index of the column that holds it. */
export type ColumnMapping = Partial<Record<ImportField, number>>

const IMPORT_FIELDS = Object.keys(HEADER_PATTERNS) as ImportField[]
export const DISTANCE_FIELDS = ['distance', 'startMarker', 'endMarker'] as const

const KILOMETER_WORDS = /\b(kms?|kilomet(er|re)s?)\b/g
const MILE_WORDS = /\b(mi|miles?|mileage)\b/g
const SAMPLE_ROW_COUNT = 200

function normalizeWords(header: string): string {
    return foldText(header.replace(/([a-z])([A-Z])/g, '$1 $2'))
        .replace(/['’]/g, '')
        .replace(/[^a-z0-9]+/g, ' ')
        .trim()
}

/** Reduces a header to lowercase words, with each unit name replaced by `UNIT`. */
function normalizeHeader(header: string): string {
    return normalizeWords(header).replace(KILOMETER_WORDS, 'UNIT').replace(MILE_WORDS, 'UNIT')
}

export function getHeaderUnit(header: string): DistanceUnit | null {
    const words = normalizeWords(header)
    if (words.match(KILOMETER_WORDS)) return 'km'
    return words.match(MILE_WORDS) ? 'mi' : null
}

export function countKnownHeaders(cells: readonly string[]): number {
    const patterns = [...Object.values(HEADER_PATTERNS).flat(), RUNNING_TOTAL_HEADER]
    return cells.map(normalizeHeader).filter((header) => patterns.some((pattern) => pattern.test(header))).length
}

/** Proposes a mapping from the `headers`, checked against the values in `rows`. */
export function detectColumnMapping(headers: readonly string[], rows: readonly (readonly string[])[]): ColumnMapping {
    const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT)
    const columns = headers.map((header, index) => {
        const values = sampleRows.map((cells) => cells[index]?.trim() ?? '').filter(Boolean)
        const numbers = values.flatMap((value) => parseDistanceCell(value, null)?.value ?? [])
        return {
            index,
            header: normalizeHeader(header),
            numbers,
            hasLocationNames:
                LOCATION_OR_MARKER_HEADER.test(normalizeHeader(header)) && numbers.length * 2 < values.length,
            hasDates: values.filter((value) => parseDateCell(value)).length * 2 > values.length,
        }
    })
    type Column = (typeof columns)[number]

    const mapping: ColumnMapping = {}
    function assignFirstMatch(field: ImportField, isMatch: (column: Column) => boolean): void {
        if (mapping[field] !== undefined) return
        const column = columns.find(
            (candidate) => !Object.values(mapping).includes(candidate.index) && isMatch(candidate)
        )
        if (column) mapping[field] = column.index
    }

    for (const field of IMPORT_FIELDS) {
        for (const pattern of HEADER_PATTERNS[field]) {
            assignFirstMatch(field, (column) => pattern.test(column.header) && !column.hasLocationNames)
        }
        if (field === 'date') assignFirstMatch('date', (column) => column.hasDates)
    }
    assignFirstMatch('campName', (column) => END_LOCATION_HEADER.test(column.header) && column.hasLocationNames)
    if (mapping.distance === undefined && mapping.endMarker === undefined) {
        assignFirstMatch(
            'endMarker',
            (column) => RUNNING_TOTAL_HEADER.test(column.header) && isAscending(column.numbers)
        )
    }
    if (mapping.endMarker === undefined)
        assignFirstMatch('distance', (column) => RUNNING_TOTAL_HEADER.test(column.header))
    return mapping
}

function isAscending(numbers: readonly number[]): boolean {
    return numbers.every((value, index) => value >= (numbers[index - 1] ?? value))
}

/** Returns `mapping` with `field` read from `columnIndex`, which no other field then uses. */
export function assignColumn(
    mapping: ColumnMapping,
    field: ImportField,
    columnIndex: number | undefined
): ColumnMapping {
    const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex)
    return { ...Object.fromEntries(otherEntries), [field]: columnIndex }
}
