import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '../theme/ThemeProvider'

/** The full-size background of a screen, clear of the side safe areas. */
export function Screen({ children }: PropsWithChildren) {
    const { colors } = useTheme()
    const { left, right } = useSafeAreaInsets()
    return (
        <View style={{ flex: 1, backgroundColor: colors.background, paddingLeft: left, paddingRight: right }}>
            {children}
        </View>
    )
}
