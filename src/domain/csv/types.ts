import type { DistanceUnit } from '../distance'
import type { Payload } from '../records'
import type { ColumnMapping } from './columns'
import type { DateOrder } from './dateCells'

/** The fields of a day log that a CSV file holds. */
export type CsvDayLog = Omit<Payload<'dayLog'>, 'hikeId'>

/** The interpretation of a file, which the hiker can correct. */
export type ImportSettings = {
    mapping: ColumnMapping
    /** Applies to distances whose cell and header name no unit. */
    unit: DistanceUnit
    /** Applies if the dates do not show their order. */
    dateOrder: DateOrder | null
    /** Applies to dates without a year. */
    firstYear: number
}

/** A row that describes a day but cannot be imported. `value` is the text of the invalid cell. */
export type RowProblem = {
    rowNumber: number
    code:
        | 'tooManyCells'
        | 'missingDate'
        | 'invalidDate'
        | 'invalidNumber'
        | 'ambiguousNumber'
        | 'markerTooLarge'
        | 'missingDistance'
        | 'missingStartMarker'
        | 'overDailyLimit'
        | 'notesTooLong'
        | 'campNameTooLong'
    value: string
}

/** A row that is not imported and holds no new day log. */
export type SkippedRow = {
    rowNumber: number
    reason: 'summary' | 'notADay' | 'emptyDay' | 'startingPoint' | 'alreadyLogged'
}

/** A row's cells as values. Distances are in miles, and markers in walking order. */
export type RowValues = {
    rowNumber: number
    date: string | null
    startMarker: number | null
    endMarker: number | null
    distance: number | null
    campName: string
    notes: string
    isDayZero: boolean
    /** Null if the file has no direction column. */
    isDescending: boolean | null
    isEstimated: boolean
    /** Set once the row is known not to become a day log. */
    exclusion: RowProblem | SkippedRow | null
}
