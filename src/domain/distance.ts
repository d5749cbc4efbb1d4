export const DISTANCE_UNITS = ['mi', 'km'] as const

export type DistanceUnit = (typeof DISTANCE_UNITS)[number]

export const MAX_DAILY_MILES = 60
export const MAX_NERO_MILES = 10
const KILOMETERS_PER_MILE = 1.609344

/** Converts miles to an integer count of hundredths, on which arithmetic is exact. */
export function toHundredths(miles: number): number {
    return Math.round(miles * 100)
}

export function sumMiles(values: readonly number[]): number {
    return values.reduce((total, miles) => total + toHundredths(miles), 0) / 100
}

export function subtractMiles(minuend: number, subtrahend: number): number {
    return (toHundredths(minuend) - toHundredths(subtrahend)) / 100
}

/** Converts `value`, given in `unit`, to the stored form: miles rounded to 0.01. */
export function convertToMiles(value: number, unit: DistanceUnit): number {
    return toHundredths(unit === 'km' ? value / KILOMETERS_PER_MILE : value) / 100
}

/** Converts stored miles to `unit`. Kilometers are rounded to 0.1, so a typed value reads back unchanged. */
export function convertFromMiles(miles: number, unit: DistanceUnit): number {
    return unit === 'km' ? Math.round(miles * KILOMETERS_PER_MILE * 10) / 10 : toHundredths(miles) / 100
}

const GROUPED_WITH_DECIMAL_POINT = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/
const GROUPED_WITH_DECIMAL_COMMA = /^[1-9]\d{0,2}(\.\d{3})+,\d*$/
const GROUPED_WITH_SPACES = /^[1-9]\d{0,2}([\s'’]\d{3})+([.,]\d*)?$/
const UNGROUPED = /^(\d+[.,]?\d*|[.,]\d+)$/

/**
 * Parses a non-negative decimal such as `14.2`, `14,2`, `14.`, `1,234.5` or `1.234,5`, or returns null.
 * A comma before exactly three digits groups thousands, because distances have at most two decimals.
 */
export function parseDecimal(text: string): number | null {
    const trimmed = text.trim()
    if (GROUPED_WITH_DECIMAL_POINT.test(trimmed)) return Number(trimmed.replaceAll(',', ''))
    if (GROUPED_WITH_DECIMAL_COMMA.test(trimmed)) return Number(trimmed.replaceAll('.', '').replace(',', '.'))
    if (GROUPED_WITH_SPACES.test(trimmed)) return Number(trimmed.replace(/[\s'’]/g, '').replace(',', '.'))
    return UNGROUPED.test(trimmed) ? Number(trimmed.replace(',', '.')) : null
}

/** Parses `text`, typed in `unit`, to stored miles. Returns null if it is blank or not a number. */
export function parseDistance(text: string, unit: DistanceUnit): number | null {
    const value = parseDecimal(text)
    return value === null ? null : convertToMiles(value, unit)
}

const DISPLAY_FORMAT = new Intl.NumberFormat('en-US', { minimumFractionDigits: 1, maximumFractionDigits: 1 })

/** Formats miles for display in `unit`, without the unit symbol: `1,234.5`, `211.0`, `0`. */
export function formatDistanceValue(miles: number, unit: DistanceUnit): string {
    if (miles === 0) return '0'
    return DISPLAY_FORMAT.format(Math.round(toHundredths(convertFromMiles(miles, unit)) / 10) / 10)
}

/** Formats miles for display in `unit`, with the unit symbol: `14.2 mi`. */
export function formatDistance(miles: number, unit: DistanceUnit): string {
    return `${formatDistanceValue(miles, unit)} ${unit}`
}

/** Formats miles as the text of an input field: full precision, no grouping, and empty for a missing value. */
export function formatDistanceInput(miles: number | null | undefined, unit: DistanceUnit): string {
    return miles === null || miles === undefined ? '' : String(convertFromMiles(miles, unit))
}

/** Kilometers show fewer digits than miles store, so text that still shows `storedMiles` keeps that exact value. */
export function parseDistanceInput(text: string, unit: DistanceUnit, storedMiles: number | null): number | null {
    return text === formatDistanceInput(storedMiles, unit) ? storedMiles : parseDistance(text, unit)
}

/** Formats `MAX_DAILY_MILES` in `unit`. Kilometers are rounded down, so that the stated limit is accepted. */
export function formatDailyLimit(unit: DistanceUnit): string {
    const limit = unit === 'km' ? Math.floor(MAX_DAILY_MILES * KILOMETERS_PER_MILE * 10) / 10 : MAX_DAILY_MILES
    return `${limit} ${unit}`
}

export function classifyDay(miles: number): 'zero' | 'nero' | 'full' {
    if (miles === 0) return 'zero'
    return miles <= MAX_NERO_MILES ? 'nero' : 'full'
}
