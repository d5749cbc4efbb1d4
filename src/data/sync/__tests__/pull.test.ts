import { describe, expect, it, vi } from 'vitest'
import { findRecord, getRecord, selectRecords } from '@/db/readRecords'
import { getDeviceSetting } from '@/db/repositories/deviceSettings'
import { saveHike, setSectionCompleted } from '@/db/repositories/hikes'
import { getProfile } from '@/db/repositories/profile'
import { createId } from '@/domain/ids'
import { createDayLog, createHike, createSection, editDayLog } from '@/test/builders'
import { failConnection } from '@/test/inMemoryServer/inMemoryServer'
import { createTestDevice, restartDevice, syncFully } from '@/test/testDevice'
import {
    addBacklog,
    createDeviceWithDayLog,
    createTwoDevices,
    DAY_MS,
    getNotes,
    HOUR_MS,
    syncSequentially,
} from './fixtures'

const UPDATED_AT = '2026-05-01T10:00:00Z'

describe('restoring', () => {
    it('gives a second phone the same records', async () => {
        const { otherDevice, dayLog } = await createTwoDevices()

        expect(await selectRecords(otherDevice.database, 'dayLog')).toEqual([dayLog])
    })

    it('delivers an edit that was made last week and pushed today', async () => {
        const { device, otherDevice, dayLog } = await createTwoDevices()
        await editDayLog(device.database, dayLog.id, { notes: 'Last week' })
        otherDevice.clock.advance(7 * DAY_MS)

        await syncSequentially(otherDevice, device, otherDevice)

        expect(await getNotes(otherDevice, dayLog.id)).toBe('Last week')
    })

    it('resumes after the last committed page', async () => {
        const { device, otherDevice, hike, server } = await createTwoDevices()
        await addBacklog(device, hike.id, 5)
        await syncFully(device)
        server.records.pageSize = 3
        server.interceptOnce('GET /sync/pull', (_, respond) => respond())
        server.interceptOnce('GET /sync/pull', failConnection)
        await syncFully(otherDevice)
        server.requests.length = 0

        await syncFully(otherDevice)

        expect(server.requests).toHaveLength(1)
        expect(await selectRecords(otherDevice.database, 'dayLog')).toHaveLength(6)
    })

    it('keeps the cursor when a page cannot be stored', async () => {
        const { device, otherDevice, hike } = await createTwoDevices()
        await addBacklog(device, hike.id, 50)
        await syncFully(device)
        const cursor = await getDeviceSetting(otherDevice.database, 'syncCursor')
        await otherDevice.database.getAll('PRAGMA max_page_count = 1')

        await syncFully(otherDevice)

        expect(await getDeviceSetting(otherDevice.database, 'syncCursor')).toBe(cursor)
        expect(otherDevice.sync.getStatus().lastFailure).toBe('storageFull')
    })
})

describe('a pulled record', () => {
    async function pullRecord(entity: string, payload: Record<string, string | number>) {
        const device = await createTestDevice()
        const recordId = createId()
        device.server.records.write({ entity, recordId, payload, updatedAt: UPDATED_AT })
        await syncFully(device)
        return { device, recordId }
    }

    it('is stored before its parent arrives, with defaults for omitted fields', async () => {
        const { device, recordId } = await pullRecord('dayLog', { hikeId: createId(), date: '2026-05-01', miles: 3 })

        expect(await findRecord(device.database, 'dayLog', recordId)).toMatchObject({
            notes: '',
            isDescending: false,
            updatedAt: '2026-05-01T10:00:00.000Z',
        })
    })

    it('can be edited before its parent arrives', async () => {
        const { device, recordId } = await pullRecord('dayLog', { hikeId: createId(), date: '2026-05-01', miles: 3 })

        await expect(editDayLog(device.database, recordId, { notes: 'Rain' })).resolves.toMatchObject({ notes: 'Rain' })
    })

    it('of an unknown entity does not stop the sync', async () => {
        const { device } = await pullRecord('gearItem', { name: 'Stove' })

        expect(device.sync.getStatus().lastFailure).toBeNull()
    })

    it('notifies the change subscribers', async () => {
        const { device, otherDevice } = await createTwoDevices()
        const listener = vi.fn()
        otherDevice.sync.subscribeToChanges(listener)
        await createHike(device.database)

        await syncSequentially(device, otherDevice)

        expect(listener).toHaveBeenCalledOnce()
    })
})

it('does not notify the change subscribers in an idle cycle', async () => {
    const device = await createTestDevice()
    const listener = vi.fn()
    device.sync.subscribeToChanges(listener)

    await syncFully(device)

    expect(listener).not.toHaveBeenCalled()
})

describe('local edits', () => {
    it('keeps a section completed when a pull in flight returns an older copy', async () => {
        const { device, otherDevice, hike, server } = await createTwoDevices()
        const section = await createSection(device.database, hike.id)
        await syncSequentially(device, otherDevice)
        await saveHike(otherDevice.database, { id: hike.id, values: hike, sections: [{ ...section, name: 'GA' }] })
        await syncFully(otherDevice)
        device.clock.advance(HOUR_MS)
        server.interceptOnce('GET /sync/pull', async (_, respond) => {
            await setSectionCompleted(device.database, section.id, true)
            return respond()
        })

        await syncFully(device)

        expect((await getRecord(device.database, 'section', section.id)).completed).toBe(true)
    })

    it('keeps a row that has a failed item, although the pulled row is newer', async () => {
        const { device, otherDevice, dayLog, server } = await createTwoDevices()
        server.records.rejectItem = ({ payload }) =>
            payload.notes === 'Mine' ? { code: 'invalid', message: '' } : null
        await editDayLog(device.database, dayLog.id, { notes: 'Mine' })
        otherDevice.clock.advance(HOUR_MS)
        await editDayLog(otherDevice.database, dayLog.id, { notes: 'Theirs' })

        await syncSequentially(otherDevice, device)

        expect(await getNotes(device, dayLog.id)).toBe('Mine')
    })
})

describe('after a completed pull', () => {
    it('records a milestone that two phones reached together, once', async () => {
        const { device, otherDevice, hike, server } = await createTwoDevices()
        await createDayLog(device.database, hike.id, { date: '2026-05-01', miles: 50 })
        await createDayLog(otherDevice.database, hike.id, { date: '2026-05-02', miles: 50 })

        await syncSequentially(device, otherDevice, device)

        expect(server.records.list('milestone')).toMatchObject([{ payload: { kind: 'miles_100' } }])
    })

    it("stores the device's time zone once, although another phone is in a different zone", async () => {
        const { device, otherDevice } = await createTwoDevices()
        const movedDevice = await restartDevice({ ...device, getTimeZone: () => 'America/Denver' })

        await syncSequentially(movedDevice, otherDevice, movedDevice)

        expect((await getProfile(otherDevice.database)).timeZone).toBe('America/Denver')
    })
})

describe('a server restored from an older backup', () => {
    async function restoreServer() {
        const fixture = await createDeviceWithDayLog()
        const { device, server } = fixture
        const restoreBackup = server.records.createBackup()
        const lostHike = await createHike(device.database)
        const lostLog = await createDayLog(device.database, lostHike.id, {}, [
            await device.photos.importImage('camera'),
        ])
        await editDayLog(device.database, fixture.dayLog.id, { notes: 'Edited' })
        await syncFully(device)
        restoreBackup()
        server.photoFiles.clear()
        return { ...fixture, lostLog }
    }

    it('deletes and reverts nothing on the phone, even in a full pull', async () => {
        const { device } = await restoreServer()
        const dayLogs = await selectRecords(device.database, 'dayLog')
        await device.database.transact((transaction) => transaction.run('DELETE FROM deviceSettings'))

        await syncFully(device)

        expect(await selectRecords(device.database, 'dayLog')).toEqual(dayLogs)
    })

    it('receives the lost records and photos through repair', async () => {
        const { device, server, dayLog, lostLog } = await restoreServer()

        await device.sync.repair()
        await device.sync.waitUntilIdle()

        expect(server.records.find('dayLog', dayLog.id)?.payload.notes).toBe('Edited')
        expect(server.records.find('dayLog', lostLog.id)).toBeDefined()
        expect(server.photoFiles.size).toBe(1)
    })

    it('accepts, after repair, an edit that it had rejected for a missing hike', async () => {
        const { device, server, lostLog } = await restoreServer()
        await editDayLog(device.database, lostLog.id, { notes: 'Later' })
        await syncFully(device)

        await device.sync.repair()

        expect(server.records.find('dayLog', lostLog.id)?.payload.notes).toBe('Later')
    })
})
