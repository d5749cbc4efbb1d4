export type SelectOption<Value> = {
    value: Value
    label: string
    description?: string
    /** Further search terms, such as an abbreviation. */
    keywords?: string
}

function normalizeText(text: string): string {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .trim()
        .toLowerCase()
}

/** Matches `query` ignoring case and accents, and appends a created option unless a label equals `query`. */
export function filterOptions<Value>(
    options: readonly SelectOption<Value>[],
    query: string,
    createOption?: (query: string) => SelectOption<Value>
): SelectOption<Value>[] {
    const term = normalizeText(query)
    const matches = options.filter(({ label, keywords = '' }) => normalizeText(`${label} ${keywords}`).includes(term))
    const hasExactMatch = matches.some(({ label }) => normalizeText(label) === term)
    return createOption && term !== '' && !hasExactMatch ? [...matches, createOption(query.trim())] : matches
}
