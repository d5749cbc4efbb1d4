import type { PropsWithChildren } from 'react'
import { I18nextProvider } from 'react-i18next'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { i18n } from '@/locales/i18n'
import { ConfirmProvider } from '../components/ConfirmProvider'
import { ThemeProvider } from './ThemeProvider'
import { useAppFonts } from './useAppFonts'

/** Provides what the core components need: fonts, translations, theme, keyboard tracking and dialogs. */
export function UiProvider({ children }: PropsWithChildren) {
    const areFontsReady = useAppFonts()
    return (
        <I18nextProvider i18n={i18n}>
            <KeyboardProvider>
                <ThemeProvider>{areFontsReady && <ConfirmProvider>{children}</ConfirmProvider>}</ThemeProvider>
            </KeyboardProvider>
        </I18nextProvider>
    )
}
