import { StyleSheet, View, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sizes, spacing } from '@/constants/layout'
import { useTheme } from '../theme/ThemeProvider'

/** Holds a screen's primary action above the bottom safe area. */
export function ActionBar({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>) {
    const { colors } = useTheme()
    const insets = useSafeAreaInsets()
    return (
        <View onLayout={onLayout} style={{ backgroundColor: colors.background, paddingBottom: insets.bottom }}>
            <View style={styles.content}>{children}</View>
        </View>
    )
}

const styles = StyleSheet.create({
    content: {
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        alignSelf: 'center',
        gap: spacing.sm,
        paddingHorizontal: sizes.gutter,
        paddingVertical: spacing.md,
    },
})
