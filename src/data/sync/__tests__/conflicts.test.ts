import { describe, expect, it } from 'vitest'
import { getRecord } from '@/db/readRecords'
import { listConflictCopies } from '@/db/repositories/conflictCopies'
import { saveDayLog } from '@/db/repositories/dayLogs'
import { deleteRecord, listRecentlyDeleted, restoreRecord } from '@/db/repositories/deletions'
import { saveTrailGhost } from '@/db/repositories/trailGhosts'
import { createHike, createTrailGhost, editDayLog } from '@/test/builders'
import { syncFully, type TestDevice } from '@/test/testDevice'
import { createDeviceWithDayLog, createTwoDevices, DAY_MS, getNotes, HOUR_MS, syncSequentially } from './fixtures'

async function listCopiedNotes({ database }: TestDevice, dayLogId: string) {
    return (await listConflictCopies(database, dayLogId)).map(({ notes }) => notes)
}

describe('concurrent edits', () => {
    async function createConflict() {
        const fixture = await createTwoDevices()
        const { device, otherDevice, dayLog } = fixture
        await editDayLog(device.database, dayLog.id, { notes: 'Older' })
        otherDevice.clock.advance(HOUR_MS)
        await editDayLog(otherDevice.database, dayLog.id, { notes: 'Newer' })
        await syncSequentially(otherDevice, device)
        return fixture
    }

    it('shows the newer text and keeps the older as a conflict copy', async () => {
        const { device, dayLog } = await createConflict()

        expect(await getNotes(device, dayLog.id)).toBe('Newer')
        expect(await listCopiedNotes(device, dayLog.id)).toEqual(['Older'])
    })

    it('removes a resolved conflict copy from the other phone', async () => {
        const { device, otherDevice, dayLog } = await createConflict()
        const resolvedConflictCopyIds = (await listConflictCopies(device.database, dayLog.id)).map(({ id }) => id)

        await saveDayLog(device.database, {
            id: dayLog.id,
            values: { ...dayLog, notes: 'Both' },
            resolvedConflictCopyIds,
        })
        await syncSequentially(device, otherDevice)

        expect(await listCopiedNotes(otherDevice, dayLog.id)).toEqual([])
    })

    it('keeps the text that arrived while a draft was open', async () => {
        const { device, otherDevice, dayLog } = await createTwoDevices()
        await editDayLog(otherDevice.database, dayLog.id, { notes: 'Theirs' })
        await syncSequentially(otherDevice, device)

        const values = { ...dayLog, notes: 'Draft' }
        await saveDayLog(device.database, { id: dayLog.id, values, baseUpdatedAt: dayLog.updatedAt })
        await syncFully(device)

        expect(await listCopiedNotes(device, dayLog.id)).toEqual(['Theirs'])
    })

    it('lets an edit win over the version from a clock that is an hour fast, without a conflict copy', async () => {
        const { device, otherDevice, dayLog } = await createTwoDevices()
        device.clock.advance(HOUR_MS)
        await editDayLog(device.database, dayLog.id, { notes: 'Fast clock' })
        await syncSequentially(device, otherDevice)

        await editDayLog(otherDevice.database, dayLog.id, { notes: 'Correct clock' })
        await syncSequentially(otherDevice, device)

        expect(await getNotes(device, dayLog.id)).toBe('Correct clock')
        expect(await listCopiedNotes(device, dayLog.id)).toEqual([])
    })
})

describe('two edits with the same timestamp', () => {
    /** Neither clock is past the original, so both phones add 1 ms to it. The other phone pushes first. */
    async function createTie() {
        const fixture = await createTwoDevices()
        await editDayLog(fixture.otherDevice.database, fixture.dayLog.id, { notes: 'Theirs' })
        await syncFully(fixture.otherDevice)
        return {
            ...fixture,
            myVersion: await editDayLog(fixture.device.database, fixture.dayLog.id, { notes: 'Mine' }),
        }
    }

    it('keeps the stored row', async () => {
        const { device, dayLog } = await createTie()

        await syncFully(device)

        expect(await getNotes(device, dayLog.id)).toBe('Theirs')
    })

    it('keeps the stored text when the losing edit is edited again during its push', async () => {
        const { device, dayLog, server } = await createTie()
        server.interceptOnce('POST /sync/push', async (_, respond) => {
            await editDayLog(device.database, dayLog.id, { notes: 'Mine again' })
            return respond()
        })

        await syncFully(device)

        expect(await listCopiedNotes(device, dayLog.id)).toContain('Theirs')
    })

    it('keeps the stored text when an editor that was opened on the losing edit saves', async () => {
        const { device, myVersion } = await createTie()
        await syncFully(device)

        const values = { ...myVersion, notes: 'Mine again' }
        await saveDayLog(device.database, { id: myVersion.id, values, baseUpdatedAt: myVersion.updatedAt })
        await syncFully(device)

        expect(await listCopiedNotes(device, myVersion.id)).toContain('Theirs')
    })
})

describe('deletes', () => {
    it('shows on both phones an edit at 11:00 of a log that was deleted at 10:00', async () => {
        const { device, otherDevice, dayLog } = await createTwoDevices()
        device.clock.setTime('2026-05-21T10:00:00Z')
        await deleteRecord(device.database, 'dayLog', dayLog.id)
        otherDevice.clock.setTime('2026-05-21T11:00:00Z')
        const edited = await editDayLog(otherDevice.database, dayLog.id, { notes: 'Edited' })

        await syncSequentially(device, otherDevice, device)

        for (const { database } of [device, otherDevice]) {
            expect(await getRecord(database, 'dayLog', dayLog.id)).toEqual(edited)
        }
    })

    it('restores a replaced photo when a newer edit of its ghost still shows it', async () => {
        const { device, otherDevice } = await createTwoDevices()
        const photo = await device.photos.importImage('camera')
        const ghost = await createTrailGhost(device.database, 'Lantern', photo)
        await syncSequentially(device, otherDevice)
        await saveTrailGhost(device.database, { id: ghost.id, values: ghost, photo: null })
        otherDevice.clock.advance(HOUR_MS)
        await saveTrailGhost(otherDevice.database, { id: ghost.id, values: { name: 'Renamed' }, photo })

        await syncSequentially(device, otherDevice, device)

        expect((await getRecord(device.database, 'photo', photo.id)).deletedAt).toBeNull()
    })

    it('marks only the hike when a hike is deleted', async () => {
        const { device, hike, server } = await createDeviceWithDayLog()

        await deleteRecord(device.database, 'hike', hike.id)
        await syncFully(device)

        expect(server.listPushedBatches()).toMatchObject([[{ entity: 'hike', op: 'delete' }]])
    })

    it('restores an active hike as planned if another has become active', async () => {
        const { device, hike } = await createDeviceWithDayLog()
        await deleteRecord(device.database, 'hike', hike.id)
        await createHike(device.database, { status: 'active' })

        await restoreRecord(device.database, 'hike', hike.id)

        expect(await getRecord(device.database, 'hike', hike.id)).toMatchObject({ status: 'planned', deletedAt: null })
    })

    it.each([
        [29, 1],
        [31, 0],
    ])('%i days after the server received an old deletion, lists %i restorable records', async (dayCount, count) => {
        const { device, dayLog } = await createDeviceWithDayLog()
        await deleteRecord(device.database, 'dayLog', dayLog.id)
        device.clock.advance(40 * DAY_MS)
        await syncFully(device)

        device.clock.advance(dayCount * DAY_MS)

        expect(await listRecentlyDeleted(device.database)).toHaveLength(count)
    })

    it('keeps a deletion restorable for as long as it is unsynced', async () => {
        const { device, dayLog } = await createDeviceWithDayLog()
        await deleteRecord(device.database, 'dayLog', dayLog.id)

        device.clock.advance(40 * DAY_MS)

        expect(await listRecentlyDeleted(device.database)).toMatchObject([{ id: dayLog.id, expiresAt: null }])
    })
})
