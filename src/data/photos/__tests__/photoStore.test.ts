import { describe, expect, it } from 'vitest'
import { StorageFullError } from '@/db/errors'
import { saveDayLog } from '@/db/repositories/dayLogs'
import { findDraft, saveDraft } from '@/db/repositories/drafts'
import { createDayLog, createHike } from '@/test/builders'
import { createTestDevice, restartDevice, syncFully, type TestDevice } from '@/test/testDevice'
import { ConnectionError } from '../../api/errors'

async function createSyncedPhoto() {
    const device = await createTestDevice()
    const photo = await device.photos.importImage('camera')
    const dayLog = await createDayLog(device.database, (await createHike(device.database)).id, {}, [photo])
    await syncFully(device)
    return { device, photo, dayLog }
}

function listFiles(device: TestDevice) {
    return [...device.photoFiles.getFiles(device.userId).keys()]
}

describe('on a restored phone', () => {
    async function createRestoredDevice() {
        const { device, photo } = await createSyncedPhoto()
        return { device: await createTestDevice(device.server), photo: { id: photo.id } }
    }

    it('downloads no photo during the sync', async () => {
        expect(listFiles((await createRestoredDevice()).device)).toEqual([])
    })

    it('downloads a thumbnail once for concurrent requests', async () => {
        const { device, photo } = await createRestoredDevice()

        await Promise.all([device.photos.getUri(photo, 'thumbnail'), device.photos.getUri(photo, 'thumbnail')])

        expect(device.server.requests.map(({ query }) => query.get('size'))).toEqual(['thumbnail'])
    })

    it.each(['thumbnail', 'full'] as const)('keeps a downloaded %s image for offline use', async (size) => {
        const { device, photo } = await createRestoredDevice()
        const uri = await device.photos.getUri(photo, size)
        device.connectivity.setConnected(false)
        const restarted = await restartDevice(device)

        await restarted.photos.removeOrphanFiles()

        expect(await restarted.photos.getUri(photo, size)).toBe(uri)
    })

    it('fails with ConnectionError for a photo that is not on disk while offline', async () => {
        const { device, photo } = await createRestoredDevice()
        device.connectivity.setConnected(false)

        await expect(device.photos.getUri(photo, 'full')).rejects.toBeInstanceOf(ConnectionError)
    })
})

describe('clean-up', () => {
    async function restartAndCleanUp(device: TestDevice) {
        await (await restartDevice(device)).photos.removeOrphanFiles()
    }

    it('removes a file that no record or draft names', async () => {
        const device = await createTestDevice()
        await device.photos.importImage('camera')

        await restartAndCleanUp(device)

        expect(listFiles(device)).toEqual([])
    })

    it('keeps a file that this process has just imported', async () => {
        const device = await createTestDevice()
        const photo = await device.photos.importImage('camera')

        await device.photos.removeOrphanFiles()

        expect(listFiles(device)).toEqual([photo.localPath])
    })

    it('keeps a draft and its photo after process death', async () => {
        const device = await createTestDevice()
        const draft = {
            values: { notes: 'Rain' },
            photos: [await device.photos.importImage('camera')],
            baseUpdatedAt: null,
        }
        await saveDraft(device.database, 'day', draft)

        await restartAndCleanUp(device)

        expect(await findDraft(device.database, 'day')).toEqual(draft)
        expect(listFiles(device)).toHaveLength(1)
    })

    it.each([
        [29, 1],
        [31, 0],
    ])('%i days after a photo was deleted, keeps %i files', async (dayCount, fileCount) => {
        const { device, photo, dayLog } = await createSyncedPhoto()
        await saveDayLog(device.database, { id: dayLog.id, values: dayLog, removedPhotoIds: [photo.id] })
        await syncFully(device)
        device.clock.advance(dayCount * 86_400_000)

        await restartAndCleanUp(device)

        expect(listFiles(device)).toHaveLength(fileCount)
    })
})

it('fails an import on a full disk with StorageFullError', async () => {
    const device = await createTestDevice()
    device.photoFiles.getFiles(device.userId).set = () => {
        throw new Error('write failed: ENOSPC (No space left on device)')
    }

    await expect(device.photos.importImage('camera')).rejects.toBeInstanceOf(StorageFullError)
})
