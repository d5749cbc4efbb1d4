import { beforeEach, describe, expect, it } from 'vitest'
import type { DayLog } from '@/domain/records'
import { buildPhotoAttachment, createDayLog, createHike, editDayLog } from '@/test/builders'
import { createTestDatabase } from '@/test/testDatabase'
import type { Database } from '../database'
import { markRejected, markSending } from '../outbox/itemStates'
import { selectOutboxItems } from '../outbox/items'
import { getUnsyncedSummary, listUnsyncedItems } from '../outbox/summary'
import { saveDayLog } from '../repositories/dayLogs'
import { deleteRecord } from '../repositories/deletions'
import { setHikeStatus } from '../repositories/hikes'

const REJECTION = { code: 'validation_failed', message: 'notes is invalid' }

let database: Database
/** Synced, so that the outbox starts empty. */
let dayLog: DayLog
beforeEach(async () => {
    database = await createTestDatabase()
    dayLog = await createDayLog(database, (await createHike(database)).id)
    await database.transact((transaction) => transaction.run('DELETE FROM outbox'))
})

function sendItems() {
    return database.transact(async (transaction) => markSending(transaction, await selectOutboxItems(transaction)))
}

async function rejectItems() {
    await sendItems()
    for (const item of await selectOutboxItems(database)) {
        await database.transact((transaction) => markRejected(transaction, item, REJECTION))
    }
}

describe('enqueueing', () => {
    it('merges edits into an item that was never sent, and keeps its base', async () => {
        await editDayLog(database, dayLog.id, { notes: 'Rain' })
        const { updatedAt } = await editDayLog(database, dayLog.id, { notes: 'Snow' })

        expect(await selectOutboxItems(database)).toMatchObject([
            { payload: { notes: 'Snow' }, updatedAt, baseUpdatedAt: dayLog.updatedAt },
        ])
    })

    it('appends an edit after an item that was sent', async () => {
        const { updatedAt } = await editDayLog(database, dayLog.id, { notes: 'Rain' })
        await sendItems()

        await editDayLog(database, dayLog.id, { notes: 'Snow' })

        expect(await selectOutboxItems(database)).toMatchObject([
            { payload: { notes: 'Rain' } },
            { payload: { notes: 'Snow' }, baseUpdatedAt: updatedAt },
        ])
    })

    it('replaces a rejected item when its record is edited', async () => {
        await editDayLog(database, dayLog.id, { notes: 'Rain' })
        await rejectItems()

        await editDayLog(database, dayLog.id, { notes: 'Snow' })

        expect(await selectOutboxItems(database)).toMatchObject([
            { payload: { notes: 'Snow' }, state: 'pending', rejection: null, baseUpdatedAt: dayLog.updatedAt },
        ])
    })

    it('does not merge a draft into an item that its editor never showed', async () => {
        await editDayLog(database, dayLog.id, { notes: 'Rain' })

        await saveDayLog(database, {
            id: dayLog.id,
            values: { ...dayLog, notes: 'Snow' },
            baseUpdatedAt: dayLog.updatedAt,
        })

        expect(await selectOutboxItems(database)).toMatchObject([
            { payload: { notes: 'Rain' } },
            { payload: { notes: 'Snow' }, baseUpdatedAt: dayLog.updatedAt },
        ])
    })

    it('enqueues nothing for a save that changes nothing', async () => {
        await editDayLog(database, dayLog.id, {})

        expect(await selectOutboxItems(database)).toEqual([])
    })

    it('gives a delete the full payload', async () => {
        await deleteRecord(database, 'dayLog', dayLog.id)

        expect(await selectOutboxItems(database)).toMatchObject([
            { op: 'delete', payload: { hikeId: dayLog.hikeId, date: dayLog.date, miles: dayLog.miles } },
        ])
    })

    it("queues a hike's deletion after the edits of its day logs", async () => {
        await setHikeStatus(database, dayLog.hikeId, 'planned')
        await editDayLog(database, dayLog.id, { notes: 'Rain' })

        await deleteRecord(database, 'hike', dayLog.hikeId)

        expect((await selectOutboxItems(database)).at(-1)).toMatchObject({ entity: 'hike', op: 'delete' })
    })
})

describe('unsynced data', () => {
    it('counts a new photo once, although it has a record and a file', async () => {
        await createDayLog(database, dayLog.hikeId, {}, [buildPhotoAttachment()])

        expect(await getUnsyncedSummary(database)).toEqual({
            changeCount: 1,
            photoCount: 1,
            failedCount: 0,
            draftCount: 0,
        })
    })

    it('lists a failed item first, with its reason and its day', async () => {
        await editDayLog(database, dayLog.id, { notes: 'Rain' })
        await rejectItems()
        await createHike(database, { name: 'PCT' })

        expect(await listUnsyncedItems(database, 10)).toMatchObject([
            { entity: 'dayLog', isFailed: true, rejection: REJECTION, dayLogId: dayLog.id, date: dayLog.date },
            { entity: 'hike', isFailed: false, name: 'PCT' },
        ])
    })

    it('lists a pending photo with the date of its day', async () => {
        await saveDayLog(database, { id: dayLog.id, values: dayLog, photos: [buildPhotoAttachment()] })

        expect(await listUnsyncedItems(database, 10)).toMatchObject([{ entity: 'photoFile', date: dayLog.date }])
    })
})
