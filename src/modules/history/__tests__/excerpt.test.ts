import { describe, expect, it } from 'vitest'
import { splitTerms } from '@/domain/searchTerms'
import { createExcerpt } from '../excerpt'

const formatExcerpt = (text: string, query: string) =>
    createExcerpt(text, splitTerms(query))
        .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
        .join('')

describe('createExcerpt', () => {
    it('marks each match in its original spelling', () => {
        expect(formatExcerpt('🐻 Café, then\ncafe', 'cafe')).toBe('🐻 [Café], then [cafe]')
    })

    it('starts at a word shortly before a distant match', () => {
        expect(formatExcerpt(`${'uphill '.repeat(30)}bear`, 'bear')).toBe('…uphill uphill uphill uphill [bear]')
    })
})
