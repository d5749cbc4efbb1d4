import { describe, expect, it } from 'vitest'
import { updatePrivacy } from '@/db/repositories/privacy'
import { updateProfile } from '@/db/repositories/profile'
import { createErrorResponse } from '@/test/inMemoryServer/inMemoryServer'
import { createSocialServer } from '@/test/socialBuilders'
import { createTestDevice, syncFully } from '@/test/testDevice'
import { deleteAllPings } from '../deletePings'
import { getRecordingStatus, listQueuedPings, recordPosition } from '../pingQueue'
import { sendQueuedPings } from '../sendQueuedPings'

/** Returns a synced phone with two queued pings, which sends them in each sync cycle. */
async function createDeviceWithPings() {
    const device = await createTestDevice(createSocialServer())
    await updatePrivacy(device.database, { sharingEnabled: true })
    await syncFully(device)
    for (const latitude of [36, 37]) await recordPosition(device.database, { latitude, longitude: -82, accuracyM: 8 })
    device.sync.registerStep(async () => void (await sendQueuedPings(device, device.appState)))
    device.server.requests.length = 0
    return device
}

describe('sendQueuedPings', () => {
    it('posts the queue in one request', async () => {
        const device = await createDeviceWithPings()

        await sendQueuedPings(device, device.appState)

        expect(device.server.requests).toMatchObject([{ json: { pings: [{ lat: 36 }, { lat: 37 }] } }])
    })

    it('empties the queue and stores the time of sending', async () => {
        const device = await createDeviceWithPings()

        await syncFully(device)

        const lastSentAt = device.clock.getCurrentTime().toISOString()
        expect(await getRecordingStatus(device.database)).toMatchObject({ queuedPingCount: 0, lastSentAt })
    })

    it('posts nothing in a background sync', async () => {
        const device = await createDeviceWithPings()
        device.appState.setForeground(false)

        await syncFully(device)

        expect(device.server.listRoutes()).not.toContain('POST /pings/batch')
    })

    it('posts nothing while a privacy change is unsent', async () => {
        const device = await createDeviceWithPings()
        await updatePrivacy(device.database, { locationVisibility: 'broad' })

        await sendQueuedPings(device, device.appState)

        expect(device.server.requests).toEqual([])
    })

    it('posts after the privacy change and before photos', async () => {
        const device = await createDeviceWithPings()
        const avatar = await device.photos.importImage('file:///camera.jpg')
        await updateProfile(device.database, { avatar })
        await updatePrivacy(device.database, { locationVisibility: 'broad' })

        await syncFully(device)

        const writeRoutes = device.server.listRoutes().filter((route) => !route.startsWith('GET'))
        expect(writeRoutes).toEqual(['POST /sync/push', 'POST /pings/batch', `PUT /media/${avatar.id}`])
    })

    it('keeps the queue after a server error', async () => {
        const device = await createDeviceWithPings()
        device.server.handlers.set('POST /pings/batch', () => createErrorResponse(503, 'unavailable'))

        await syncFully(device)

        expect(await listQueuedPings(device.database)).toHaveLength(2)
    })

    it('drops the queue as unsent when the server has sharing off', async () => {
        const device = await createDeviceWithPings()
        device.server.handlers.set('POST /pings/batch', () => createErrorResponse(409, 'sharing_disabled'))

        await syncFully(device)

        expect(await getRecordingStatus(device.database)).toMatchObject({ queuedPingCount: 0, lastSentAt: null })
    })
})

describe('deleteAllPings', () => {
    it('also drops the unsent pings', async () => {
        const device = await createDeviceWithPings()
        device.server.handlers.set('DELETE /pings', () => new Response(null, { status: 204 }))

        await deleteAllPings(device)

        expect(await listQueuedPings(device.database)).toEqual([])
    })
})
