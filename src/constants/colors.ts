const light = {
    background: '#F4F2EC',
    surface: '#FFFFFF',
    surfaceRaised: '#FFFFFF',
    fill: '#E6E4DE',
    separator: '#E4E4DF',
    outline: '#858C85',
    pressed: 'rgba(27, 33, 29, 0.07)',
    scrim: 'rgba(17, 20, 18, 0.5)',
    text: '#1B211D',
    textSecondary: '#5F675F',
    accent: '#256847',
    accentSoft: '#E7EFEA',
    accentMuted: '#ABC5B7',
    onAccent: '#FFFFFF',
    hero: '#1F4D38',
    heroRidge: 'rgba(160, 214, 184, 0.075)',
    heroTrack: 'rgba(255, 255, 255, 0.2)',
    heroAction: '#F4F2EC',
    onHero: '#FFFFFF',
    onHeroSecondary: '#DCEBE1',
    pending: '#8A4B08',
    pendingSoft: '#FBE9CF',
    danger: '#B3261E',
    dangerSoft: '#FBE9E6',
    onDanger: '#FFFFFF',
}

export type ColorName = keyof typeof light
export type Palette = Record<ColorName, string>
export type ColorScheme = 'light' | 'dark'

const dark: Palette = {
    background: '#111412',
    surface: '#1D221F',
    surfaceRaised: '#353D38',
    fill: '#272D29',
    separator: '#2E3430',
    outline: '#6E766F',
    pressed: 'rgba(230, 233, 228, 0.08)',
    scrim: 'rgba(0, 0, 0, 0.66)',
    text: '#E6E9E4',
    textSecondary: '#A0A89F',
    accent: '#7CC79B',
    accentSoft: '#27352D',
    accentMuted: '#41624F',
    onAccent: '#0B2416',
    hero: '#1A3B2C',
    heroRidge: 'rgba(160, 214, 184, 0.075)',
    heroTrack: 'rgba(255, 255, 255, 0.2)',
    heroAction: '#F4F2EC',
    onHero: '#FFFFFF',
    onHeroSecondary: '#DCEBE1',
    pending: '#F0C07A',
    pendingSoft: '#3A2C14',
    danger: '#F2A49B',
    dangerSoft: '#3D211E',
    onDanger: '#3B0A06',
}

export const palettes: Record<ColorScheme, Palette> = { light, dark }

/** Avatar backgrounds for both color schemes; the initials use `onHero`. The web pages' CSS repeats them in order. */
export const avatarColors = [
    '#9A4D22',
    '#8F3B4C',
    '#7A6420',
    '#565F6B',
    '#256A73',
    '#3C5E8C',
    '#2F6B4E',
    '#6D4A87',
    '#9C3587',
] as const
