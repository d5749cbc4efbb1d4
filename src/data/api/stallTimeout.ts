import { ConnectionError } from './errors'

const STALL_TIMEOUT_MS = 20_000

/** 12 kbit/s. Bytes that were handed to the operating system can take this long to leave the phone. */
const SLOWEST_BYTES_PER_SECOND = 1500

export interface Transfer {
    signal: AbortSignal
    /** Restarts the timeout, and extends it for `bufferedBytes` whose progress cannot be observed. */
    reportProgress: (bufferedBytes?: number) => void
}

/**
 * Runs `operation`, and aborts it only when it makes no progress, however long it takes in total.
 * Any failure becomes a `ConnectionError`.
 */
export async function runWithStallTimeout<Result>(
    abortSignals: readonly (AbortSignal | undefined)[],
    operation: (transfer: Transfer) => Promise<Result>
): Promise<Result> {
    const controller = new AbortController()
    const abort = () => controller.abort()
    let timer: ReturnType<typeof setTimeout> | undefined
    let hasTimedOut = false

    function reportProgress(bufferedBytes = 0): void {
        clearTimeout(timer)
        timer = setTimeout(
            () => {
                hasTimedOut = true
                abort()
            },
            STALL_TIMEOUT_MS + (bufferedBytes / SLOWEST_BYTES_PER_SECOND) * 1000
        )
    }

    // On iOS, reading the body of a dropped connection can stay pending even after an abort.
    const abortRejection = new Promise<never>((_, reject) =>
        controller.signal.addEventListener('abort', () => reject(new Error('The transfer was aborted')))
    )

    for (const signal of abortSignals) signal?.addEventListener('abort', abort)
    if (abortSignals.some((signal) => signal?.aborted)) abort()
    reportProgress()
    try {
        return await Promise.race([operation({ signal: controller.signal, reportProgress }), abortRejection])
    } catch (error) {
        throw new ConnectionError(hasTimedOut ? 'timeout' : 'unreachable', error)
    } finally {
        clearTimeout(timer)
        for (const signal of abortSignals) signal?.removeEventListener('abort', abort)
    }
}
