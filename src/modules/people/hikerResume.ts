import type { HikerProgress } from '@/data/api/socialTypes'
import type { HikeStatus } from '@/domain/records'
import { buildTimeline, countHikesByStatus, type ResumeHike, type TimelineEvent } from '@/domain/timeline'

interface HikerResume {
    lifetimeMiles: number
    hikeCounts: Record<HikeStatus, number>
    hikes: ResumeHike[]
    timeline: TimelineEvent[]
}

/** Converts the server's resume of another hiker to what the resume components take. */
export function toHikerResume({ resume }: HikerProgress): HikerResume {
    const hikes = resume.hikes.map((hike) => ({ ...hike, totalMiles: hike.loggedMiles }))
    const hikeCounts = countHikesByStatus(hikes)
    return { lifetimeMiles: resume.lifetimeMiles, hikeCounts, hikes, timeline: buildTimeline(hikes, resume.milestones) }
}
