import type { ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sizes, spacing } from '@/constants/layout'

/**
 * Returns the `contentContainerStyle` of a screen's list or scroll view.
 * Pass `hasBottomBar` when a tab bar or an ActionBar already covers the bottom safe area.
 */
export function useContentStyle({ hasBottomBar = false } = {}): ViewStyle {
    const insets = useSafeAreaInsets()
    return {
        flexGrow: 1,
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        alignSelf: 'center',
        paddingHorizontal: sizes.gutter,
        paddingTop: spacing.xs,
        paddingBottom: spacing.xxl + (hasBottomBar ? 0 : insets.bottom),
    }
}
