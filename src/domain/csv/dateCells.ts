import { addDays } from '../calendarDate'
import { calendarDateSchema } from '../validation'

export type DateOrder = 'monthFirst' | 'dayFirst'

/** The numbers of a date cell. `order` is null if the cell does not show whether `first` is the month or the day. */
export type DateParts = { year: number | null; first: number; second: number; order: DateOrder | null }

const MONTH_NAMES = [
    'january',
    'february',
    'march',
    'april',
    'may',
    'june',
    'july',
    'august',
    'september',
    'october',
    'november',
    'december',
]
const MAX_DATE_CELL_LENGTH = 60
const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b/g
const TIME_OF_DAY = /(t|\s+(at\s+)?)\d{1,2}:\d{2}.*$/
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b( of\b)?/g
/** Spreadsheets store a date as the count of days since December 30, 1899. This range covers 1982 to 2064. */
const SERIAL_DATE = /^[3-5]\d{4}(\.\d+)?$/
const TWO_DIGIT_YEAR_PIVOT = 60

/** Splits a date in any common spelling into its numbers, or returns null. A time of day is ignored. */
export function parseDateCell(text: string): DateParts | null {
    if (text.length > MAX_DATE_CELL_LENGTH) return null
    if (SERIAL_DATE.test(text)) return parseNumericDate(addDays('1899-12-30', Math.floor(Number(text))).split('-'))
    const cleaned = text
        .toLowerCase()
        .replace(TIME_OF_DAY, '')
        .replace(WEEKDAY, '')
        .replace(ORDINAL_SUFFIX, '$1')
        .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    const words = cleaned.match(/[a-z]+/g) ?? []
    const numbers = cleaned.match(/\d+/g) ?? []
    if (words.length === 1) return parseNamedMonth(words[0] ?? '', numbers)
    // Without a year only a slash marks a date: "11.4" is a distance.
    return words.length === 0 && (numbers.length === 3 || cleaned.includes('/')) ? parseNumericDate(numbers) : null
}

function parseNamedMonth(word: string, numbers: string[]): DateParts | null {
    const month = MONTH_NAMES.findIndex((name) => word.length >= 3 && name.startsWith(word)) + 1
    const [day, year] = numbers[0]?.length === 4 ? [numbers[1], numbers[0]] : numbers
    if (month === 0 || !day || numbers.length > 2) return null
    return { year: parseYear(year), first: month, second: Number(day), order: 'monthFirst' }
}

function parseNumericDate([first, second, third, extra]: string[]): DateParts | null {
    if (!first || !second || extra) return null
    if (first.length === 4) {
        return { year: Number(first), first: Number(second), second: Number(third), order: 'monthFirst' }
    }
    return { year: parseYear(third), first: Number(first), second: Number(second), order: null }
}

function parseYear(text: string | undefined): number | null {
    if (!text) return null
    const year = Number(text)
    if (text.length !== 2) return year
    return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900)
}

/** Returns the only order in which all of `dates` can be valid, or null if both or neither are. */
export function detectDateOrder(dates: readonly DateParts[]): DateOrder | null {
    const unordered = dates.filter((parts) => parts.order === null)
    const isDayFirst = unordered.some((parts) => parts.first > 12)
    const isMonthFirst = unordered.some((parts) => parts.second > 12)
    if (isDayFirst === isMonthFirst) return null
    return isDayFirst ? 'dayFirst' : 'monthFirst'
}

export function isAmbiguousDate({ order, first, second }: DateParts): boolean {
    return order === null && first !== second && first <= 12 && second <= 12
}

/**
 * Resolves `dates` to `YYYY-MM-DD`, or null where no such date exists. Dates without a year start in `firstYear`,
 * and a step of more than six months between neighbors crosses into the adjacent year.
 */
export function resolveDates(
    dates: readonly (DateParts | null)[],
    order: DateOrder | null,
    firstYear: number
): (string | null)[] {
    let previous: { year: number; month: number } | null = null
    return dates.map((parts) => {
        if (!parts) return null
        const isDayFirst = (parts.order ?? order ?? (parts.first > 12 ? 'dayFirst' : 'monthFirst')) === 'dayFirst'
        const [month, day] = isDayFirst ? [parts.second, parts.first] : [parts.first, parts.second]
        const year = parts.year ?? (previous ? previous.year + Math.trunc((previous.month - month) / 7) : firstYear)
        const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`
        if (!calendarDateSchema.safeParse(date).success) return null
        previous = { year, month }
        return date
    })
}
