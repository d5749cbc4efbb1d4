import type { AppStateAdapter } from '@/adapters/appState'
import type { BackgroundTaskAdapter } from '@/adapters/backgroundTask'
import type { ConnectivityAdapter } from '@/adapters/connectivity'
import type { SecureStorageAdapter } from '@/adapters/secureStorage'

function subscribeToEvents(target: EventTarget, eventNames: string[], listener: () => void): () => void {
    const controller = new AbortController()
    for (const eventName of eventNames) target.addEventListener(eventName, listener, { signal: controller.signal })
    return () => controller.abort()
}

export const appState: AppStateAdapter = {
    isForeground: () => document.visibilityState === 'visible',
    subscribe: (listener) => subscribeToEvents(document, ['visibilitychange'], () => listener(appState.isForeground())),
}

export const connectivity: ConnectivityAdapter = {
    isConnected: async () => navigator.onLine,
    subscribe: (listener) => subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine)),
}

/** A closed page runs no code, so there is nothing to schedule. */
export const backgroundTask: BackgroundTaskAdapter = {
    register: () => Promise.resolve(),
    unregister: () => Promise.resolve(),
}

export const secureStorage: SecureStorageAdapter = {
    get: async (key) => localStorage.getItem(`preview.secure.${key}`),
    set: async (key, value) => localStorage.setItem(`preview.secure.${key}`, value),
    delete: async (key) => localStorage.removeItem(`preview.secure.${key}`),
}
