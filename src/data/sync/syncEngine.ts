import { requeueItems } from '@/db/outbox/itemStates'
import { findNextUpload, requeueUploads } from '@/db/outbox/uploads'
import { createSubscribers } from '../subscribers'
import { createCoalescedTask } from './coalescedTask'
import { MAX_TRANSFER_LIMITS, type SyncContext, type SyncDependencies } from './context'
import { enqueueAllRecords } from './repair'
import { classifyFailure, readStoredStatus, type SyncStatus } from './status'
import { runTextCycle } from './textCycle'
import { uploadPhoto } from './uploadPhoto'

type Subscribe = (listener: () => void) => () => void

/** The sync methods never reject: a failure appears in the status. They resolve before photos have uploaded. */
export interface SyncEngine {
    /** Returns the same object until the status changes. */
    getStatus: () => SyncStatus
    subscribe: Subscribe
    /** Notifies when sync has changed a record that a screen may show. */
    subscribeToChanges: Subscribe
    subscribeToWrites: Subscribe
    /** Call after a local write, to update the status and to schedule a sync. */
    notifyWrite(): void
    /** Syncs what is due, and leaves items in their backoff. */
    syncDueItems(): Promise<void>
    /** Also ends every backoff, and requeues the items that ran out of attempts. */
    syncNow(): Promise<void>
    /** Also requeues the items and photos that the server rejected. */
    retryFailed(): Promise<void>
    /** Sends every record and photo again. Rejects if they cannot be enqueued. */
    repair(): Promise<void>
    /** `step` runs in each cycle, after the push and before the pull and the photos. Its errors are ignored. */
    registerStep(step: () => Promise<void>): () => void
    /** Resolves when neither text nor photos are in transfer. */
    waitUntilIdle(): Promise<void>
}

export async function createSyncEngine(dependencies: SyncDependencies): Promise<SyncEngine> {
    const { database, connectivity, signal } = dependencies
    const statusSubscribers = createSubscribers()
    const changeSubscribers = createSubscribers()
    const writeSubscribers = createSubscribers()
    const steps = new Set<() => Promise<void>>()
    let status: SyncStatus = {
        ...(await readStoredStatus(database)),
        isSyncing: false,
        photoUpload: null,
        lastFailure: null,
    }

    function updateStatus(changes: Partial<SyncStatus>): void {
        status = { ...status, ...changes }
        statusSubscribers.notify()
    }

    async function refreshStatus(): Promise<void> {
        updateStatus(await readStoredStatus(database))
    }

    async function reportFailures(operation: () => Promise<void>): Promise<void> {
        if (signal.aborted) return
        try {
            await operation().finally(refreshStatus)
        } catch (error) {
            if (signal.aborted) return
            const lastFailure = classifyFailure(error)
            if (lastFailure === 'unexpected') console.error('Sync failed', error)
            updateStatus({ lastFailure })
        }
    }

    const context: SyncContext = {
        ...dependencies,
        limits: { ...MAX_TRANSFER_LIMITS },
        reportCommit(hasChangedRecords) {
            if (hasChangedRecords) changeSubscribers.notify()
            return refreshStatus()
        },
    }

    async function runRegisteredSteps(): Promise<void> {
        await Promise.allSettled([...steps].map((step) => step()))
    }

    async function uploadDuePhotos(): Promise<void> {
        for (let uploadedCount = 0; ; uploadedCount += 1) {
            await textTask.waitUntilIdle()
            const photo = await findNextUpload(database)
            if (photo === null || signal.aborted || !(await connectivity.isConnected())) return
            const reportProgress = (fraction: number) =>
                updateStatus({ photoUpload: { photoId: photo.id, fraction, uploadedCount } })
            reportProgress(0)
            await uploadPhoto(context, photo, reportProgress)
            await refreshStatus()
        }
    }

    // Two tasks, so that text can sync while a photo is in transfer.
    const photoTask = createCoalescedTask(async () => {
        await reportFailures(uploadDuePhotos)
        updateStatus({ photoUpload: null })
    })
    const textTask = createCoalescedTask(async () => {
        await reportFailures(async () => {
            if (!(await connectivity.isConnected())) return
            updateStatus({ isSyncing: true })
            await runTextCycle(context, runRegisteredSteps)
            updateStatus({ lastFailure: null })
            void photoTask.request()
        })
        updateStatus({ isSyncing: false })
    })

    async function requeueAndSync(includesRejected: boolean): Promise<void> {
        await reportFailures(() =>
            database.transact(async (transaction) => {
                await requeueItems(transaction, includesRejected)
                await requeueUploads(transaction, includesRejected)
            })
        )
        await textTask.request()
    }

    return {
        getStatus: () => status,
        subscribe: statusSubscribers.subscribe,
        subscribeToChanges: changeSubscribers.subscribe,
        subscribeToWrites: writeSubscribers.subscribe,
        notifyWrite: () => void reportFailures(async () => writeSubscribers.notify()),
        syncDueItems: textTask.request,
        syncNow: () => requeueAndSync(false),
        retryFailed: () => requeueAndSync(true),
        async repair() {
            await database.transact(enqueueAllRecords)
            await textTask.request()
        },
        registerStep(step) {
            steps.add(step)
            return () => void steps.delete(step)
        },
        async waitUntilIdle() {
            await textTask.waitUntilIdle()
            await photoTask.waitUntilIdle()
        },
    }
}
