import { foldForSearch } from '@/domain/searchTerms'

const EXCERPT_LEAD_LENGTH = 30
const EXCERPT_LENGTH = 160

type TextSegment = { offset: number; text: string; isMatch: boolean }

/** Splits `text` into matching and other segments, cut to start shortly before its first match. */
export function createExcerpt(text: string, terms: readonly string[]): TextSegment[] {
    const characters = Array.from(text.normalize('NFC').replace(/\s+/g, ' '))
    const matchedIndexes = findMatchedIndexes(characters, terms)
    const firstMatchIndex = characters.findIndex((_, index) => matchedIndexes.has(index))
    const wordStartIndex = characters.indexOf(' ', firstMatchIndex - EXCERPT_LEAD_LENGTH) + 1
    const startIndex =
        firstMatchIndex <= EXCERPT_LEAD_LENGTH ? 0 : Math.min(wordStartIndex || Infinity, firstMatchIndex)

    const segments: TextSegment[] = startIndex > 0 ? [{ offset: -1, text: '…', isMatch: false }] : []
    characters.slice(startIndex, startIndex + EXCERPT_LENGTH).forEach((character, offset) => {
        const isMatch = matchedIndexes.has(startIndex + offset)
        const lastSegment = segments.at(-1)
        if (lastSegment?.isMatch === isMatch) lastSegment.text += character
        else segments.push({ offset, text: character, isMatch })
    })
    return segments
}

/** Folding can change a character's length, so each folded code unit is mapped back to its source index. */
function findMatchedIndexes(characters: readonly string[], terms: readonly string[]): Set<number> {
    const foldedCharacters = characters.map((character) =>
        character < '\x80' ? character.toLowerCase() : foldForSearch(character)
    )
    const sourceIndexes = foldedCharacters.flatMap((folded, index) => Array<number>(folded.length).fill(index))
    const foldedText = foldedCharacters.join('')
    const matchedIndexes = new Set<number>()
    for (const term of terms) {
        for (let start = foldedText.indexOf(term); start >= 0; start = foldedText.indexOf(term, start + term.length)) {
            for (const index of sourceIndexes.slice(start, start + term.length)) matchedIndexes.add(index)
        }
    }
    return matchedIndexes
}
