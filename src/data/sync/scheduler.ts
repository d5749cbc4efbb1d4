import type { Adapters } from '@/adapters/adapters'
import type { Clock } from '@/db/database'
import type { SyncEngine } from './syncEngine'

const SYNC_INTERVAL_MS = 120_000

/** Lets the writes of one user action share a request. */
const WRITE_DELAY_MS = 1000

/** Syncs now, on reconnect, on foreground, after a write, after a backoff and every 2 minutes. Returns `stop`. */
export function startSyncScheduler(
    engine: SyncEngine,
    { appState, connectivity }: Pick<Adapters, 'appState' | 'connectivity'>,
    getCurrentTime: Clock = () => new Date()
): () => void {
    let writeTimer: ReturnType<typeof setTimeout> | undefined
    let retryTimer: ReturnType<typeof setTimeout> | undefined
    let scheduledRetryAt: string | null = null
    let wasConnected = false

    function scheduleRetry(): void {
        const { nextRetryAt } = engine.getStatus()
        if (nextRetryAt === null || nextRetryAt === scheduledRetryAt) return
        scheduledRetryAt = nextRetryAt
        clearTimeout(retryTimer)
        retryTimer = setTimeout(engine.syncDueItems, Date.parse(nextRetryAt) - getCurrentTime().getTime())
    }

    function scheduleWriteSync(): void {
        clearTimeout(writeTimer)
        writeTimer = setTimeout(engine.syncDueItems, WRITE_DELAY_MS)
    }

    function handleAppStateChange(isForeground: boolean): void {
        // Timers stop in the background, so pending changes are pushed on leaving the foreground.
        if (isForeground || engine.getStatus().changeCount > 0) void engine.syncNow()
    }

    /** Android also reports each change of signal strength, which must not end a backoff. */
    function handleConnectivityEvent(isConnected: boolean): void {
        if (isConnected && !wasConnected) void engine.syncNow()
        wasConnected = isConnected
    }

    const interval = setInterval(engine.syncDueItems, SYNC_INTERVAL_MS)
    const unsubscribers = [
        engine.subscribe(scheduleRetry),
        engine.subscribeToWrites(scheduleWriteSync),
        appState.subscribe(handleAppStateChange),
        connectivity.subscribe(handleConnectivityEvent),
    ]
    void engine.syncNow()

    return () => {
        clearInterval(interval)
        clearTimeout(writeTimer)
        clearTimeout(retryTimer)
        for (const unsubscribe of unsubscribers) unsubscribe()
    }
}
