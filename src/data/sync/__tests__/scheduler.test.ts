import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { createHike } from '@/test/builders'
import { failConnection } from '@/test/inMemoryServer/inMemoryServer'
import { createTestDevice, type TestDevice } from '@/test/testDevice'
import { startSyncScheduler } from '../scheduler'

let device: TestDevice
let stopScheduler: () => void

beforeEach(async () => {
    vi.useFakeTimers()
    device = await createTestDevice()
    stopScheduler = startSyncScheduler(device.sync, device, device.getCurrentTime)
    await advanceTime(0)
    device.server.requests.length = 0
})

afterEach(() => {
    stopScheduler()
    vi.useRealTimers()
})

async function advanceTime(milliseconds: number) {
    device.clock.advance(milliseconds)
    await vi.advanceTimersByTimeAsync(milliseconds)
    await device.sync.waitUntilIdle()
}

async function writeHike() {
    await createHike(device.database)
    device.sync.notifyWrite()
    await advanceTime(0)
}

it('syncs every 2 minutes', async () => {
    await advanceTime(119_999)
    expect(device.server.requests).toHaveLength(0)

    await advanceTime(1)
    expect(device.server.requests).toHaveLength(1)
})

it('sends writes in quick succession in one request', async () => {
    await writeHike()
    await writeHike()

    await advanceTime(1000)

    expect(device.server.listPushedBatches()).toMatchObject([{ length: 2 }])
})

it('counts a write in the status before any sync', async () => {
    await writeHike()

    expect(device.sync.getStatus().pendingCount).toBe(1)
})

it('syncs when the connection returns', async () => {
    device.connectivity.setConnected(false)
    await writeHike()
    await advanceTime(1000)

    device.connectivity.setConnected(true)
    await advanceTime(0)

    expect(device.server.records.list('hike')).toHaveLength(1)
})

it('ignores network events while it stays connected', async () => {
    for (let count = 0; count < 3; count++) {
        device.connectivity.setConnected(true)
        await advanceTime(0)
    }

    expect(device.server.requests).toHaveLength(1)
})

it('syncs when the app enters the foreground', async () => {
    device.appState.setForeground(true)
    await advanceTime(0)

    expect(device.server.listRoutes()).toEqual(['GET /sync/pull'])
})

it('sends a pending write immediately when the app leaves the foreground', async () => {
    await writeHike()

    device.appState.setForeground(false)
    await advanceTime(0)

    expect(device.server.records.list('hike')).toHaveLength(1)
})

it('retries 5 seconds after a failed push', async () => {
    device.server.interceptOnce('POST /sync/push', failConnection)
    await writeHike()
    await advanceTime(1000)

    await advanceTime(5000)

    expect(device.server.records.list('hike')).toHaveLength(1)
})

it('sends nothing after it is stopped', async () => {
    stopScheduler()

    device.appState.setForeground(true)
    await advanceTime(600_000)

    expect(device.server.requests).toEqual([])
})
