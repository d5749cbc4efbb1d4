import { describe, expect, it } from 'vitest'
import { formatDistanceInput, sumMiles } from '../distance'
import { listTrailSections, TRAIL_CATALOG } from '../trailCatalog'

const getTrail = (name: string) => TRAIL_CATALOG.filter((trail) => trail.name === name)[0]

describe('trail catalog', () => {
    it.each(TRAIL_CATALOG.filter((trail) => trail.sections.length > 0))(
        'sums the sections of $name to its length',
        (trail) => {
            expect(sumMiles(trail.sections.map((section) => section.miles))).toBe(trail.miles)
        }
    )

    it('reads a metric trail back in its published kilometers', () => {
        expect(formatDistanceInput(getTrail('Te Araroa').miles, 'km')).toBe('3073')
    })

    it.each([
        ['NOBO', 'Georgia'],
        ['SOBO', 'Maine'],
    ])('starts a %s hike of the Appalachian Trail in %s', (direction, expectedName) => {
        expect(listTrailSections(getTrail('Appalachian Trail'), direction)[0].name).toBe(expectedName)
    })
})
