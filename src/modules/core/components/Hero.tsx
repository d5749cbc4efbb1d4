import { StyleSheet, View, type ViewProps } from 'react-native'
import { radii, spacing } from '@/constants/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Ridges } from './Ridges'

/** The pine green card of a screen. Its text uses the `onHero` and `onHeroSecondary` colors. */
export function Hero({ ridgeHeight, style, children, ...props }: ViewProps & { ridgeHeight?: number }) {
    const { colors } = useTheme()
    return (
        <View style={[styles.hero, { backgroundColor: colors.hero }, style]} {...props}>
            <Ridges height={ridgeHeight} />
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    hero: { borderRadius: radii.lg, padding: spacing.xl, gap: spacing.md, overflow: 'hidden' },
})
