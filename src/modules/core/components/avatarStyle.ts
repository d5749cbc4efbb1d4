import { avatarColors } from '@/constants/colors'

/** The first letters of the first two words, or the first two letters of a single word. Symbols are skipped. */
export function getInitials(name: string): string {
    const normalizedName = name.normalize('NFC').trim()
    const words = normalizedName
        .replace(/[^\p{L}\p{N}\s]/gu, '')
        .split(/\s+/)
        .filter(Boolean)
    if (words.length === 0) return [...normalizedName][0] ?? ''
    const characters = words.length > 1 ? words.map(([first]) => first) : [...words.join('')]
    return characters.slice(0, 2).join('').toUpperCase()
}

/** The server derives the same color for its web pages; `fixtures/avatars.json` tests both. */
export function getAvatarColor(name: string): string {
    const checksum = [...name].reduce((sum, character, index) => sum + (character.codePointAt(0) ?? 0) * (index + 1), 0)
    return avatarColors[checksum % avatarColors.length] ?? avatarColors[0]
}

/** Returns each name's own color, except that a repeated color is replaced with an unused one while any remain. */
export function assignDistinctColors(names: readonly string[]): Map<string, string> {
    const ownColors = names.map(getAvatarColor)
    const unusedColors = avatarColors.filter((color) => !ownColors.includes(color))
    return new Map(
        names.map((name, index) => {
            const ownColor = getAvatarColor(name)
            const isRepeated = ownColors.indexOf(ownColor) < index
            return [name, (isRepeated && unusedColors.shift()) || ownColor]
        })
    )
}
