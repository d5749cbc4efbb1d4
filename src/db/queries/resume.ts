import { sumMiles } from '@/domain/distance'
import type { HikeStatus } from '@/domain/records'
import { buildTimeline, countHikesByStatus, type TimelineEvent, type TimelineMilestone } from '@/domain/timeline'
import type { Reader } from '../database'
import { type HikeSummary, listHikeSummaries } from './hikes'

export interface Resume {
    lifetimeMiles: number
    hikeCounts: Record<HikeStatus, number>
    hikes: HikeSummary[]
    timeline: TimelineEvent[]
}

export async function getResume(reader: Reader): Promise<Resume> {
    const hikes = await listHikeSummaries(reader)
    const milestones = await reader.getAll<TimelineMilestone>(
        `SELECT kind, milestones.hikeId, achievedAt, sections.name AS sectionName
         FROM milestones LEFT JOIN sections ON sections.id = sectionId AND completed AND sections.deletedAt IS NULL
         WHERE milestones.deletedAt IS NULL ORDER BY sections.sortIndex DESC`
    )

    return {
        lifetimeMiles: sumMiles(hikes.map(({ totalMiles }) => totalMiles)),
        hikeCounts: countHikesByStatus(hikes),
        hikes,
        timeline: buildTimeline(hikes, milestones),
    }
}
