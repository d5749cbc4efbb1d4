import { DefaultTheme, type Theme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { type PropsWithChildren, useEffect, useMemo } from 'react'
import { useTheme } from '../theme/ThemeProvider'

/** Applies the app's palette to the navigators, the status bar and the window behind transitions. */
export function NavigationTheme({ children }: PropsWithChildren) {
    const { colors, scheme } = useTheme()
    const theme = useMemo<Theme>(
        () => ({
            ...DefaultTheme,
            dark: scheme === 'dark',
            colors: {
                primary: colors.text,
                background: colors.background,
                card: colors.background,
                text: colors.text,
                border: colors.separator,
                notification: colors.pending,
            },
        }),
        [colors, scheme]
    )

    useEffect(() => {
        setBackgroundColorAsync(colors.background).catch(console.warn)
    }, [colors.background])

    return (
        <ThemeProvider value={theme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
        </ThemeProvider>
    )
}
