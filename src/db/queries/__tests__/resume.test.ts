import { beforeEach, expect, it } from 'vitest'
import { createDayLog, createHike, createSection } from '@/test/builders'
import { createTestDatabase } from '@/test/testDatabase'
import type { Database } from '../../database'
import { deleteRecord } from '../../repositories/deletions'
import { setHikeStatus, setSectionCompleted } from '../../repositories/hikes'
import { getResume } from '../resume'

let database: Database

beforeEach(async () => {
    database = await createTestDatabase()
})

async function createHundredMileHike() {
    const hike = await createHike(database)
    await createDayLog(database, hike.id, { date: '2026-05-01', miles: 50 })
    await createDayLog(database, hike.id, { date: '2026-05-02', miles: 50 })
    return hike
}

async function listEventKinds() {
    return (await getResume(database)).timeline.map(({ kind }) => kind)
}

it('counts hikes by status', async () => {
    await createHike(database, { status: 'active' })
    await createHike(database, { status: 'completed' })
    await createHike(database, { status: 'completed' })

    expect((await getResume(database)).hikeCounts).toEqual({ completed: 2, active: 1, planned: 0 })
})

it('excludes a deleted hike from lifetime miles', async () => {
    await deleteRecord(database, 'hike', (await createHundredMileHike()).id)

    expect((await getResume(database)).lifetimeMiles).toBe(0)
})

it('keeps a mileage milestone after its hike is deleted', async () => {
    await deleteRecord(database, 'hike', (await createHundredMileHike()).id)

    expect(await listEventKinds()).toEqual(['miles_100'])
})

it('lists the latest event first, and a completion before a milestone of the same date', async () => {
    await setHikeStatus(database, (await createHundredMileHike()).id, 'completed')

    expect(await listEventKinds()).toEqual(['hike_completed', 'miles_100', 'hike_started'])
})

it('hides the completion of a reopened hike', async () => {
    const hike = await createHike(database, { status: 'completed' })
    await setHikeStatus(database, hike.id, 'active')

    expect(await listEventKinds()).toEqual([])
})

it('dates a hike that is completed a second time by its final day', async () => {
    const hike = await createHundredMileHike()
    await setHikeStatus(database, hike.id, 'completed')
    await setHikeStatus(database, hike.id, 'active')
    await createDayLog(database, hike.id, { date: '2026-05-09' })
    await setHikeStatus(database, hike.id, 'completed')

    expect((await getResume(database)).timeline[0]).toMatchObject({ kind: 'hike_completed', date: '2026-05-09' })
})

it('names a completed section', async () => {
    const section = await createSection(database, (await createHike(database)).id, 'Georgia')
    await setSectionCompleted(database, section.id, true)

    expect((await getResume(database)).timeline).toMatchObject([{ kind: 'section_completed', sectionName: 'Georgia' }])
})

it('hides a section that is no longer marked completed', async () => {
    const section = await createSection(database, (await createHike(database)).id)
    await setSectionCompleted(database, section.id, true)
    await setSectionCompleted(database, section.id, false)

    expect(await listEventKinds()).toEqual([])
})
