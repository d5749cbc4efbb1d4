import { describe, expect, it } from 'vitest'
import { buildDayLogValues, createDayLog, createHike } from '@/test/builders'
import { createTestDatabase } from '@/test/testDatabase'
import { createTestSqliteAdapter } from '@/test/testSqlite'
import { StorageFullError } from '../errors'
import { applyMigrations } from '../migrations/migrate'
import { selectOutboxItems } from '../outbox/items'
import { selectRecords } from '../readRecords'
import { saveDayLog } from '../repositories/dayLogs'
import { getDeviceSetting, setDeviceSetting } from '../repositories/deviceSettings'
import { findDraft, saveDraft } from '../repositories/drafts'
import { cacheResponse, findCachedResponse, updateCachedResponse } from '../repositories/responseCache'

describe('transactions', () => {
    it('keeps a concurrent write when another transaction rolls back', async () => {
        const database = await createTestDatabase()

        await Promise.allSettled([
            database.transact(async (transaction) => {
                await transaction.getAll('SELECT 1')
                throw new Error('Rolled back')
            }),
            setDeviceSetting(database, 'isLocationPaused', true),
        ])

        expect(await getDeviceSetting(database, 'isLocationPaused')).toBe(true)
    })

    it('stores no row if its outbox item cannot be stored', async () => {
        const database = await createTestDatabase()
        await database.transact((transaction) => transaction.run('DROP TABLE outbox'))

        await expect(createHike(database)).rejects.toThrow('no such table')
        expect(await selectRecords(database, 'hike')).toEqual([])
    })
})

describe('a full disk', () => {
    async function createFullDatabase() {
        const database = await createTestDatabase()
        const hike = await createHike(database)
        await saveDraft(database, 'day', { values: { notes: 'Rain' }, photos: [], baseUpdatedAt: null })
        await database.getAll('PRAGMA max_page_count = 1')
        const values = buildDayLogValues(hike.id, { notes: 'a'.repeat(5000) })
        const saveError = await saveDayLog(database, { id: crypto.randomUUID(), values, draftKey: 'day' }).catch(
            (error) => error
        )
        return { database, hike, saveError }
    }

    it('fails a save with StorageFullError', async () => {
        expect((await createFullDatabase()).saveError).toBeInstanceOf(StorageFullError)
    })

    it('keeps the draft and stores nothing of the failed save', async () => {
        const { database } = await createFullDatabase()

        expect(await findDraft(database, 'day')).toMatchObject({ values: { notes: 'Rain' } })
        expect(await selectOutboxItems(database)).toMatchObject([{ entity: 'hike' }])
    })

    it('saves again once there is space', async () => {
        const { database, hike } = await createFullDatabase()
        await database.getAll('PRAGMA max_page_count = 10000')

        expect((await createDayLog(database, hike.id, { notes: 'a'.repeat(5000) })).notes).toHaveLength(5000)
    })
})

describe('applyMigrations', () => {
    const FIRST = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('Rain')"
    const SECOND = 'ALTER TABLE notes ADD COLUMN miles REAL'

    async function openAtFirstVersion() {
        const connection = await createTestSqliteAdapter().open('test.db')
        await applyMigrations(connection, [FIRST])
        return connection
    }

    it('applies only the missing migrations and keeps the data', async () => {
        const connection = await openAtFirstVersion()

        await applyMigrations(connection, [FIRST, SECOND])

        expect(await connection.getAll('SELECT * FROM notes', [])).toEqual([{ body: 'Rain', miles: null }])
    })

    it('rolls a failed migration back, so that it can run again', async () => {
        const connection = await openAtFirstVersion()
        await expect(applyMigrations(connection, [FIRST, `${SECOND}; INVALID`])).rejects.toThrow('syntax error')

        await expect(applyMigrations(connection, [FIRST, SECOND])).resolves.toBeUndefined()
    })

    it('refuses a database that a newer app version wrote', async () => {
        await expect(applyMigrations(await openAtFirstVersion(), [])).rejects.toThrow('Schema version 1 is newer')
    })
})

describe('response cache', () => {
    it('updates a body and keeps the time of its fetch', async () => {
        const database = await createTestDatabase()
        await cacheResponse(database, 'pings', [1, 2])
        const cached = await findCachedResponse(database, 'pings')

        await updateCachedResponse<number[]>(database, 'pings', (body) => body.slice(1))

        expect(await findCachedResponse(database, 'pings')).toEqual({ body: [2], fetchedAt: cached?.fetchedAt })
    })
})
