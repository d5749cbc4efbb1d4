import { foldText } from '@/domain/foldText'

export type SelectOption<Value> = {
    value: Value
    label: string
    description?: string
    /** Further search terms, such as an abbreviation. */
    keywords?: string
}

/** Matches `query` ignoring case and accents, and appends a created option unless a label equals `query`. */
export function filterOptions<Value>(
    options: readonly SelectOption<Value>[],
    query: string,
    createOption?: (query: string) => SelectOption<Value>
): SelectOption<Value>[] {
    const term = foldText(query.trim())
    const matches = options.filter(({ label, keywords = '' }) => foldText(`${label} ${keywords}`).includes(term))
    const hasExactMatch = matches.some(({ label }) => foldText(label) === term)
    return createOption && term !== '' && !hasExactMatch ? [...matches, createOption(query.trim())] : matches
}
