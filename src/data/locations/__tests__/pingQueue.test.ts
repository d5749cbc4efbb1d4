import { describe, expect, it } from 'vitest'
import { setDeviceSetting } from '@/db/repositories/deviceSettings'
import { updatePrivacy } from '@/db/repositories/privacy'
import { createTestDatabase } from '@/test/testDatabase'
import { listQueuedPings, recordPosition } from '../pingQueue'

const createPosition = (latitude = 36) => ({ latitude, longitude: -82, accuracyM: 8 })

async function createSharingDatabase(privacy = {}) {
    const database = await createTestDatabase()
    await updatePrivacy(database, { sharingEnabled: true, ...privacy })
    return database
}

describe('recordPosition', () => {
    it('queues nothing while sharing is off', async () => {
        const database = await createTestDatabase()

        await recordPosition(database, createPosition())

        expect(await listQueuedPings(database)).toEqual([])
    })

    it('queues nothing while paused', async () => {
        const database = await createSharingDatabase()
        await setDeviceSetting(database, 'isLocationPaused', true)

        await recordPosition(database, createPosition())

        expect(await listQueuedPings(database)).toEqual([])
    })

    it('queues one ping for two concurrent reports of one position', async () => {
        const database = await createSharingDatabase()

        await Promise.all([recordPosition(database, createPosition()), recordPosition(database, createPosition())])

        expect(await listQueuedPings(database)).toHaveLength(1)
    })

    it('keeps the newest 20 pings', async () => {
        const database = await createSharingDatabase()
        const latitudes = Array.from({ length: 23 }, (_, index) => 30 + index)

        for (const latitude of latitudes) await recordPosition(database, createPosition(latitude))

        expect((await listQueuedPings(database)).map(({ lat }) => lat)).toEqual(latitudes.slice(3))
    })

    it.each([
        ['public', 'broad'],
        ['private', 'tramily'],
    ])('with Everyone on a %s profile, queues a %s ping', async (profileVisibility, visibility) => {
        const database = await createSharingDatabase({ locationVisibility: 'broad', profileVisibility })

        await recordPosition(database, createPosition())

        expect(await listQueuedPings(database)).toMatchObject([{ visibility }])
    })
})

describe('the ping queue', () => {
    it('is dropped when sharing goes off', async () => {
        const database = await createSharingDatabase()
        await recordPosition(database, createPosition())

        await updatePrivacy(database, { sharingEnabled: false })

        expect(await listQueuedPings(database)).toEqual([])
    })

    it('stays narrowed when the profile goes private and public again', async () => {
        const database = await createSharingDatabase({ locationVisibility: 'broad', profileVisibility: 'public' })
        await recordPosition(database, createPosition())

        await updatePrivacy(database, { profileVisibility: 'private' })
        await updatePrivacy(database, { profileVisibility: 'public' })

        expect(await listQueuedPings(database)).toMatchObject([{ visibility: 'tramily' }])
    })
})
