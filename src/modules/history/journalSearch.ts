import type { JournalEntry } from '@/db/queries/history'
import { foldText } from '@/domain/foldText'

const EXCERPT_LEAD_LENGTH = 30
const EXCERPT_LENGTH = 160

export type IndexedEntry = JournalEntry & { foldedText: string }

/** Phone keyboards type curly apostrophes, and spreadsheets straight ones. */
function foldForSearch(text: string): string {
    return foldText(text).replaceAll('’', "'")
}

/** Folds each entry once, because SQLite's LIKE ignores neither accents nor the case of non-ASCII letters. */
export function indexEntries(entries: readonly JournalEntry[]): IndexedEntry[] {
    return entries.map((entry) => ({ ...entry, foldedText: foldForSearch(`${entry.campName ?? ''}\n${entry.notes}`) }))
}

export function splitTerms(query: string): string[] {
    return foldForSearch(query).split(/\s+/).filter(Boolean)
}

/** Returns the entries that contain all `terms`, in one hike or, for a null `hikeId`, in all. */
export function searchEntries(
    entries: readonly IndexedEntry[],
    terms: readonly string[],
    hikeId: string | null
): IndexedEntry[] {
    return entries.filter(
        (entry) =>
            (hikeId === null || entry.hikeId === hikeId) && terms.every((term) => entry.foldedText.includes(term))
    )
}

export type TextSegment = { offset: number; text: string; isMatch: boolean }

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
