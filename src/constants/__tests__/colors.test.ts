import { describe, expect, it } from 'vitest'
import { avatarColors, type ColorName, palettes } from '../colors'

function parseHexColor(hex: string) {
    return [1, 3, 5].map((offset) => Number.parseInt(hex.slice(offset, offset + 2), 16))
}

function calculateLuminance(channels: number[]) {
    const [red = 0, green = 0, blue = 0] = channels
        .map((channel) => channel / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function calculateContrast(foreground: number[], background: number[]) {
    const luminances = [calculateLuminance(foreground), calculateLuminance(background)]
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

function blendColor(background: number[], rgba: string) {
    const overlay = (rgba.match(/[\d.]+/g) ?? []).map(Number)
    const alpha = overlay[3] ?? 1
    return background.map((channel, index) => channel * (1 - alpha) + (overlay[index] ?? 0) * alpha)
}

const textPairs: [ColorName, ColorName][] = [
    ['text', 'background'],
    ['text', 'surface'],
    ['text', 'surfaceRaised'],
    ['text', 'accentSoft'],
    ['textSecondary', 'background'],
    ['textSecondary', 'surface'],
    ['textSecondary', 'fill'],
    ['accent', 'background'],
    ['accent', 'surface'],
    ['accent', 'accentSoft'],
    ['onAccent', 'accent'],
    ['onHero', 'hero'],
    ['hero', 'heroAction'],
    ['pending', 'pendingSoft'],
    ['pending', 'surface'],
    ['danger', 'background'],
    ['danger', 'surface'],
    ['danger', 'dangerSoft'],
    ['onDanger', 'danger'],
]

describe.each(Object.entries(palettes))('%s palette', (_scheme, palette) => {
    it.each(textPairs)('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
        const contrast = calculateContrast(parseHexColor(palette[foreground]), parseHexColor(palette[background]))

        expect(contrast).toBeGreaterThanOrEqual(4.5)
    })

    it('has a contrast of at least 3 for control outlines', () => {
        const contrast = calculateContrast(parseHexColor(palette.outline), parseHexColor(palette.surface))

        expect(contrast).toBeGreaterThanOrEqual(3)
    })

    it('has a contrast of at least 4.5 for secondary hero text where all three ridges overlap', () => {
        const background = Array(3).fill(palette.heroRidge).reduce(blendColor, parseHexColor(palette.hero))

        expect(calculateContrast(parseHexColor(palette.onHeroSecondary), background)).toBeGreaterThanOrEqual(4.5)
    })

    it.each(avatarColors)('has a contrast of at least 4.5 for initials on %s', (avatarColor) => {
        const contrast = calculateContrast(parseHexColor(palette.onHero), parseHexColor(avatarColor))

        expect(contrast).toBeGreaterThanOrEqual(4.5)
    })
})
