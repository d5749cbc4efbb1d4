import { isUnauthorized } from '../api/errors'
import type { SyncDependencies } from './context'

export const MAX_ATTEMPTS = 10
const FIRST_RETRY_DELAY_MS = 5000
const MAX_RETRY_DELAY_MS = 600_000

/** `attemptCount` includes the attempt that has just failed. */
export function calculateRetryDelayMs(attemptCount: number): number {
    return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS)
}

export function calculateRetryTime(now: Date, attemptCount: number): string {
    return new Date(now.getTime() + calculateRetryDelayMs(attemptCount)).toISOString()
}

/** A request that failed because the phone went offline or the session ended is not counted as an attempt. */
export async function shouldCountAttempt({ connectivity, signal }: SyncDependencies, error: unknown): Promise<boolean> {
    return !signal.aborted && !isUnauthorized(error) && (await connectivity.isConnected())
}
