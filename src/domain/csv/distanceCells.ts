import { type DistanceUnit, parseDecimal } from '../distance'

export type DecimalSeparator = '.' | ','

type DistanceCell = { value: number; unit: DistanceUnit | null }

const MAX_DISTANCE_CELL_LENGTH = 40
const BLANK_CELL = /^([-–—]*|n\/?a|null)$/i
const ZERO_CELL = /^(zero|rest)( day)?$/i
const UNIT_SUFFIX = /\s?(?:(kms?|kilomet(?:er|re)s?)|mi|miles?)\.?$/i
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e[+-]?\d{1,2}$/i
const THREE_DIGIT_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/

export function isBlankCell(text: string): boolean {
    return BLANK_CELL.test(text)
}

/** Returns the separator that `cells` use for decimals, or null if they show none or both. */
export function detectDecimalSeparator(cells: readonly string[]): DecimalSeparator | null {
    const separators = new Set(
        cells
            .map((cell) => cell.replace(UNIT_SUFFIX, ''))
            .filter((text) => !THREE_DIGIT_GROUP.test(text) && parseDecimal(text) !== null)
            .flatMap((text) => text.match(/([.,])\d+$/)?.[1] ?? [])
    )
    if (separators.size !== 1) return null
    return separators.has(',') ? ',' : '.'
}

/** Whether `text`, such as `1.234`, reads as both a decimal and a count of thousands. */
export function isAmbiguousNumber(text: string): boolean {
    return THREE_DIGIT_GROUP.test(text.replace(UNIT_SUFFIX, ''))
}

/** Parses a cell such as `11.4`, `18,35 km` or `zero`. Returns null if it is not a distance. */
export function parseDistanceCell(text: string, decimalSeparator: DecimalSeparator | null): DistanceCell | null {
    if (text.length > MAX_DISTANCE_CELL_LENGTH) return null
    if (ZERO_CELL.test(text)) return { value: 0, unit: null }
    const suffix = text.match(UNIT_SUFFIX)
    const value = parseNumber(text.replace(UNIT_SUFFIX, '').replace(/^\+/, ''), decimalSeparator)
    if (value === null) return null
    if (!suffix) return { value, unit: null }
    return { value, unit: suffix[1] ? 'km' : 'mi' }
}

function parseNumber(text: string, decimalSeparator: DecimalSeparator | null): number | null {
    if (SCIENTIFIC_NOTATION.test(text)) return Number(text.replace(',', '.'))
    if (decimalSeparator && THREE_DIGIT_GROUP.test(text)) {
        return Number(text.replace(/[.,]/, text.includes(decimalSeparator) ? '.' : ''))
    }
    return parseDecimal(text)
}
