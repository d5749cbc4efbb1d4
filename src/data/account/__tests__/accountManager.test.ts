import { describe, expect, it, vi } from 'vitest'
import { selectOutboxItems } from '@/db/outbox/items'
import { selectRecords } from '@/db/readRecords'
import { getDeviceSetting } from '@/db/repositories/deviceSettings'
import { saveDraft } from '@/db/repositories/drafts'
import { updatePrivacy } from '@/db/repositories/privacy'
import { getProfile } from '@/db/repositories/profile'
import { createId } from '@/domain/ids'
import { createDayLog, createHike, createTrailGhost } from '@/test/builders'
import { createErrorResponse, InMemoryServer, TEST_CREDENTIALS } from '@/test/inMemoryServer/inMemoryServer'
import {
    createTestDevice,
    createTestEnvironment,
    getOpenAccount,
    restartDevice,
    syncFully,
    type TestDevice,
} from '@/test/testDevice'
import { ConnectionError } from '../../api/errors'
import { createAccountManager } from '../accountManager'

function createSignedOutManager() {
    const server = new InMemoryServer()
    return { server, manager: createAccountManager(createTestEnvironment(server.fetch)) }
}

function hasLocalData({ sqlite, photoFiles, userId }: TestDevice): boolean {
    return sqlite.databases.size + photoFiles.getFiles(userId).size > 0
}

/** `restore` waits for the transitions that are already queued. */
async function syncWithUnauthorized(device: TestDevice, code: string) {
    device.server.interceptOnce('', () => createErrorResponse(401, code))
    await syncFully(device)
    await device.manager.restore()
}

describe('signing up and in', () => {
    it('has the profile before the first sync', async () => {
        const { manager } = createSignedOutManager()

        await manager.signUp({ ...TEST_CREDENTIALS, trailName: 'Sprout' })

        expect((await getProfile(getOpenAccount(manager).database)).trailName).toBe('Sprout')
    })

    it('reports a taken trail name', async () => {
        const { manager } = createSignedOutManager()

        await expect(manager.signUp({ ...TEST_CREDENTIALS, trailName: 'Pockets' })).rejects.toMatchObject({
            status: 409,
            code: 'trail_name_taken',
        })
    })

    it('reports an unreachable server as ConnectionError', async () => {
        const { manager, server } = createSignedOutManager()
        server.mode = 'down'

        await expect(manager.signIn(TEST_CREDENTIALS)).rejects.toBeInstanceOf(ConnectionError)
    })

    it('starts with location sharing paused on a new phone', async () => {
        const device = await createTestDevice()
        await updatePrivacy(device.database, { sharingEnabled: true })
        await syncFully(device)

        const { database } = await createTestDevice(device.server)

        expect(await getDeviceSetting(database, 'isLocationPaused')).toBe(true)
    })

    it("shows a second account nothing of the first account's unsynced data", async () => {
        const device = await createTestDevice()
        await createHike(device.database)
        await device.manager.signOut()
        const manager = createAccountManager({ ...device, fetch: new InMemoryServer(createId()).fetch })

        await manager.signIn(TEST_CREDENTIALS)

        expect(await selectRecords(getOpenAccount(manager).database, 'hike')).toEqual([])
    })
})

describe('restoring', () => {
    it('opens the logbook while offline', async () => {
        const device = await createTestDevice()
        const hike = await createHike(device.database)
        device.connectivity.setConnected(false)

        expect(await selectRecords((await restartDevice(device)).database, 'hike')).toEqual([hike])
    })

    it('uses a renewed token after a restart', async () => {
        const device = await createTestDevice()
        device.server.interceptOnce('GET /sync/pull', async (_, respond) => {
            return new Response((await respond()).body, { headers: { 'Renewed-Token': 'renewed' } })
        })
        await syncFully(device)

        expect((await restartDevice(device)).getToken()).toBe('renewed')
    })

    it('asks to sign in when the keychain has outlived the database', async () => {
        const device = await createTestDevice()
        device.sqlite.databases.clear()
        const manager = createAccountManager(device)

        await manager.restore()

        expect(manager.getState().status).toBe('signedOut')
    })
})

describe('the background task', () => {
    it('syncs text and photos in a new process', async () => {
        const device = await createTestDevice()
        await createTrailGhost(device.database, 'Lantern', await device.photos.importImage('camera'))

        expect(await createAccountManager(device).syncInBackground()).toBe(true)
        expect(device.server.photoFiles.size).toBe(1)
    })

    it('uses the account that the UI has open', async () => {
        const { manager, database } = await createTestDevice()

        await manager.syncInBackground()

        expect(getOpenAccount(manager).database).toBe(database)
    })

    it('leaves the hiker signed in, with the outbox intact, when the keychain read throws', async () => {
        const device = await createTestDevice()
        await createHike(device.database)
        vi.spyOn(device.secureStorage, 'get').mockRejectedValueOnce(new Error('User interaction is not allowed'))
        const manager = createAccountManager(device)
        expect(await manager.syncInBackground()).toBe(false)

        await manager.restore()

        expect(await selectOutboxItems(getOpenAccount(manager).database)).toHaveLength(1)
    })
})

describe('a 401', () => {
    it('clears the token and returns to sign-in', async () => {
        const device = await createTestDevice()

        await syncWithUnauthorized(device, 'unauthorized')

        expect(device.manager.getState()).toMatchObject({ status: 'signedOut', reason: 'sessionExpired' })
        expect(device.secureStorage.values.size).toBe(0)
    })

    it('keeps the outbox and the photos for the next sign-in', async () => {
        const device = await createTestDevice()
        const photo = await device.photos.importImage('camera')
        await createDayLog(device.database, (await createHike(device.database)).id, {}, [photo])
        await syncWithUnauthorized(device, 'unauthorized')

        await device.manager.signIn(TEST_CREDENTIALS)
        await syncFully(getOpenAccount(device.manager))

        expect(device.server.photoFiles.has(photo.id)).toBe(true)
    })

    it('erases the local data if the account was deleted', async () => {
        const device = await createTestDevice()
        await createTrailGhost(device.database, 'Lantern', await device.photos.importImage('camera'))

        await syncWithUnauthorized(device, 'account_deleted')

        expect(hasLocalData(device)).toBe(false)
    })
})

describe('signing out', () => {
    it('works offline, and erases the local data if all of it is synced', async () => {
        const device = await createTestDevice()
        device.connectivity.setConnected(false)

        await device.manager.signOut()

        expect(device.manager.getState().status).toBe('signedOut')
        expect(hasLocalData(device)).toBe(false)
    })

    it('revokes the token on the server', async () => {
        const { manager, server } = await createTestDevice()

        await manager.signOut()

        await vi.waitFor(() => expect(server.listRoutes()).toEqual(['POST /auth/signout']))
    })

    it('keeps the local data if a change is unsynced', async () => {
        const device = await createTestDevice()
        await createHike(device.database)

        await device.manager.signOut()

        expect(hasLocalData(device)).toBe(true)
    })

    it('keeps the local data if there is a draft', async () => {
        const device = await createTestDevice()
        await saveDraft(device.database, 'day', { values: {}, photos: [], baseUpdatedAt: null })

        await device.manager.signOut()

        expect(hasLocalData(device)).toBe(true)
    })

    it('does not wait for a slow request', async () => {
        const { manager, server, sync } = await createTestDevice()
        server.mode = 'slow'
        void sync.syncNow()
        await vi.waitFor(() => expect(server.requests).toHaveLength(1))
        server.mode = 'normal'

        await manager.signOut()

        expect(manager.getState().status).toBe('signedOut')
    })
})

describe('deleting the account', () => {
    it('erases unsynced local data too', async () => {
        const device = await createTestDevice()
        await createHike(device.database)

        await device.manager.deleteAccount()

        expect(hasLocalData(device)).toBe(false)
    })

    it('changes nothing if the server is unreachable', async () => {
        const { manager, server } = await createTestDevice()
        server.mode = 'down'

        await expect(manager.deleteAccount()).rejects.toBeInstanceOf(ConnectionError)

        expect(manager.getState().status).toBe('signedIn')
    })
})
