import { expect, it } from 'vitest'
import { createFormValues, toDistanceInput } from '../formValues'
import { applyDraft } from '../hikeDraft'

const initial = createFormValues(null, 'mi')

function buildSectionInput(sectionId: string) {
    return { sectionId, name: 'Georgia', distance: toDistanceInput(78.5, 'mi') }
}

it('keeps a status that changed after the draft was written', () => {
    const saved = { ...initial, status: 'completed' as const, endDate: '2027-04-21' }

    const values = applyDraft(saved, { initial, edited: { ...initial, name: 'Renamed' } })

    expect(values).toEqual({ ...saved, name: 'Renamed' })
})

it('does not treat a section that was synced later as removed by the draft', () => {
    const saved = { ...initial, sections: [buildSectionInput('synced')], initialSectionIds: ['synced'] }

    const values = applyDraft(saved, { initial, edited: { ...initial, sections: [buildSectionInput('typed')] } })

    expect(values.initialSectionIds).toEqual([])
})
