import type { NativeStackNavigationOptions } from 'expo-router'
import type { BottomTabNavigationOptions } from 'expo-router/js-tabs'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '@/constants/layout'
import { fontFamilies, textStyles } from '@/constants/typography'
import { useTheme } from '../theme/ThemeProvider'

const TAB_BAR_HEIGHT = 58

export const stackScreenOptions: NativeStackNavigationOptions = {
    // A screen sets its own title; without this default, the route name shows until it does.
    title: '',
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: fontFamilies.semiBold, fontSize: textStyles.headline.fontSize },
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
}

export const modalScreenOptions: NativeStackNavigationOptions = { presentation: 'modal', headerBackVisible: false }

export function useTabScreenOptions(): BottomTabNavigationOptions {
    const { colors } = useTheme()
    const insets = useSafeAreaInsets()
    return {
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        // Five labels do not fit 320 dp when scaled; iOS offers its large content viewer on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 15 },
        tabBarStyle: {
            backgroundColor: colors.surface,
            height: TAB_BAR_HEIGHT + insets.bottom,
            paddingTop: spacing.xxs,
        },
    }
}
