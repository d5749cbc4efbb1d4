import { AppState } from 'react-native'
import type { AppStateAdapter } from '../appState'

export const appState: AppStateAdapter = {
    isForeground: () => AppState.currentState === 'active',
    subscribe(listener) {
        // iOS passes through 'inactive' on its way to 'background', which is one change for the listener.
        let wasForeground = appState.isForeground()
        const subscription = AppState.addEventListener('change', (status) => {
            const isForeground = status === 'active'
            if (isForeground === wasForeground) return
            wasForeground = isForeground
            listener(isForeground)
        })
        return () => subscription.remove()
    },
}
