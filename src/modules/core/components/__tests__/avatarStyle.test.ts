import { expect, it } from 'vitest'
import { getInitials } from '../avatarStyle'

it.each([
    ['Moss', 'MO'],
    [' Two  Spoons ', 'TS'],
    ['🐻 Bait', '🐻B'],
    ['e\u0301lan', 'ÉL'],
])('abbreviates "%s" as "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected)
})
