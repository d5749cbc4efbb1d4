import { expect, it } from 'vitest'
import { filterOptions } from '../selectOptions'

const options = [
    { value: 'camino', label: 'Camino Francés' },
    { value: 'pct', label: 'Pacific Crest Trail', keywords: 'PCT' },
]

function listValues(query: string) {
    return filterOptions(options, query, (text) => ({ value: `new:${text}`, label: text })).map(({ value }) => value)
}

it('returns every option for a blank query', () => {
    expect(listValues('  ')).toEqual(['camino', 'pct'])
})

it('matches keywords and appends the typed text', () => {
    expect(listValues(' pct ')).toEqual(['pct', 'new:pct'])
})

it('appends nothing when a label equals the query except for case and accents', () => {
    expect(listValues('camino frances')).toEqual(['camino'])
})
