import type { EditableHike } from '@/db/queries/hikes'
import type { CalendarDate } from '@/domain/calendarDate'
import { type DistanceUnit, formatDistanceInput, parseDistanceInput } from '@/domain/distance'
import type { HikeDirection, HikeStatus } from '@/domain/records'

/** `sourceMiles` is the value that `text` was filled from, which a conversion to kilometers and back would alter. */
export type DistanceInput = { text: string; sourceMiles: number | null }

export type SectionInput = { sectionId: string; name: string; distance: DistanceInput }

export type HikeFormValues = {
    /** The unit of every distance text, so that a draft stays valid after the setting changes. */
    unit: DistanceUnit
    name: string
    trailName: string
    direction: HikeDirection
    status: HikeStatus
    startDate: CalendarDate | null
    endDate: CalendarDate | null
    plannedDistance: DistanceInput
    /** The total of a past hike, which becomes estimated days. */
    hikedDistance: DistanceInput
    sections: SectionInput[]
    /** The sections that the form opened with. One that a sync adds later is not among them, and so is kept. */
    initialSectionIds: string[]
}

export function toDistanceInput(miles: number | null, unit: DistanceUnit): DistanceInput {
    return { text: formatDistanceInput(miles, unit), sourceMiles: miles }
}

/** Returns null for a blank input and NaN for text that is not a number. */
export function toMiles({ text, sourceMiles }: DistanceInput, unit: DistanceUnit): number | null {
    if (text.trim() === '') return null
    return parseDistanceInput(text, unit, sourceMiles) ?? Number.NaN
}

export function createFormValues(stored: EditableHike | null, unit: DistanceUnit): HikeFormValues {
    const hike = stored?.hike
    const sections = stored?.sections ?? []
    const estimatedMiles = hike && stored.replaceableDayLogIds?.length ? hike.totalMiles : null
    return {
        unit,
        name: hike?.name ?? '',
        trailName: hike?.trailName ?? '',
        direction: hike?.direction ?? 'NOBO',
        status: hike?.status ?? 'planned',
        startDate: hike?.startDate ?? null,
        endDate: hike?.endDate ?? null,
        plannedDistance: toDistanceInput(hike?.plannedMiles ?? null, unit),
        hikedDistance: toDistanceInput(estimatedMiles, unit),
        sections: sections.map(({ id, name, miles }) => ({
            sectionId: id,
            name,
            distance: toDistanceInput(miles, unit),
        })),
        initialSectionIds: sections.map(({ id }) => id),
    }
}

/** A total replaces the hike's logs, so it is offered only while none of them holds anything the user wrote. */
export function canEnterTotal(status: HikeStatus, stored: EditableHike | null): boolean {
    return status === 'completed' && (stored === null || stored.replaceableDayLogIds !== null)
}
