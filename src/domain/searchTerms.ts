import { foldText } from './foldText'

/** Also folds apostrophes: phone keyboards type curly ones, and spreadsheets straight ones. */
export function foldForSearch(text: string): string {
    return foldText(text).replaceAll('’', "'")
}

export function splitTerms(query: string): string[] {
    return foldForSearch(query).split(/\s+/).filter(Boolean)
}
