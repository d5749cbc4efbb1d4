import type { Reader } from '@/db/database'
import { StorageFullError } from '@/db/errors'
import { findNextRetryTime, getUnsyncedSummary } from '@/db/outbox/summary'
import { getDeviceSetting } from '@/db/repositories/deviceSettings'
import { ApiError, ConnectionError } from '../api/errors'

export type SyncFailure = 'connection' | 'server' | 'storageFull' | 'unexpected'

interface StoredStatus {
    /** `changeCount + photoCount`: everything that is only on this phone, including what has failed. */
    pendingCount: number
    changeCount: number
    photoCount: number
    failedCount: number
    /** Null until the first pull on this phone completes, so the logbook may still be incomplete. */
    lastSyncedAt: string | null
    nextRetryAt: string | null
}

export interface SyncStatus extends StoredStatus {
    /** Whether text is being pushed or pulled. */
    isSyncing: boolean
    /** Set while photos upload. `fraction` is the current photo's, and `uploadedCount` counts those before it. */
    photoUpload: { photoId: string; fraction: number; uploadedCount: number } | null
    /** Why the latest attempt stopped, or null if it succeeded. */
    lastFailure: SyncFailure | null
}

export async function readStoredStatus(reader: Reader): Promise<StoredStatus> {
    const { changeCount, photoCount, failedCount } = await getUnsyncedSummary(reader)
    return {
        pendingCount: changeCount + photoCount,
        changeCount,
        photoCount,
        failedCount,
        lastSyncedAt: await getDeviceSetting(reader, 'lastSyncedAt'),
        nextRetryAt: await findNextRetryTime(reader),
    }
}

export function classifyFailure(error: unknown): SyncFailure {
    if (error instanceof ConnectionError) return 'connection'
    if (error instanceof ApiError) return 'server'
    return error instanceof StorageFullError ? 'storageFull' : 'unexpected'
}
