/**
 * Matches text that a spreadsheet would run as a formula, which export prefixes with an apostrophe.
 * Text that already has such a prefix matches too, so that `unescapeFormula` restores it exactly.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/

export function unescapeFormula(text: string): string {
    return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text
}
