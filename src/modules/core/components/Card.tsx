import { StyleSheet, View, type ViewProps } from 'react-native'
import { radii, spacing } from '@/constants/layout'
import { useTheme } from '../theme/ThemeProvider'

export function Card({ style, ...props }: ViewProps) {
    const { colors } = useTheme()
    return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />
}

const styles = StyleSheet.create({
    card: { borderRadius: radii.md, padding: spacing.lg, gap: spacing.md },
})
