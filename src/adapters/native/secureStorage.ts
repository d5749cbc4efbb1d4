import * as SecureStore from 'expo-secure-store'
import type { SecureStorageAdapter } from '../secureStorage'

// The default accessibility fails while the phone is locked, which is when the background task runs.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }

export const secureStorage: SecureStorageAdapter = {
    get: (key) => SecureStore.getItemAsync(key, OPTIONS),
    set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    delete: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
}
