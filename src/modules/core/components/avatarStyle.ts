import { avatarColors } from '@/constants/colors'

/** The first letters of the first two words, or the first two letters of a single word. */
export function getInitials(name: string): string {
    const words = name.normalize('NFC').trim().split(/\s+/)
    const characters = words.length > 1 ? words.map(([first]) => first) : [...words.join('')]
    return characters.slice(0, 2).join('').toUpperCase()
}

export function getAvatarColor(name: string): string {
    const codePointSum = [...name].reduce((sum, character) => sum + (character.codePointAt(0) ?? 0), 0)
    return avatarColors[codePointSum % avatarColors.length] ?? avatarColors[0]
}
