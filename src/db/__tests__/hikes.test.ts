import { beforeEach, describe, expect, it } from 'vitest'
import { createId } from '@/domain/ids'
import { createDayLog, createHike, createSection } from '@/test/builders'
import { createTestDatabase } from '@/test/testDatabase'
import type { Database } from '../database'
import { getRecord, selectRecords } from '../readRecords'
import { getDeviceSetting } from '../repositories/deviceSettings'
import { saveHike, setHikeStatus, setSectionCompleted } from '../repositories/hikes'
import { updatePrivacy } from '../repositories/privacy'

let database: Database
beforeEach(async () => {
    database = await createTestDatabase()
})

async function getStatus(hikeId: string) {
    return (await getRecord(database, 'hike', hikeId)).status
}

describe('status', () => {
    it('names the active hike when another is activated', async () => {
        const activeHike = await createHike(database, { status: 'active' })
        const hike = await createHike(database)

        await expect(setHikeStatus(database, hike.id, 'active')).rejects.toMatchObject({ activeHike })
    })

    it('moves the active hike back to planned on request', async () => {
        const activeHike = await createHike(database, { status: 'active' })
        const hike = await createHike(database)

        await setHikeStatus(database, hike.id, 'active', { replaceActiveHike: true })

        expect([await getStatus(activeHike.id), await getStatus(hike.id)]).toEqual(['planned', 'active'])
    })

    it('activates a planned hike with its first log', async () => {
        const hike = await createHike(database)

        await createDayLog(database, hike.id)

        expect(await getStatus(hike.id)).toBe('active')
    })

    it('leaves a logged hike planned while another is active', async () => {
        await createHike(database, { status: 'active' })
        const hike = await createHike(database)

        await createDayLog(database, hike.id)

        expect(await getStatus(hike.id)).toBe('planned')
    })

    it('reopens a completed hike as active', async () => {
        const hike = await createHike(database, { status: 'completed' })

        await setHikeStatus(database, hike.id, 'active')

        expect(await getStatus(hike.id)).toBe('active')
    })

    it('refuses to move a completed hike to planned', async () => {
        const hike = await createHike(database, { status: 'completed' })

        await expect(setHikeStatus(database, hike.id, 'planned')).rejects.toThrow('from completed to planned')
    })
})

describe('completion', () => {
    it('replaces the target end date with the date of the last log', async () => {
        const hike = await createHike(database, { endDate: '2026-09-30' })
        await createDayLog(database, hike.id, { date: '2026-05-18' })

        await setHikeStatus(database, hike.id, 'completed')

        expect((await getRecord(database, 'hike', hike.id)).endDate).toBe('2026-05-18')
    })

    it('never ends a hike before its start date', async () => {
        const hike = await createHike(database, { status: 'active', startDate: '2027-04-01' })

        await setHikeStatus(database, hike.id, 'completed')

        expect((await getRecord(database, 'hike', hike.id)).endDate).toBe('2027-04-01')
    })

    it('pauses location sharing and reports it in the result', async () => {
        await updatePrivacy(database, { sharingEnabled: true })
        const hike = await createHike(database, { status: 'active' })

        const result = await setHikeStatus(database, hike.id, 'completed')

        expect(result.didPauseLocationSharing).toBe(true)
        expect(await getDeviceSetting(database, 'isLocationPaused')).toBe(true)
    })

    it('does not pause location sharing when a past hike is entered', async () => {
        await updatePrivacy(database, { sharingEnabled: true })

        await createHike(database, { status: 'completed' })

        expect(await getDeviceSetting(database, 'isLocationPaused')).toBe(false)
    })
})

describe('sections', () => {
    it('keeps a section completed when the editor renames it', async () => {
        const hike = await createHike(database)
        const section = await createSection(database, hike.id)
        await setSectionCompleted(database, section.id, true)

        await saveHike(database, { id: hike.id, values: hike, sections: [{ ...section, name: 'GA' }] })

        expect(await getRecord(database, 'section', section.id)).toMatchObject({ name: 'GA', completed: true })
    })

    it('deletes only the sections that the editor removed', async () => {
        const hike = await createHike(database)
        const removed = await createSection(database, hike.id)
        const unlisted = await createSection(database, hike.id)

        await saveHike(database, { id: hike.id, values: hike, sections: [], removedSectionIds: [removed.id] })

        expect(await selectRecords(database, 'section', 'WHERE deletedAt IS NULL')).toEqual([unlisted])
    })

    it('saves nothing of a hike that has an invalid section', async () => {
        const hike = await createHike(database)
        const sections = [{ id: createId(), name: '', miles: 1 }]

        await saveHike(database, { id: hike.id, values: { ...hike, name: 'PCT' }, sections }).catch(() => undefined)

        expect(await getRecord(database, 'hike', hike.id)).toEqual(hike)
    })
})
