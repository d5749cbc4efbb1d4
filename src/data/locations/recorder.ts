import type { AppStateAdapter } from '@/adapters/appState'
import type { LocationAdapter } from '@/adapters/location'
import type { Database } from '@/db/database'
import { calculatePingDelayMs, isPingDue, PING_INTERVAL_MS, type Position } from '@/domain/locationSharing'
import { runWhileForeground } from '../runWhileForeground'
import { findLastPing, isRecordingEnabled, recordPosition } from './pingQueue'

interface RecorderOptions {
    database: Database
    appState: AppStateAdapter
    location: LocationAdapter
    onPingRecorded: () => void
}

/**
 * Runs the receiver until `signal` aborts. Calls `restart` after each ping and whenever a ping is due by time:
 * a stationary iOS device reports a position only when the receiver starts.
 */
async function runReceiver(options: RecorderOptions, signal: AbortSignal, restart: () => void): Promise<void> {
    const { database, location } = options
    if (!(await isRecordingEnabled(database)) || (await location.getAccess()) !== 'granted') return
    const lastPing = await findLastPing(database)
    if (signal.aborted) return

    const getCurrentTimeMs = () => database.getCurrentTime().getTime()
    const timer = setTimeout(restart, calculatePingDelayMs(lastPing, getCurrentTimeMs()) || PING_INTERVAL_MS)
    signal.addEventListener('abort', () => clearTimeout(timer))

    async function handlePosition(position: Position): Promise<void> {
        if (signal.aborted || !isPingDue(lastPing, position, getCurrentTimeMs())) return
        if (!(await recordPosition(database, position))) return
        options.onPingRecorded()
        if (!signal.aborted) restart()
    }

    const stopReceiver = await location.watchPosition((position) => handlePosition(position).catch(console.warn))
    if (signal.aborted) stopReceiver()
    else signal.addEventListener('abort', stopReceiver)
}

/**
 * Queues pings while the app is in the foreground, sharing is on and not paused, and location access is granted.
 * Returns the function that stops it. The caller starts a new recorder when a setting or the access changes.
 */
export function startLocationRecorder(options: RecorderOptions): () => void {
    return runWhileForeground(options.appState, () => {
        let controller = new AbortController()

        function restart(): void {
            controller.abort()
            controller = new AbortController()
            runReceiver(options, controller.signal, restart).catch(console.warn)
        }

        restart()
        return () => controller.abort()
    })
}
