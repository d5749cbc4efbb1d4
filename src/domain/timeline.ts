import type { CalendarDate } from './calendarDate'
import { getMilestoneDate } from './milestones'
import type { Hike, HikeStatus, Milestone, MilestoneKind } from './records'
import { getDayNumber, getFirstDate } from './statistics'

/** What a resume shows of a hike, whether it is read from the phone or from another hiker's profile. */
export type ResumeHike = Pick<
    Hike,
    'id' | 'name' | 'trailName' | 'status' | 'plannedMiles' | 'startDate' | 'endDate'
> & {
    totalMiles: number
    firstLogDate?: CalendarDate | null
    lastLogDate?: CalendarDate | null
}

/** `sectionName` is null unless the milestone's section is still completed. */
export type TimelineMilestone = Pick<Milestone, 'kind' | 'hikeId' | 'achievedAt'> & { sectionName: string | null }

export interface TimelineEvent {
    key: string
    kind: MilestoneKind | 'hike_started'
    date: CalendarDate
    hike: ResumeHike | null
    sectionName: string | null
}

/** The order of events on one date, latest first. */
const KIND_ORDER: readonly TimelineEvent['kind'][] = [
    'hike_completed',
    'section_completed',
    'miles_2000',
    'miles_1000',
    'miles_500',
    'miles_100',
    'hike_started',
]

/** Returns the number of calendar days from a completed hike's first day to its last, or null without dates. */
export function countHikeDays(hike: ResumeHike): number | null {
    const firstDate = getFirstDate(hike.startDate, hike.firstLogDate)
    const lastDate = hike.lastLogDate ?? hike.endDate
    return firstDate && lastDate && lastDate >= firstDate ? getDayNumber(firstDate, lastDate) : null
}

export function countHikesByStatus(hikes: readonly ResumeHike[]): Record<HikeStatus, number> {
    const hikeCounts = { planned: 0, active: 0, completed: 0 }
    for (const { status } of hikes) hikeCounts[status] += 1
    return hikeCounts
}

function listStartEvents(hike: ResumeHike): TimelineEvent[] {
    const date = hike.status === 'planned' ? null : getFirstDate(hike.startDate, hike.firstLogDate)
    return date ? [{ key: hike.id, kind: 'hike_started', date, hike, sectionName: null }] : []
}

/** A mileage milestone is permanent. A completion is hidden while its hike or section is reopened or deleted. */
function isCurrent({ kind, hike, sectionName }: TimelineEvent): boolean {
    if (kind === 'hike_completed') return hike?.status === 'completed'
    return kind !== 'section_completed' || (hike !== null && sectionName !== null)
}

/** Merges the starts of the non-deleted `hikes` with `milestones`, latest first. */
export function buildTimeline(hikes: readonly ResumeHike[], milestones: readonly TimelineMilestone[]): TimelineEvent[] {
    const milestoneEvents = milestones.map((milestone, index): TimelineEvent => {
        const { kind, hikeId, sectionName } = milestone
        const hike = hikes.find(({ id }) => id === hikeId) ?? null
        // A milestone is recorded once, so it predates the end of a hike that was reopened and completed again.
        const date = (kind === 'hike_completed' && hike?.endDate) || getMilestoneDate(milestone)
        return { key: `${kind}:${index}`, kind, date, hike, sectionName }
    })
    return [...hikes.flatMap(listStartEvents), ...milestoneEvents.filter(isCurrent)].sort((first, second) => {
        if (first.date !== second.date) return first.date < second.date ? 1 : -1
        return KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind)
    })
}
