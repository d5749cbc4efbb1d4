import type { SecureStorageAdapter } from '@/adapters/secureStorage'

const SESSION_KEY = 'session'

export interface StoredSession {
    userId: string
    email: string
    token: string
}

/** Rejects if the keychain cannot be read, which is not the same as being signed out. */
export async function readSession(storage: SecureStorageAdapter): Promise<StoredSession | null> {
    const json = await storage.get(SESSION_KEY)
    return json === null ? null : JSON.parse(json)
}

export function writeSession(storage: SecureStorageAdapter, session: StoredSession): Promise<void> {
    return storage.set(SESSION_KEY, JSON.stringify(session))
}

export function deleteSession(storage: SecureStorageAdapter): Promise<void> {
    return storage.delete(SESSION_KEY)
}
