import type { Adapters } from '@/adapters/adapters'
import { type Clock, type Database, openDatabase } from '@/db/database'
import { type ApiClient, type AuthSession, createApiClient } from '../api/client'
import { createPhotoStore, type PhotoStore } from '../photos/photoStore'
import { createPhotoTransfer } from '../photos/photoTransfer'
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine'
import type { StoredSession } from './sessionStorage'

export type AccountAdapters = Pick<
    Adapters,
    'apiUrl' | 'fetch' | 'connectivity' | 'photoFiles' | 'secureStorage' | 'sqlite'
>

export interface AccountEnvironment extends AccountAdapters {
    getCurrentTime: Clock
    getTimeZone: () => string
}

/** A signed-in account with its local data open. */
export interface Account {
    userId: string
    email: string
    database: Database
    api: ApiClient
    sync: SyncEngine
    photos: PhotoStore
    getToken(): string
}

function getDatabaseName(userId: string): string {
    return `account-${userId}.db`
}

export async function openAccountDatabase(environment: AccountEnvironment, userId: string): Promise<Database> {
    const connection = await environment.sqlite.open(getDatabaseName(userId))
    try {
        return await openDatabase(connection, userId, environment.getCurrentTime)
    } catch (error) {
        await connection.close()
        throw error
    }
}

/** Needs no connection. */
export async function createAccount(
    environment: AccountEnvironment,
    database: Database,
    { userId, email }: StoredSession,
    session: AuthSession
): Promise<Account> {
    const { apiUrl, connectivity, getTimeZone } = environment
    const api = createApiClient(environment, session)
    const photoDirectory = environment.photoFiles.openDirectory(userId)
    const photoTransfer = createPhotoTransfer(apiUrl, session, photoDirectory)
    const { signal, getToken } = session
    const sync = await createSyncEngine({
        database,
        api,
        connectivity,
        photoDirectory,
        photoTransfer,
        getTimeZone,
        signal,
    })
    const photos = createPhotoStore(database, photoDirectory, photoTransfer)
    return { userId, email, database, api, sync, photos, getToken }
}

/** The account's database must be closed. */
export async function eraseAccountData({ sqlite, photoFiles }: AccountAdapters, userId: string): Promise<void> {
    await sqlite.delete(getDatabaseName(userId))
    await photoFiles.openDirectory(userId).removeAll()
}
