import { beforeEach, describe, expect, it } from 'vitest'
import { buildPhotoAttachment, createDayLog, createHike, createSection } from '@/test/builders'
import { createTestDatabase } from '@/test/testDatabase'
import type { Database } from '../../database'
import { deleteRecord } from '../../repositories/deletions'
import { findEditableHike, findHikeDetail, listHikeSummaries } from '../hikes'

let database: Database

beforeEach(async () => {
    database = await createTestDatabase()
})

describe('listHikeSummaries', () => {
    it('sums miles without floating-point error', async () => {
        const hike = await createHike(database)
        await createDayLog(database, hike.id, { date: '2026-05-01', miles: 0.1 })
        await createDayLog(database, hike.id, { date: '2026-05-02', miles: 0.2 })

        expect(await listHikeSummaries(database)).toMatchObject([{ totalMiles: 0.3 }])
    })

    it('excludes deleted logs from the total', async () => {
        const hike = await createHike(database)
        await deleteRecord(database, 'dayLog', (await createDayLog(database, hike.id)).id)

        expect(await listHikeSummaries(database)).toMatchObject([{ totalMiles: 0, loggedDayCount: 0 }])
    })

    it('excludes deleted hikes', async () => {
        await deleteRecord(database, 'hike', (await createHike(database)).id)

        expect(await listHikeSummaries(database)).toEqual([])
    })

    it('orders planned hikes by start date, with undated hikes last', async () => {
        await createHike(database, { name: 'Undated' })
        await createHike(database, { name: 'Later', startDate: '2028-04-01' })
        await createHike(database, { name: 'Sooner', startDate: '2027-04-01' })

        expect((await listHikeSummaries(database)).map(({ name }) => name)).toEqual(['Sooner', 'Later', 'Undated'])
    })

    it('orders completed hikes from the most recent', async () => {
        await createHike(database, { name: 'Earlier', status: 'completed', endDate: '2024-09-01' })
        await createHike(database, { name: 'Recent', status: 'completed', endDate: '2025-09-01' })

        expect((await listHikeSummaries(database)).map(({ name }) => name)).toEqual(['Recent', 'Earlier'])
    })
})

describe('findHikeDetail', () => {
    it('returns null for a deleted hike', async () => {
        const hike = await createHike(database)
        await deleteRecord(database, 'hike', hike.id)

        expect(await findHikeDetail(database, hike.id, '2026-05-20')).toBeNull()
    })

    it('reports that yesterday has a log', async () => {
        const hike = await createHike(database)
        await createDayLog(database, hike.id, { date: '2026-05-19' })

        const detail = await findHikeDetail(database, hike.id, '2026-05-20')

        expect(detail).toMatchObject({ isYesterdayLogged: true })
    })

    it('includes the sections', async () => {
        const hike = await createHike(database)
        const section = await createSection(database, hike.id)

        expect((await findHikeDetail(database, hike.id, '2026-05-20'))?.sections).toEqual([section])
    })
})

describe('findEditableHike', () => {
    it('lists plain estimated logs as replaceable', async () => {
        const hike = await createHike(database)
        const dayLog = await createDayLog(database, hike.id, { isEstimated: true })

        expect((await findEditableHike(database, hike.id))?.replaceableDayLogIds).toEqual([dayLog.id])
    })

    it.each([
        ['is measured', { isEstimated: false }, []],
        ['has notes', { isEstimated: true, notes: 'Rain' }, []],
        ['has a camp name', { isEstimated: true, campName: 'Damascus' }, []],
        ['has a photo', { isEstimated: true }, [buildPhotoAttachment()]],
    ])('lists no log as replaceable if one %s', async (_description, fields, photos) => {
        const hike = await createHike(database)
        await createDayLog(database, hike.id, { date: '2026-05-01', isEstimated: true })
        await createDayLog(database, hike.id, fields, photos)

        expect((await findEditableHike(database, hike.id))?.replaceableDayLogIds).toBeNull()
    })
})
