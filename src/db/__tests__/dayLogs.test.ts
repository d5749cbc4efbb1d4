import { beforeEach, describe, expect, it, vi } from 'vitest'
import { addDays } from '@/domain/calendarDate'
import { createId } from '@/domain/ids'
import type { Hike } from '@/domain/records'
import { buildDayLogValues, buildPhotoAttachment, createDayLog, createHike, editDayLog } from '@/test/builders'
import { createTestDatabase } from '@/test/testDatabase'
import type { Database } from '../database'
import { getRecord, selectRecords } from '../readRecords'
import { addDayLogs, saveDayLog } from '../repositories/dayLogs'
import { deleteRecord } from '../repositories/deletions'
import { findDraft, saveDraft } from '../repositories/drafts'

let database: Database
let hike: Hike
beforeEach(async () => {
    database = await createTestDatabase()
    hike = await createHike(database, { status: 'active' })
})

describe('the daily limit', () => {
    it('applies to the sum of the logs on one date', async () => {
        await createDayLog(database, hike.id, { miles: 40.1 })

        await expect(createDayLog(database, hike.id, { miles: 20 })).rejects.toMatchObject({ loggedMiles: 40.1 })
    })

    it('accepts a sum of exactly 60 that floating point would put above it', async () => {
        await createDayLog(database, hike.id, { miles: 19.85 })
        await createDayLog(database, hike.id, { miles: 20.05 })

        await expect(createDayLog(database, hike.id, { miles: 20.1 })).resolves.toMatchObject({ miles: 20.1 })
    })

    it('accepts a notes edit on a date whose sum already exceeds the limit', async () => {
        const dayLog = await createDayLog(database, hike.id, { miles: 40 })
        await addDayLogs(database, hike.id, [{ date: dayLog.date, miles: 40 }])

        await expect(editDayLog(database, dayLog.id, { notes: 'Rain' })).resolves.toMatchObject({ notes: 'Rain' })
    })
})

describe('saveDayLog', () => {
    it('queues new photos for upload, in order', async () => {
        const photos = [buildPhotoAttachment(), buildPhotoAttachment()]

        await createDayLog(database, hike.id, {}, photos)

        expect(await selectRecords(database, 'photo', 'ORDER BY sortIndex')).toMatchObject(
            photos.map((photo) => ({ ...photo, uploadState: 'pending' }))
        )
    })

    it('refuses a seventh photo', async () => {
        const photos = Array.from({ length: 7 }, buildPhotoAttachment)

        await expect(createDayLog(database, hike.id, {}, photos)).rejects.toThrow('the limit is 6')
    })

    it('deletes only the photos that the editor removed', async () => {
        const [removed, unlisted] = [buildPhotoAttachment(), buildPhotoAttachment()]
        const dayLog = await createDayLog(database, hike.id, {}, [removed, unlisted])

        await saveDayLog(database, { id: dayLog.id, values: dayLog, photos: [], removedPhotoIds: [removed.id] })

        expect(await selectRecords(database, 'photo', 'WHERE deletedAt IS NULL')).toMatchObject([unlisted])
    })

    it('removes the draft', async () => {
        await saveDraft(database, 'day', { values: {}, photos: [], baseUpdatedAt: null })

        await saveDayLog(database, { id: createId(), values: buildDayLogValues(hike.id), draftKey: 'day' })

        expect(await findDraft(database, 'day')).toBeNull()
    })

    it('restores a hike that was deleted while the editor was open', async () => {
        await deleteRecord(database, 'hike', hike.id)

        await createDayLog(database, hike.id)

        expect((await getRecord(database, 'hike', hike.id)).deletedAt).toBeNull()
    })
})

describe('addDayLogs', () => {
    const dayLogs = Array.from({ length: 250 }, (_, index) => ({ date: addDays('2025-01-01', index), miles: 0 }))

    it('reports progress up to the total', async () => {
        const onProgress = vi.fn()

        await addDayLogs(database, hike.id, dayLogs, onProgress)

        expect(onProgress.mock.calls.map(([writtenCount]) => writtenCount)).toEqual([100, 200, 250])
    })

    it('writes nothing if the last log is invalid', async () => {
        await expect(addDayLogs(database, hike.id, [...dayLogs, { date: '2026-01-01', miles: 61 }])).rejects.toThrow()

        expect(await selectRecords(database, 'dayLog')).toEqual([])
    })
})
