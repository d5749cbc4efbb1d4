import { hide as hideSplashScreen } from 'expo-splash-screen'
import { type PropsWithChildren, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ErrorState } from '../components/ErrorState'
import { Screen } from '../components/Screen'
import { connectQueryManagers } from './queryClient'
import { useAccountManager, useAccountState } from './useAccountManager'
import { useAdapters } from './useAdapters'

/** Opens the stored account behind the splash screen, and renders its children once signed in or signed out. */
export function SessionGate({ children }: PropsWithChildren) {
    const { t } = useTranslation('navigation')
    const adapters = useAdapters()
    const accountManager = useAccountManager()
    const state = useAccountState()
    const { status } = state

    useEffect(() => {
        connectQueryManagers(adapters)
        void accountManager.restore()
        // iOS can launch the app in the background before the first unlock, when the keychain is unreadable.
        return adapters.appState.subscribe((isForeground) => isForeground && void accountManager.restore())
    }, [adapters, accountManager])

    useEffect(() => {
        if (status !== 'loading') hideSplashScreen()
        if (status === 'signedIn') adapters.backgroundTask.register().catch(console.warn)
        if (status === 'signedOut') adapters.backgroundTask.unregister().catch(console.warn)
    }, [adapters, status])

    if (state.status === 'loading') return null
    if (state.status === 'unavailable') {
        return (
            <Screen>
                <ErrorState title={t('startupError.title')} error={state.error} onRetry={accountManager.restore} />
            </Screen>
        )
    }
    return children
}
