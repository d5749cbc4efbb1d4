import AsyncStorage from '@react-native-async-storage/async-storage'
import { createContext, type PropsWithChildren, use, useEffect, useMemo, useState } from 'react'
import { Appearance, useColorScheme } from 'react-native'
import { type ColorScheme, type Palette, palettes } from '@/constants/colors'

type ThemePreference = ColorScheme | 'system'

type Theme = {
    colors: Palette
    scheme: ColorScheme
    preference: ThemePreference
    setPreference: (preference: ThemePreference) => void
}

const STORAGE_KEY = 'themePreference'

const ThemeContext = createContext<Theme | null>(null)

async function readPreference(): Promise<ThemePreference> {
    const storedValue = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null)
    return storedValue === 'light' || storedValue === 'dark' ? storedValue : 'system'
}

/** Renders its children once the stored preference is known, so that the first frame has the right colors. */
export function ThemeProvider({ children }: PropsWithChildren) {
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
    const [preference, setPreference] = useState<ThemePreference | null>(null)

    useEffect(() => {
        readPreference().then(setPreference)
    }, [])

    useEffect(() => {
        // Applies the override to native views: keyboard, pickers and share sheet.
        if (preference) Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference)
    }, [preference])

    const theme = useMemo<Theme | null>(() => {
        if (!preference) return null
        const scheme = preference === 'system' ? systemScheme : preference
        return {
            colors: palettes[scheme],
            scheme,
            preference,
            setPreference: (nextPreference) => {
                setPreference(nextPreference)
                AsyncStorage.setItem(STORAGE_KEY, nextPreference).catch(console.warn)
            },
        }
    }, [preference, systemScheme])

    return theme && <ThemeContext value={theme}>{children}</ThemeContext>
}

export function useTheme(): Theme {
    const theme = use(ThemeContext)
    if (!theme) throw new Error('useTheme requires a ThemeProvider ancestor')
    return theme
}
