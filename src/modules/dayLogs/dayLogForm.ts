import { z } from 'zod'
import type { CalendarDate } from '@/domain/calendarDate'
import { type DistanceUnit, formatDistanceInput, parseDistanceInput, sumMiles } from '@/domain/distance'
import { calculateMarkerDistance, toStoredOrder, toWalkingOrder } from '@/domain/markers'
import type { DayLog, Hike, Payload } from '@/domain/records'
import { dayLogSchema } from '@/domain/schemas'

/** The editor's state. Numbers are the text as typed, and markers are in walking order. */
export type DayLogFormValues = {
    date: CalendarDate
    /** Stored with a draft, so that changing the setting does not reinterpret its numbers. */
    unit: DistanceUnit
    startMarker: string
    endMarker: string
    isDescending: boolean
    /** Null while the distance follows the markers. */
    distance: string | null
    campName: string
    notes: string
    removedPhotoIds: string[]
    resolvedConflictCopyIds: string[]
}

type DayLogValues = Payload<'dayLog'>

/** Returns the values of a new log, which starts where `precedingLog` stopped and continues its direction. */
export function createNewDayLog(hike: Hike, date: CalendarDate, precedingLog: DayLog | null): DayLogValues {
    const isDescending = precedingLog?.isDescending ?? false
    const startMarker = precedingLog && calculateStopMarker(precedingLog)
    return {
        ...toStoredOrder({ startMarker, endMarker: null }, isDescending),
        hikeId: hike.id,
        date,
        miles: 0,
        notes: '',
        campName: null,
        isEstimated: false,
    }
}

function calculateStopMarker(dayLog: DayLog): number | null {
    const { startMarker, endMarker } = toWalkingOrder(dayLog)
    if (endMarker !== null || startMarker === null) return endMarker
    return Math.max(0, sumMiles([startMarker, dayLog.isDescending ? -dayLog.miles : dayLog.miles]))
}

export function toFormValues(dayLog: DayLogValues, unit: DistanceUnit, isNew: boolean): DayLogFormValues {
    const { startMarker, endMarker } = toWalkingOrder(dayLog)
    const followsMarkers = isNew || calculateMarkerDistance({ startMarker, endMarker }) === dayLog.miles
    return {
        date: dayLog.date,
        unit,
        startMarker: formatDistanceInput(startMarker, unit),
        endMarker: formatDistanceInput(endMarker, unit),
        isDescending: dayLog.isDescending,
        distance: followsMarkers ? null : formatDistanceInput(dayLog.miles, unit),
        campName: dayLog.campName ?? '',
        notes: dayLog.notes,
        removedPhotoIds: [],
        resolvedConflictCopyIds: [],
    }
}

export type FormDistances = {
    startMarker: number | null
    endMarker: number | null
    /** The distance between the markers, if both are given and run in the log's direction. */
    markerMiles: number | null
    hasReversedMarkers: boolean
    miles: number | null
}

export function readDistances(values: DayLogFormValues, original: DayLogValues): FormDistances {
    const originalMarkers = toWalkingOrder(original)
    const startMarker = parseDistanceInput(values.startMarker, values.unit, originalMarkers.startMarker)
    const endMarker = parseDistanceInput(values.endMarker, values.unit, originalMarkers.endMarker)
    const span = calculateMarkerDistance({ startMarker, endMarker })
    const hasReversedMarkers = Boolean(span) && (endMarker ?? 0) < (startMarker ?? 0) !== values.isDescending
    const markerMiles = hasReversedMarkers ? null : span
    const miles = values.distance?.trim()
        ? parseDistanceInput(values.distance, values.unit, original.miles)
        : markerMiles
    return { startMarker, endMarker, markerMiles, hasReversedMarkers, miles }
}

/** Returns the schema that turns form values into a record, with the record's issues moved to the form's fields. */
export function createDayLogFormSchema(original: DayLogValues): z.ZodType<DayLogValues, DayLogFormValues> {
    return z.custom<DayLogFormValues>().transform((values, context) => {
        const distances = readDistances(values, original)
        const addIssue = (field: string, message: string) =>
            context.addIssue({ code: 'custom', path: [field], message })

        for (const field of ['startMarker', 'endMarker'] as const) {
            if (values[field].trim() && distances[field] === null) addIssue(field, 'numberInvalid')
        }
        if (distances.miles === null && !distances.hasReversedMarkers) {
            addIssue('distance', values.distance?.trim() ? 'numberInvalid' : 'required')
        }

        const result = dayLogSchema.safeParse({
            ...toStoredOrder(distances, values.isDescending),
            hikeId: original.hikeId,
            date: values.date,
            miles: distances.miles ?? 0,
            notes: values.notes.trim(),
            campName: values.campName.trim() || null,
            isEstimated: original.isEstimated && distances.miles === original.miles,
        })
        for (const issue of result.error?.issues ?? []) addIssue(getFormField(issue, values), issue.message)
        return result.data ?? z.NEVER
    })
}

function getFormField({ path, message }: z.core.$ZodIssue, { isDescending }: DayLogFormValues): string {
    const field = String(path[0])
    if (field === 'miles') return 'distance'
    if (message === 'endMileBeforeStartMile') return 'endMarker'
    if (field === 'startMile' || field === 'endMile') {
        return (field === 'startMile') !== isDescending ? 'startMarker' : 'endMarker'
    }
    return field
}

export function mergeNotes(notes: string, otherNotes: string): string {
    return [notes.trim(), otherNotes.trim()].filter(Boolean).join('\n\n')
}
