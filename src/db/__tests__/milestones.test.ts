import { beforeEach, expect, it } from 'vitest'
import { createId } from '@/domain/ids'
import { getMilestoneDate } from '@/domain/milestones'
import type { Hike } from '@/domain/records'
import { buildDayLogValues, createDayLog, createHike, createSection, editDayLog } from '@/test/builders'
import { createTestDatabase } from '@/test/testDatabase'
import type { Database } from '../database'
import { selectRecords } from '../readRecords'
import { saveDayLog } from '../repositories/dayLogs'
import { deleteRecord } from '../repositories/deletions'
import { setHikeStatus, setSectionCompleted } from '../repositories/hikes'

let database: Database
let hike: Hike
beforeEach(async () => {
    database = await createTestDatabase()
    hike = await createHike(database, { status: 'active' })
})

async function logMiles(date: string, miles: number, hikeId = hike.id) {
    const values = buildDayLogValues(hikeId, { date, miles })
    return (await saveDayLog(database, { id: createId(), values })).newMilestones
}

it('returns a mileage milestone only from the write that reaches it', async () => {
    const results = [
        await logMiles('2026-05-01', 60),
        await logMiles('2026-05-02', 40),
        await logMiles('2026-05-03', 1),
    ]

    expect(results).toMatchObject([[], [{ kind: 'miles_100' }], []])
})

it('dates a mileage milestone by the log that crosses the threshold, in date order', async () => {
    await logMiles('2026-05-09', 60)

    expect((await logMiles('2026-05-01', 50)).map(getMilestoneDate)).toEqual(['2026-05-09'])
})

it('sums the miles of all hikes', async () => {
    await logMiles('2025-05-01', 60, (await createHike(database)).id)

    expect(await logMiles('2026-05-01', 40)).toMatchObject([{ kind: 'miles_100', hikeId: hike.id }])
})

it('excludes the miles of a deleted hike', async () => {
    const deletedHike = await createHike(database)
    await logMiles('2025-05-01', 60, deletedHike.id)
    await deleteRecord(database, 'hike', deletedHike.id)

    expect(await logMiles('2026-05-01', 40)).toEqual([])
})

it('keeps a milestone when an edit drops the total below it', async () => {
    await logMiles('2026-05-01', 60)
    const dayLog = await createDayLog(database, hike.id, { miles: 40 })

    await editDayLog(database, dayLog.id, { miles: 4 })

    expect(await selectRecords(database, 'milestone')).toMatchObject([{ kind: 'miles_100', deletedAt: null }])
})

it('records a section once, however often it is completed', async () => {
    const section = await createSection(database, hike.id)

    for (const completed of [true, false, true]) await setSectionCompleted(database, section.id, completed)

    expect(await selectRecords(database, 'milestone')).toMatchObject([
        { kind: 'section_completed', sectionId: section.id },
    ])
})

it('records a hike once, however often it is reopened', async () => {
    for (const status of ['completed', 'active', 'completed'] as const) await setHikeStatus(database, hike.id, status)

    expect(await selectRecords(database, 'milestone')).toMatchObject([{ kind: 'hike_completed', hikeId: hike.id }])
})

it('dates a past hike by its end date', async () => {
    await createHike(database, { status: 'completed', endDate: '2019-09-14' })

    expect((await selectRecords(database, 'milestone')).map(getMilestoneDate)).toEqual(['2019-09-14'])
})
