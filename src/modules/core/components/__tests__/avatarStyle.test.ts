import { describe, expect, it } from 'vitest'
import { avatarColors } from '@/constants/colors'
import cases from '../../../../../fixtures/avatars.json'
import { assignDistinctColors, getAvatarColor, getInitials } from '../avatarStyle'

it.each(cases)('abbreviates $trailName as $initials', ({ trailName, initials }) => {
    expect(getInitials(trailName)).toBe(initials)
})

it('keeps a combining accent with its initial', () => {
    expect(getInitials('e\u0301lan')).toBe('ÉL')
})

it.each(cases)('colors $trailName $color', ({ trailName, color }) => {
    expect(getAvatarColor(trailName)).toBe(color)
})

describe('assignDistinctColors', () => {
    it('keeps the own color of names that do not collide', () => {
        const names = ['Moss', 'Sparrow']
        expect([...assignDistinctColors(names).values()]).toEqual(names.map(getAvatarColor))
    })

    it('gives an unused color to a name that collides', () => {
        const names = ['Moss', '🐻 Bait', 'Sparrow']
        expect(getAvatarColor('🐻 Bait')).toBe(getAvatarColor('Moss'))
        expect(new Set(assignDistinctColors(names).values()).size).toBe(names.length)
    })

    it('colors more names than there are colors', () => {
        const names = Array.from({ length: 30 }, (_, index) => `Hiker ${index}`)
        expect(new Set(assignDistinctColors(names).values())).toEqual(new Set(avatarColors))
    })
})
