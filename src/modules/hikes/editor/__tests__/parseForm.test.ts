import { describe, expect, it } from 'vitest'
import type { EditableHike } from '@/db/queries/hikes'
import { buildHikeValues } from '@/test/builders'
import { createFormValues, type HikeFormValues } from '../formValues'
import { createHikeFormSchema } from '../parseForm'

function typeDistance(text: string) {
    return { text, sourceMiles: null }
}

function parseForm(changes: Partial<HikeFormValues>, stored: EditableHike | null = null) {
    const form = { ...createFormValues(stored, changes.unit ?? 'mi'), name: 'Long Trail', ...changes }
    const { data, error } = createHikeFormSchema(stored, '2027-04-21').safeParse(form)
    return { data, errorPaths: error?.issues.map(({ path }) => path.join('.')) }
}

const pastDates = { status: 'completed', startDate: '2024-09-01', endDate: '2024-09-10' } as const

const storedPastHike: EditableHike = {
    hike: {
        ...buildHikeValues({ ...pastDates, plannedMiles: 2197.9 }),
        id: 'hike-id',
        updatedAt: '2025-01-01T00:00:00.000Z',
        deletedAt: null,
        totalMiles: 272,
        loggedDayCount: 10,
        firstLogDate: pastDates.startDate,
        lastLogDate: pastDates.endDate,
    },
    sections: [],
    replaceableDayLogIds: ['log-id'],
}

describe('hike fields', () => {
    it.each([
        ['2,197.9', 2197.9],
        ['14,2', 14.2],
        [' ', null],
    ])('reads the planned distance "%s" as %s', (text, expected) => {
        expect(parseForm({ plannedDistance: typeDistance(text) }).data?.values.plannedMiles).toBe(expected)
    })

    it('converts typed kilometers to miles', () => {
        expect(parseForm({ unit: 'km', plannedDistance: typeDistance('180') }).data?.values.plannedMiles).toBe(111.85)
    })

    it('keeps the stored miles when the kilometers are not edited', () => {
        expect(parseForm({ unit: 'km' }, storedPastHike).data?.values.plannedMiles).toBe(2197.9)
    })

    it.each<[string, Partial<HikeFormValues>, string]>([
        ['a blank name', { name: ' ' }, 'name'],
        ['a name of 101 characters', { name: 'a'.repeat(101) }, 'name'],
        ['a distance that is not a number', { plannedDistance: typeDistance('far') }, 'plannedDistance.text'],
        ['an end before the start', { startDate: '2027-04-02', endDate: '2027-04-01' }, 'endDate'],
        ['a completed hike that ends in the future', { status: 'completed', endDate: '2027-04-22' }, 'endDate'],
    ])('rejects %s', (_description, changes, expectedPath) => {
        expect(parseForm(changes).errorPaths).toEqual([expectedPath])
    })
})

describe('sections', () => {
    const blankSection = { sectionId: 'section-id', name: '', distance: typeDistance('') }

    it('drops a blank row', () => {
        expect(parseForm({ sections: [blankSection] }).data?.sections).toEqual([])
    })

    it('reports a missing name at the index of its row', () => {
        const sections = [blankSection, { ...blankSection, distance: typeDistance('5') }]

        expect(parseForm({ sections }).errorPaths).toEqual(['sections.1.name'])
    })

    it('removes a section that the form opened with and no longer has', () => {
        expect(parseForm({ initialSectionIds: ['section-id'] }).data?.removedSectionIds).toEqual(['section-id'])
    })
})

describe('past hike', () => {
    it('spreads the total over estimated days', () => {
        const dayLogs = parseForm({ ...pastDates, hikedDistance: typeDistance('272') }).data?.dayLogs

        expect(dayLogs).toMatchObject(Array(10).fill({ miles: 27.2, isEstimated: true }))
    })

    it('requires both dates with a total', () => {
        const { errorPaths } = parseForm({ status: 'completed', hikedDistance: typeDistance('272') })

        expect(errorPaths).toEqual(['startDate', 'endDate'])
    })

    it('rejects a total above 60 miles a day', () => {
        expect(parseForm({ ...pastDates, hikedDistance: typeDistance('601') }).errorPaths).toEqual([
            'hikedDistance.text',
        ])
    })

    it('keeps the estimated days when the total and dates are unchanged', () => {
        expect(parseForm({}, storedPastHike).data).not.toHaveProperty('removedDayLogIds')
    })

    it('replaces the estimated days when a date changes', () => {
        const { data } = parseForm({ endDate: '2024-09-20' }, storedPastHike)

        expect([data?.removedDayLogIds, data?.dayLogs?.length]).toEqual([['log-id'], 20])
    })

    it('ignores a total when the hike has logs that the user wrote', () => {
        const stored = { ...storedPastHike, replaceableDayLogIds: null }

        expect(parseForm({ hikedDistance: typeDistance('100') }, stored).data).not.toHaveProperty('dayLogs')
    })
})
