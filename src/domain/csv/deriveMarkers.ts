import { MAX_DAILY_MILES } from '../distance'
import type { RowValues } from './types'

/** Sorts `rows` oldest first. A row without a date takes the sort key of the preceding row. */
export function sortRowsByDate(rows: readonly RowValues[]): RowValues[] {
    const dates = rows.flatMap((row) => row.date ?? [])
    const isNewestFirst = (dates[0] ?? '') > (dates.at(-1) ?? '')
    let sortKey = ''
    return (isNewestFirst ? [...rows].reverse() : rows)
        .map((row) => {
            sortKey = row.date ?? sortKey
            return { row, sortKey }
        })
        .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
        .map(({ row }) => row)
}

/**
 * For a file with one marker per day, starts each of the sorted `rows` at the marker before it.
 * `zeroStartRowNumber` names the first row if it was assumed to start at marker 0.
 */
export function deriveStartMarkers(rows: readonly RowValues[]): {
    rows: RowValues[]
    zeroStartRowNumber: number | null
} {
    const markedRows = rows.filter((row) => row.endMarker !== null && !isSummary(row))
    const previousMarkers = new Map(markedRows.map((row, index) => [row, markedRows[index - 1]?.endMarker ?? null]))
    const derivedRows = rows.map((row) => ({ ...row, startMarker: previousMarkers.get(row) ?? null }))

    const [first, second] = markedRows
    const derivedFirst = first && derivedRows[rows.indexOf(first)]
    if (!derivedFirst || derivedFirst.exclusion) return { rows: derivedRows, zeroStartRowNumber: null }

    const { rowNumber, date, distance, notes, isDayZero } = derivedFirst
    const marker = derivedFirst.endMarker ?? 0
    if (!distance && (isDayZero || marker === 0 || date === second?.date)) {
        derivedFirst.startMarker = marker
        // A starting point with notes is kept as a day of 0 miles.
        if (!notes) derivedFirst.exclusion = { rowNumber, reason: 'startingPoint' }
    } else if (distance === null && marker <= MAX_DAILY_MILES && (second?.endMarker ?? marker) >= marker) {
        derivedFirst.startMarker = 0
        return { rows: derivedRows, zeroStartRowNumber: rowNumber }
    }
    return { rows: derivedRows, zeroStartRowNumber: null }
}

function isSummary({ exclusion }: RowValues): boolean {
    return exclusion !== null && 'reason' in exclusion && exclusion.reason === 'summary'
}

/** Returns whether each of the sorted `rows` counts down. A row that does not move continues the adjacent direction. */
export function deriveDirections(rows: readonly RowValues[]): boolean[] {
    const movements = rows.map(({ startMarker, endMarker, exclusion }) =>
        exclusion || startMarker === null || endMarker === null || startMarker === endMarker
            ? null
            : endMarker < startMarker
    )
    let isDescending = movements.find((movement) => movement !== null) ?? false
    return rows.map((row, index) => {
        isDescending = movements[index] ?? row.isDescending ?? isDescending
        return isDescending
    })
}
