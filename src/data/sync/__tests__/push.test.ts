import { afterEach, describe, expect, it, vi } from 'vitest'
import { selectOutboxItems } from '@/db/outbox/items'
import { createDayLog, createHike, editDayLog } from '@/test/builders'
import { createErrorResponse, failConnection } from '@/test/inMemoryServer/inMemoryServer'
import { restartDevice, syncFully } from '@/test/testDevice'
import { addBacklog, createDeviceWithDayLog, createTwoDevices } from './fixtures'

const REJECTION = { code: 'validation_failed', message: 'name is invalid' }

afterEach(() => vi.useRealTimers())

describe('requests', () => {
    it('uses one request for an idle cycle', async () => {
        const { device, server } = await createDeviceWithDayLog()

        await syncFully(device)

        expect(server.listRoutes()).toEqual(['GET /sync/pull'])
    })

    it("uses one request for a week's backlog", async () => {
        const { device, hike, server } = await createDeviceWithDayLog()
        await addBacklog(device, hike.id, 7)

        await syncFully(device)

        expect(server.listRoutes()).toEqual(['POST /sync/push'])
    })

    it('pulls after the push if another phone has changed something', async () => {
        const { device, otherDevice, hike, server } = await createTwoDevices()
        await createHike(otherDevice.database)
        await syncFully(otherDevice)
        await addBacklog(device, hike.id, 7)
        server.requests.length = 0

        await syncFully(device)

        expect(server.listRoutes()).toEqual(['POST /sync/push', 'GET /sync/pull'])
    })

    it('does not pull the records that it has pushed', async () => {
        const { device, server } = await createDeviceWithDayLog()

        await syncFully(device)

        expect(server.records.pull(server.requests[0]?.query.get('since') ?? null).changes).toEqual([])
    })
})

describe('batches', () => {
    it('keeps each compressed batch within 64 KB', async () => {
        const { device, hike, server } = await createDeviceWithDayLog()
        await addBacklog(device, hike.id, 400)

        await syncFully(device)

        expect(server.requests.map(({ bytes }) => bytes.length <= 64 * 1024)).toEqual([true, true, true])
    })

    it('keeps each batch within 500 items', async () => {
        const { device, hike, server } = await createDeviceWithDayLog()
        await addBacklog(device, hike.id, 600, 0)

        await syncFully(device)

        expect(server.listPushedBatches().map((items) => items.length)).toEqual([500, 100])
    })

    it('sends an edit made during a push in a batch of its own', async () => {
        const { device, dayLog, server } = await createDeviceWithDayLog()
        await editDayLog(device.database, dayLog.id, { notes: 'Rain' })
        server.interceptOnce('POST /sync/push', async () => {
            await editDayLog(device.database, dayLog.id, { notes: 'Snow' })
            return failConnection()
        })
        await syncFully(device)

        await syncFully(device)

        const batches = server.listPushedBatches().map((items) => items.map(({ payload }) => payload.notes))
        expect(batches).toEqual([['Rain'], ['Rain'], ['Snow']])
    })

    it('halves the batch after a 413 from a proxy', async () => {
        const { device, hike, server } = await createDeviceWithDayLog()
        await addBacklog(device, hike.id, 40)
        server.interceptOnce('POST /sync/push', () => new Response('<html>', { status: 413 }))

        await syncFully(device)

        expect(server.requests[1]?.bytes.length).toBeLessThanOrEqual((server.requests[0]?.bytes.length ?? 0) / 2)
        expect(device.sync.getStatus().pendingCount).toBe(0)
    })

    it('halves the batch after a timeout', async () => {
        const { device, hike, server } = await createDeviceWithDayLog()
        await addBacklog(device, hike.id, 40)
        vi.useFakeTimers()
        server.mode = 'slow'
        await Promise.all([syncFully(device), vi.advanceTimersByTimeAsync(60_000)])
        server.mode = 'normal'

        await syncFully(device)

        expect(server.requests[1]?.bytes.length).toBeLessThanOrEqual((server.requests[0]?.bytes.length ?? 0) / 2)
    })
})

describe('a lost response', () => {
    it('leaves no conflict copy when the item is sent again after a restart', async () => {
        const { device, dayLog, server } = await createDeviceWithDayLog()
        await editDayLog(device.database, dayLog.id, { notes: 'Rain' })
        server.interceptOnce('POST /sync/push', (_, respond) => respond().then(failConnection))
        await syncFully(device)
        await editDayLog(device.database, dayLog.id, { notes: 'Snow' })

        await syncFully(await restartDevice(device))

        expect(server.records.find('dayLog', dayLog.id)?.payload.notes).toBe('Snow')
        expect(server.records.list('conflictCopy')).toEqual([])
    })

    it('sends an item again that was in flight when the process died', async () => {
        const { device, dayLog, server } = await createDeviceWithDayLog()
        await editDayLog(device.database, dayLog.id, { notes: 'Rain' })
        await device.database.transact((transaction) => transaction.run("UPDATE outbox SET state = 'sending'"))

        await syncFully(await restartDevice(device))

        expect(server.records.find('dayLog', dayLog.id)?.payload.notes).toBe('Rain')
    })
})

describe('a rejected item', () => {
    async function createRejectedHike() {
        const fixture = await createDeviceWithDayLog()
        const { device, server } = fixture
        server.records.rejectItem = ({ payload }) => (payload.name === 'Invalid' ? REJECTION : null)
        const rejectedHike = await createHike(device.database, { name: 'Invalid' })
        const child = await createDayLog(device.database, rejectedHike.id)
        await editDayLog(device.database, fixture.dayLog.id, { notes: 'Unrelated' })
        await syncFully(device)
        return { ...fixture, rejectedHike, child }
    }

    it('fails at once with its reason, and blocks only its children', async () => {
        const { device, rejectedHike, child } = await createRejectedHike()

        expect(await selectOutboxItems(device.database)).toMatchObject([
            { recordId: rejectedHike.id, state: 'failed', rejection: REJECTION },
            { recordId: child.id, state: 'pending' },
        ])
    })

    it('is not sent again without a retry', async () => {
        const { device, server } = await createRejectedHike()

        await syncFully(device)

        expect(server.listPushedBatches()).toHaveLength(1)
    })

    it('syncs with its children on retry', async () => {
        const { device, server, child } = await createRejectedHike()
        server.records.rejectItem = () => null

        await device.sync.retryFailed()

        expect(server.records.find('dayLog', child.id)).toBeDefined()
    })

    it('is replaced by an edit made while it was in flight', async () => {
        const { device, dayLog, server } = await createDeviceWithDayLog()
        server.records.rejectItem = ({ payload }) => (payload.notes === 'Invalid' ? REJECTION : null)
        await editDayLog(device.database, dayLog.id, { notes: 'Invalid' })
        server.interceptOnce('POST /sync/push', async (_, respond) => {
            await editDayLog(device.database, dayLog.id, { notes: 'Valid' })
            return respond()
        })

        await syncFully(device)

        expect(server.listPushedBatches()[1]).toMatchObject([{ baseUpdatedAt: dayLog.updatedAt }])
        expect(await selectOutboxItems(device.database)).toEqual([])
    })

    it('is isolated from a batch that the server refuses as a whole', async () => {
        const { device, server } = await createDeviceWithDayLog()
        const refusedHike = await createHike(device.database)
        await createHike(device.database)
        for (let count = 0; count < 2; count++) {
            server.interceptOnce('POST /sync/push', () => createErrorResponse(400, 'bad_request'))
        }

        await syncFully(device)

        expect(await selectOutboxItems(device.database)).toMatchObject([{ recordId: refusedHike.id, state: 'failed' }])
    })
})
