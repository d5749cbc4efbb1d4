import { z } from 'zod'
import { MAX_CALENDAR_DATE, MIN_CALENDAR_DATE } from './calendarDate'
import { toHundredths } from './distance'

/** The `message` of every schema issue that user input can cause. The UI translates it. */
export type ValidationCode =
    | 'required'
    | 'nameTooLong'
    | 'notesTooLong'
    | 'bioTooLong'
    | 'statusMessageTooLong'
    | 'numberInvalid'
    | 'milesNegative'
    | 'milesTooLarge'
    | 'dailyMilesTooLarge'
    | 'endMileBeforeStartMile'
    | 'dateInvalid'
    | 'dateOutOfRange'
    | 'endDateBeforeStartDate'
    | 'emailInvalid'
    | 'passwordTooShort'
    | 'passwordTooLong'
    | 'trailNameLength'

export function createIssue(code: ValidationCode, ...path: string[]): { error: ValidationCode; path?: string[] } {
    return path.length > 0 ? { error: code, path } : { error: code }
}

/** Counts Unicode code points, as the server does. `String.length` counts most emoji twice. */
export function countCharacters(text: string): number {
    return Array.from(text).length
}

/** Removes NUL and replaces unpaired surrogates, neither of which PostgreSQL can store. */
function sanitizeText(text: string): string {
    return text.replaceAll('\0', '').replace(/[\uD800-\uDFFF]/gu, '\uFFFD')
}

export function createTextSchema(maxLength: number, code: ValidationCode): z.ZodString {
    return z
        .string(createIssue('required'))
        .overwrite(sanitizeText)
        .refine((text) => countCharacters(text) <= maxLength, createIssue(code))
}

export function createTrimmedTextSchema(maxLength: number, code: ValidationCode): z.ZodString {
    return z
        .string(createIssue('required'))
        .overwrite((text) => sanitizeText(text).trim())
        .refine((text) => countCharacters(text) <= maxLength, createIssue(code))
}

export function createMilesSchema(maxMiles: number, code: ValidationCode): z.ZodNumber {
    return z
        .number(createIssue('numberInvalid'))
        .min(0, createIssue('milesNegative'))
        .max(maxMiles, createIssue(code))
        .refine((miles) => toHundredths(miles) / 100 === miles, createIssue('numberInvalid'))
}

export const calendarDateSchema = z.iso
    .date({ ...createIssue('dateInvalid'), abort: true })
    .refine((date) => date >= MIN_CALENDAR_DATE && date <= MAX_CALENDAR_DATE, createIssue('dateOutOfRange'))

/** Normalizes to UTC with milliseconds, so that timestamps sort and compare as strings. */
export const timestampSchema = z.iso
    .datetime({ offset: true, abort: true })
    .transform((timestamp) => new Date(timestamp).toISOString())
