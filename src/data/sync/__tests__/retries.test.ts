import { expect, it } from 'vitest'
import { selectOutboxItems } from '@/db/outbox/items'
import { editDayLog } from '@/test/builders'
import { createErrorResponse, createJsonResponse, failConnection } from '@/test/inMemoryServer/inMemoryServer'
import { syncFully, type TestDevice } from '@/test/testDevice'
import { calculateRetryDelayMs } from '../retryPolicy'
import { createDeviceWithDayLog, HOUR_MS } from './fixtures'

async function createPendingEdit() {
    const { device, dayLog, server } = await createDeviceWithDayLog()
    await editDayLog(device.database, dayLog.id, { notes: 'Rain' })
    return { device, server }
}

async function runCycles(device: TestDevice, cycleCount: number) {
    for (let count = 0; count < cycleCount; count++) {
        device.clock.advance(HOUR_MS)
        await device.sync.syncDueItems()
    }
}

it('doubles the delay from 5 seconds up to 10 minutes', () => {
    expect([1, 2, 3, 7, 8, 20].map(calculateRetryDelayMs)).toEqual([5000, 10_000, 20_000, 320_000, 600_000, 600_000])
})

it.each([
    ['no connection', failConnection],
    ['a 500', () => createErrorResponse(500, 'internal_error')],
    ['a 408', () => createErrorResponse(408, 'request_timeout')],
    ['a 413', () => createErrorResponse(413, 'payload_too_large')],
    ['a 429', () => createErrorResponse(429, 'rate_limited')],
    ['a captive portal page', () => new Response('<html>Log in</html>')],
    ['a captive portal page with status 401', () => new Response('<html>Log in</html>', { status: 401 })],
    ['JSON of another server', () => createJsonResponse({ results: [] })],
    ['truncated JSON', () => new Response('{"results":[')],
])('leaves the item pending after %s', async (_, createResponse) => {
    const { device, server } = await createPendingEdit()
    server.interceptOnce('POST /sync/push', createResponse)

    await syncFully(device)

    expect(await selectOutboxItems(device.database)).toMatchObject([{ state: 'pending', attempts: 1 }])
})

it('fails the item at once when the server refuses it', async () => {
    const { device, server } = await createPendingEdit()
    server.mode = 'refusing'

    await syncFully(device)

    expect(await selectOutboxItems(device.database)).toMatchObject([
        { state: 'failed', rejection: { code: 'validation_failed' } },
    ])
})

it('counts no attempt while the phone is offline', async () => {
    const { device } = await createPendingEdit()
    device.connectivity.setConnected(false)

    await runCycles(device, 12)

    expect(await selectOutboxItems(device.database)).toMatchObject([{ attempts: 0, wasSent: false }])
})

it('counts no attempt when the phone goes offline during the request', async () => {
    const { device, server } = await createPendingEdit()
    server.interceptOnce('POST /sync/push', () => {
        device.connectivity.setConnected(false)
        return failConnection()
    })

    await syncFully(device)

    expect(await selectOutboxItems(device.database)).toMatchObject([{ state: 'pending', attempts: 0 }])
})

it('does not push during the backoff', async () => {
    const { device, server } = await createPendingEdit()
    server.mode = 'down'
    await device.sync.syncDueItems()

    await device.sync.syncDueItems()

    expect(server.listPushedBatches()).toHaveLength(1)
})

it.each([
    [9, 0],
    [10, 1],
])('after %i attempts has %i failed items', async (attemptCount, failedCount) => {
    const { device, server } = await createPendingEdit()
    server.mode = 'down'

    await runCycles(device, attemptCount)

    expect(device.sync.getStatus()).toMatchObject({ failedCount, pendingCount: 1, lastFailure: 'connection' })
})

it('drains the outbox without a manual retry when the server recovers after 12 failed requests', async () => {
    const { device, server } = await createPendingEdit()
    server.mode = 'down'
    await runCycles(device, 12)
    server.mode = 'normal'

    await device.sync.syncDueItems()

    expect(device.sync.getStatus()).toMatchObject({ pendingCount: 0, lastFailure: null })
})
