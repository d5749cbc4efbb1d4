import { beforeEach, describe, expect, it } from 'vitest'
import type { Database } from '@/db/database'
import { deleteRecord } from '@/db/repositories/deletions'
import { saveDraft } from '@/db/repositories/drafts'
import { createDayLog, createHike } from '@/test/builders'
import { createTestDatabase } from '@/test/testDatabase'
import { type EditorSource, loadEditorSource } from '../loadEditorSource'

let database: Database
let hikeId: string

beforeEach(async () => {
    database = await createTestDatabase()
    hikeId = (await createHike(database)).id
})

const openDate = async (date: string) => (await loadEditorSource(database, { hikeId, date }, 'mi')) as EditorSource

async function createDraft(date: string) {
    const source = await openDate(date)
    await saveDraft(database, source.draftKey, { ...source.saved, values: { ...source.saved.values, notes: 'Draft' } })
    return source
}

describe('loadEditorSource', () => {
    it("opens the date's log if it exists", async () => {
        const dayLog = await createDayLog(database, hikeId, { date: '2026-05-20' })

        expect(await openDate('2026-05-20')).toMatchObject({ dayLogId: dayLog.id, isNew: false })
    })

    it('starts a new log where the preceding day stopped, not a later one', async () => {
        await createDayLog(database, hikeId, { date: '2026-05-17', startMile: 0, endMile: 14.2 })
        await createDayLog(database, hikeId, { date: '2026-05-20', startMile: 30, endMile: 44.2 })

        expect((await openDate('2026-05-19')).saved.values.startMarker).toBe('14.2')
    })

    it('adds the distance to the start of a preceding day that has no end marker', async () => {
        await createDayLog(database, hikeId, { date: '2026-05-19', startMile: 100, miles: 14.2 })

        expect((await openDate('2026-05-20')).saved.values.startMarker).toBe('114.2')
    })

    it('inherits descending markers', async () => {
        await createDayLog(database, hikeId, {
            date: '2026-05-19',
            startMile: 1188.6,
            endMile: 1200,
            isDescending: true,
        })

        expect((await openDate('2026-05-20')).saved.values).toMatchObject({ startMarker: '1188.6', isDescending: true })
    })

    it("resumes the date's draft even if another phone has logged that date since", async () => {
        await createDraft('2026-05-20')
        await createDayLog(database, hikeId, { date: '2026-05-20' })

        expect((await openDate('2026-05-20')).draft?.values.notes).toBe('Draft')
    })

    it('returns the draft of another date as otherDraft', async () => {
        const { dayLogId } = await createDraft('2026-05-19')

        expect((await openDate('2026-05-20')).otherDraft).toEqual({ dayLogId, date: '2026-05-19' })
    })

    it('returns null for a deleted log', async () => {
        const dayLog = await createDayLog(database, hikeId)
        await deleteRecord(database, 'dayLog', dayLog.id)

        expect(await loadEditorSource(database, { dayLogId: dayLog.id }, 'mi')).toBeNull()
    })
})
