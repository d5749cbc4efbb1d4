import type { TextStyle } from 'react-native'

export const fontFamilies = {
    serif: 'Fraunces_600SemiBold',
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semiBold: 'Inter_600SemiBold',
} as const

export const textStyles = {
    display: { fontFamily: fontFamilies.serif, fontSize: 46, lineHeight: 54, letterSpacing: -0.5 },
    largeTitle: { fontFamily: fontFamilies.serif, fontSize: 32, lineHeight: 40, letterSpacing: -0.3 },
    title: { fontFamily: fontFamilies.serif, fontSize: 24, lineHeight: 30 },
    numeral: { fontFamily: fontFamilies.serif, fontSize: 19, lineHeight: 23 },
    headline: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
    body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
    bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
    bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
    callout: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
    label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
    caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
    overline: {
        fontFamily: fontFamilies.semiBold,
        fontSize: 11,
        lineHeight: 15,
        letterSpacing: 0.8,
        textTransform: 'uppercase',
    },
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof textStyles

/** Variants that are already large scale less, so that they fit a 320 dp screen at 200% text size. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
    display: 1.2,
    largeTitle: 1.3,
    title: 1.5,
    numeral: 1.5,
}
