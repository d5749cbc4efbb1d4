import type { AppStateAdapter } from '@/adapters/appState'
import type { ConnectivityAdapter } from '@/adapters/connectivity'
import type { SecureStorageAdapter } from '@/adapters/secureStorage'

function createObservableFlag() {
    const listeners = new Set<(value: boolean) => void>()
    let value = true
    return {
        get: () => value,
        set(newValue: boolean) {
            value = newValue
            for (const listener of [...listeners]) listener(value)
        },
        subscribe(listener: (value: boolean) => void) {
            listeners.add(listener)
            return () => void listeners.delete(listener)
        },
    }
}

export function createTestConnectivity(): ConnectivityAdapter & { setConnected(isConnected: boolean): void } {
    const { get, set, subscribe } = createObservableFlag()
    return { isConnected: async () => get(), setConnected: set, subscribe }
}

export function createTestAppState(): AppStateAdapter & { setForeground(isForeground: boolean): void } {
    const { get, set, subscribe } = createObservableFlag()
    return { isForeground: get, setForeground: set, subscribe }
}

export function createTestSecureStorage(): SecureStorageAdapter & { values: Map<string, string> } {
    const values = new Map<string, string>()
    return {
        values,
        get: async (key) => values.get(key) ?? null,
        set: async (key, value) => void values.set(key, value),
        delete: async (key) => void values.delete(key),
    }
}
