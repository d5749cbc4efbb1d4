import { expect, it } from 'vitest'
import { listUnsyncedItems } from '@/db/outbox/summary'
import { getRecord } from '@/db/readRecords'
import { saveDayLog } from '@/db/repositories/dayLogs'
import { editDayLog } from '@/test/builders'
import { createErrorResponse, failConnection } from '@/test/inMemoryServer/inMemoryServer'
import { restartDevice, syncFully } from '@/test/testDevice'
import { createDeviceWithDayLog } from './fixtures'

async function createPendingPhoto() {
    const fixture = await createDeviceWithDayLog()
    const { device, dayLog } = fixture
    const photo = await device.photos.importImage('camera')
    await saveDayLog(device.database, { id: dayLog.id, values: dayLog, photos: [photo] })
    return { ...fixture, photo }
}

it('sends text, then registered steps, then photos', async () => {
    const { device, server, photo } = await createPendingPhoto()
    device.sync.registerStep(async () => void (await device.fetch(`${device.apiUrl}/pings`, { method: 'POST' })))

    await syncFully(device)

    expect(server.listRoutes()).toEqual(['POST /sync/push', 'POST /pings', `PUT /media/${photo.id}`])
})

it('completes the cycle when a registered step fails', async () => {
    const { device } = await createPendingPhoto()
    device.sync.registerStep(async () => failConnection())

    await syncFully(device)

    expect(device.sync.getStatus()).toMatchObject({ pendingCount: 0, lastFailure: null })
})

it('syncs text while a photo is in transfer', async () => {
    const { device, server, dayLog } = await createPendingPhoto()
    let notesDuringUpload: unknown
    server.interceptOnce('PUT /media', async (_, respond) => {
        await editDayLog(device.database, dayLog.id, { notes: 'Rain' })
        await device.sync.syncNow()
        notesDuringUpload = server.records.find('dayLog', dayLog.id)?.payload.notes
        return respond()
    })

    await syncFully(device)

    expect(notesDuringUpload).toBe('Rain')
})

it('counts a photo and reports its progress until it is uploaded', async () => {
    const { device, server, photo } = await createPendingPhoto()
    let statusDuringUpload: unknown
    server.interceptOnce('PUT /media', (_, respond) => {
        statusDuringUpload = device.sync.getStatus()
        return respond()
    })

    await syncFully(device)

    expect(statusDuringUpload).toMatchObject({ pendingCount: 1, photoUpload: { photoId: photo.id, fraction: 1 } })
    expect(device.sync.getStatus()).toMatchObject({ pendingCount: 0, photoUpload: null })
})

it.each([
    ['no connection', failConnection],
    ['a full disk on the server', () => createErrorResponse(507, 'storage_full')],
    ['a captive portal page', () => new Response('<html>Log in</html>')],
])('marks the upload failed after %s, and retries it after the backoff', async (_, createResponse) => {
    const { device, server, photo } = await createPendingPhoto()
    server.interceptOnce('PUT /media', createResponse)
    await syncFully(device)
    expect((await getRecord(device.database, 'photo', photo.id)).uploadState).toBe('failed')

    device.clock.advance(5000)
    await device.sync.syncDueItems()
    await device.sync.waitUntilIdle()

    expect((await getRecord(device.database, 'photo', photo.id)).uploadState).toBe('uploaded')
})

it('shows the reason for a refused photo and does not send it again', async () => {
    const { device, server } = await createPendingPhoto()
    server.interceptOnce('PUT /media', () => createErrorResponse(422, 'invalid_image'))
    await syncFully(device)

    await syncFully(device)

    expect(await listUnsyncedItems(device.database, 10)).toMatchObject([{ rejection: { code: 'invalid_image' } }])
})

it('rejects a photo whose file is missing', async () => {
    const { device } = await createPendingPhoto()
    device.photoFiles.getFiles(device.userId).clear()

    await syncFully(device)

    expect(await listUnsyncedItems(device.database, 10)).toMatchObject([{ rejection: { code: 'file_missing' } }])
})

it('does not upload a photo that was removed', async () => {
    const { device, server, dayLog, photo } = await createPendingPhoto()
    await saveDayLog(device.database, { id: dayLog.id, values: dayLog, removedPhotoIds: [photo.id] })

    await syncFully(device)

    expect(server.photoFiles.size).toBe(0)
})

it('displays and uploads a saved photo after the document directory has moved', async () => {
    const { device, server, photo } = await createPendingPhoto()
    device.photoFiles.rootUri = 'file:///moved'
    const restarted = await restartDevice(device)

    await syncFully(restarted)

    expect(await restarted.photos.getUri(photo, 'full')).toMatch(/^file:\/\/\/moved\//)
    expect(server.photoFiles.has(photo.id)).toBe(true)
})
