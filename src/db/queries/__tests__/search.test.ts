import { describe, expect, it } from 'vitest'
import { addDays } from '@/domain/calendarDate'
import { splitTerms } from '@/domain/searchTerms'
import { createDayLog, createHike, editDayLog } from '@/test/builders'
import { createTestDatabase } from '@/test/testDatabase'
import { addDayLogs } from '../../repositories/dayLogs'
import { deleteRecord } from '../../repositories/deletions'
import { searchDayLogs } from '../search'

async function createJournal() {
    const database = await createTestDatabase()
    const hike = await createHike(database)
    const dayLog = await createDayLog(database, hike.id, {
        campName: 'Refuge d’Asco',
        notes: 'Première ÉTAPE, 100% wet',
    })
    const searchText = (text: string, options = {}) =>
        searchDayLogs(database, { terms: splitTerms(text), hikeId: null, limit: 2, ...options })
    return { database, hike, dayLog, searchText }
}

describe('searchDayLogs', () => {
    it.each(['premiere', 'étape', 'E\u0301tape', 'ASCO', "d'asco", 'wet  refuge', '100%'])(
        'finds "%s"',
        async (text) => {
            const { searchText } = await createJournal()

            expect(await searchText(text)).toHaveLength(1)
        }
    )

    it.each(['wet bear', 'w_t', "' OR 1", ' '])('does not find "%s"', async (text) => {
        const { searchText } = await createJournal()

        expect(await searchText(text)).toEqual([])
    })

    it('excludes other hikes when hikeId is set', async () => {
        const { database, searchText } = await createJournal()

        expect(await searchText('wet', { hikeId: (await createHike(database)).id })).toEqual([])
    })

    it('reindexes a log that is edited after a search', async () => {
        const { database, dayLog, searchText } = await createJournal()
        await searchText('wet')

        await editDayLog(database, dayLog.id, { notes: 'Dry' })

        expect(await searchText('wet')).toEqual([])
        expect(await searchText('dry')).toHaveLength(1)
    })

    it('excludes a deleted day', async () => {
        const { database, dayLog, searchText } = await createJournal()

        await deleteRecord(database, 'dayLog', dayLog.id)

        expect(await searchText('wet')).toEqual([])
    })

    it('pages through 1,800 days, newest first', async () => {
        const { database, hike, searchText } = await createJournal()
        const dayLogs = Array.from({ length: 1800 }, (_, index) => ({
            date: addDays('2020-01-01', index),
            miles: 1,
            notes: 'Rain',
        }))
        await addDayLogs(database, hike.id, dayLogs)

        expect(await searchText('rain', { offset: 1798 })).toMatchObject([
            { date: '2020-01-02' },
            { date: '2020-01-01' },
        ])
    })
})
