import type { ConnectivityAdapter } from '@/adapters/connectivity'
import type { PhotoDirectory } from '@/adapters/photoFiles'
import type { Database } from '@/db/database'
import type { ApiClient } from '../api/client'
import type { PhotoTransfer } from '../photos/photoTransfer'

export interface SyncDependencies {
    database: Database
    api: ApiClient
    connectivity: ConnectivityAdapter
    photoDirectory: PhotoDirectory
    photoTransfer: PhotoTransfer
    getTimeZone: () => string
    /** Aborted when the account closes. */
    signal: AbortSignal
}

/** Sizes that shrink after a timeout, and return to their maximum when the transfer completes. */
export interface TransferLimits {
    batchBytes: number
    pageSize: number
}

export const MAX_TRANSFER_LIMITS: Readonly<TransferLimits> = { batchBytes: 64 * 1024, pageSize: 1000 }

export interface SyncContext extends SyncDependencies {
    limits: TransferLimits
    /** Called after each commit of a step. `hasChangedRecords` is false if only the outbox changed. */
    reportCommit: (hasChangedRecords: boolean) => Promise<void>
}
