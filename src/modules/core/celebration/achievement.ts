import { MILEAGE_THRESHOLDS } from '@/domain/milestones'
import type { Milestone } from '@/domain/records'
import type { ResumeHike } from '@/domain/timeline'

export interface WriteOutcome {
    newMilestones: readonly Pick<Milestone, 'kind'>[]
    completedHike?: ResumeHike | null
    didPauseLocationSharing?: boolean
}

type MileageThreshold = (typeof MILEAGE_THRESHOLDS)[number]

export type Achievement =
    | { type: 'mileage'; threshold: MileageThreshold }
    | { type: 'hike'; hike: ResumeHike; threshold?: MileageThreshold; didPauseLocationSharing: boolean }

/** One write yields at most one achievement: a completed hike, or else the highest threshold that it crossed. */
export function findAchievement(outcome: WriteOutcome): Achievement | null {
    const { newMilestones, completedHike, didPauseLocationSharing = false } = outcome
    const threshold = MILEAGE_THRESHOLDS.filter(({ kind }) => newMilestones.some((other) => other.kind === kind)).at(-1)
    if (completedHike) return { type: 'hike', hike: completedHike, threshold, didPauseLocationSharing }
    return threshold ? { type: 'mileage', threshold } : null
}
