import { expect, it } from 'vitest'
import { buildHikeValues } from '@/test/builders'
import { findAchievement } from '../achievement'

it('finds no achievement in a completed section', () => {
    expect(findAchievement({ newMilestones: [{ kind: 'section_completed' }] })).toBeNull()
})

it('selects the highest of several crossed thresholds', () => {
    const achievement = findAchievement({ newMilestones: [{ kind: 'miles_500' }, { kind: 'miles_100' }] })

    expect(achievement).toMatchObject({ type: 'mileage', threshold: { miles: 500 } })
})

it('merges a crossed threshold into the completion of a hike', () => {
    const completedHike = { ...buildHikeValues(), id: 'hike-id', totalMiles: 211 }

    const achievement = findAchievement({ newMilestones: [{ kind: 'miles_100' }], completedHike })

    expect(achievement).toMatchObject({ type: 'hike', threshold: { miles: 100 } })
})
