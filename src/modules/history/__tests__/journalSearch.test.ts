import { describe, expect, it } from 'vitest'
import { createExcerpt, indexEntries, searchEntries, splitTerms } from '../journalSearch'

const ENTRY = { id: 'log', hikeId: 'hike', hikeName: 'GR20', date: '2026-05-20', miles: 9 }
const ENTRIES = indexEntries([{ ...ENTRY, campName: 'Refuge d’Asco', notes: 'Première ÉTAPE, 100% wet' }])

const formatExcerpt = (text: string, query: string) =>
    createExcerpt(text, splitTerms(query))
        .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
        .join('')

describe('searchEntries', () => {
    it.each(['premiere', 'étape', 'E\u0301tape', 'ASCO', "d'asco", 'wet  refuge', '100%'])('finds "%s"', (query) => {
        expect(searchEntries(ENTRIES, splitTerms(query), null)).toHaveLength(1)
    })

    it.each(['wet bear', 'w_t', '.*'])('does not find "%s"', (query) => {
        expect(searchEntries(ENTRIES, splitTerms(query), null)).toEqual([])
    })

    it('leaves out other hikes when given one', () => {
        expect(searchEntries(ENTRIES, ['wet'], 'other hike')).toEqual([])
    })
})

describe('createExcerpt', () => {
    it('marks each match in its original spelling', () => {
        expect(formatExcerpt('🐻 Café, then\ncafe', 'cafe')).toBe('🐻 [Café], then [cafe]')
    })

    it('starts at a word shortly before a distant match', () => {
        expect(formatExcerpt(`${'uphill '.repeat(30)}bear`, 'bear')).toBe('…uphill uphill uphill uphill [bear]')
    })
})
