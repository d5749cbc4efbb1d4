import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { setDeviceSetting } from '@/db/repositories/deviceSettings'
import { updatePrivacy } from '@/db/repositories/privacy'
import { createFakeLocation } from '@/test/fakeLocation'
import { createTestAppState } from '@/test/testAdapters'
import { createTestClock } from '@/test/testClock'
import { createTestDatabase } from '@/test/testDatabase'
import { listQueuedPings } from '../pingQueue'
import { startLocationRecorder } from '../recorder'

const MINUTE_MS = 60_000

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

const flushPromises = () => vi.advanceTimersByTimeAsync(0)

async function startRecorder({ sharingEnabled = true, isPaused = false, location = createFakeLocation() } = {}) {
    const database = await createTestDatabase({ ...createTestClock(), getCurrentTime: () => new Date() })
    await updatePrivacy(database, { sharingEnabled })
    await setDeviceSetting(database, 'isLocationPaused', isPaused)
    const appState = createTestAppState()
    const stop = startLocationRecorder({ database, appState, location, onPingRecorded: vi.fn() })
    await flushPromises()
    return {
        location,
        stop,
        countPings: async () => (await listQueuedPings(database)).length,
        reportPosition: (position = {}) => {
            location.emitPosition(position)
            return flushPromises()
        },
        setForeground: (isForeground: boolean) => {
            appState.setForeground(isForeground)
            return flushPromises()
        },
    }
}

describe('startLocationRecorder', () => {
    it('records the first position', async () => {
        const { reportPosition, countPings } = await startRecorder()

        await reportPosition()

        expect(await countPings()).toBe(1)
    })

    it.each([
        { latitude: 36.604, expectedCount: 1 },
        { latitude: 36.605, expectedCount: 2 },
    ])('has $expectedCount pings after a move from 36.6 to $latitude', async ({ latitude, expectedCount }) => {
        const { reportPosition, countPings } = await startRecorder()
        await reportPosition({ latitude: 36.6 })

        await reportPosition({ latitude })

        expect(await countPings()).toBe(expectedCount)
    })

    it('records a stationary hiker again after 15 minutes', async () => {
        const { reportPosition, countPings } = await startRecorder()
        await reportPosition()

        await vi.advanceTimersByTimeAsync(15 * MINUTE_MS)
        await reportPosition()

        expect(await countPings()).toBe(2)
    })

    it('restarts the receiver when a ping is due, to get a position without movement', async () => {
        const { reportPosition, location } = await startRecorder()
        await reportPosition()
        location.watchStartCount = 0

        await vi.advanceTimersByTimeAsync(15 * MINUTE_MS)

        expect(location.watchStartCount).toBe(1)
    })

    it('keeps the receiver off for 30 minutes in the background', async () => {
        const { setForeground, location } = await startRecorder()

        await setForeground(false)
        await vi.advanceTimersByTimeAsync(30 * MINUTE_MS)

        expect(location.isWatching()).toBe(false)
    })

    it.each([
        { minutes: 5, expectedCount: 1 },
        { minutes: 30, expectedCount: 2 },
    ])('has $expectedCount pings on return after $minutes minutes', async ({ minutes, expectedCount }) => {
        const { reportPosition, setForeground, countPings } = await startRecorder()
        await reportPosition()
        await setForeground(false)
        await vi.advanceTimersByTimeAsync(minutes * MINUTE_MS)

        await setForeground(true)
        await reportPosition()

        expect(await countPings()).toBe(expectedCount)
    })

    it('stops a receiver that finishes starting in the background', async () => {
        const stopReceiver = vi.fn()
        let finishStart = () => {}
        const watchPosition = () =>
            new Promise<() => undefined>((resolve) => {
                finishStart = () => resolve(stopReceiver)
            })
        const { setForeground } = await startRecorder({ location: { ...createFakeLocation(), watchPosition } })

        await setForeground(false)
        finishStart()
        await flushPromises()

        expect(stopReceiver).toHaveBeenCalledOnce()
    })

    it.each([
        ['sharing is off', { sharingEnabled: false }],
        ['paused', { isPaused: true }],
        ['access is denied', { location: Object.assign(createFakeLocation(), { access: 'denied' }) }],
    ])('does not start the receiver while %s', async (_, options) => {
        const { location } = await startRecorder(options)

        expect(location.watchStartCount).toBe(0)
    })

    it('releases the receiver and the timer when stopped', async () => {
        const { stop, location } = await startRecorder()

        stop()

        expect([location.isWatching(), vi.getTimerCount()]).toEqual([false, 0])
    })
})
