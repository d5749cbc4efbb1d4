import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { runWithStallTimeout, type Transfer } from '../stallTimeout'

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

/** Starts a transfer that never settles, even when it is aborted. */
function startTransfer(abortSignal?: AbortSignal) {
    let transfer: Transfer | undefined
    const error = runWithStallTimeout([abortSignal], (started) => {
        transfer = started
        return new Promise(() => undefined)
    }).catch((error) => error)
    return { ...(transfer as Transfer), error }
}

it('times out after 20 seconds without progress', async () => {
    const { error } = startTransfer()

    vi.advanceTimersByTime(20_000)

    expect(await error).toMatchObject({ reason: 'timeout' })
})

it('does not time out a transfer that makes progress for 10 minutes', () => {
    const { signal, reportProgress } = startTransfer()

    for (let count = 0; count < 40; count++) {
        vi.advanceTimersByTime(15_000)
        reportProgress()
    }

    expect(signal.aborted).toBe(false)
})

it('gives a buffered photo the time that it needs at 50 kbit/s', () => {
    const { signal, reportProgress } = startTransfer()

    reportProgress(400_000)
    vi.advanceTimersByTime(64_000)

    expect(signal.aborted).toBe(false)
})

it('does not report an abort by the caller as a timeout', async () => {
    const controller = new AbortController()
    const { error } = startTransfer(controller.signal)

    controller.abort()

    expect(await error).toMatchObject({ reason: 'unreachable' })
})
