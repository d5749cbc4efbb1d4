/** Encrypted key-value storage. Keys contain only letters, digits, `.`, `-` and `_`. */
export interface SecureStorageAdapter {
    /** Resolves to null if `key` is absent, and rejects if the keychain cannot be read. */
    get(key: string): Promise<string | null>
    set(key: string, value: string): Promise<void>
    delete(key: string): Promise<void>
}
