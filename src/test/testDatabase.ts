import { type Database, openDatabase } from '@/db/database'
import { upsertRows } from '@/db/sql'
import { createTestClock } from './testClock'
import { createTestSqliteAdapter } from './testSqlite'

export const TEST_USER_ID = '7d0c2f0e-5b1a-4c8e-9f3d-2a6b4e8c1d07'

/** Opens the database of a new account: a profile, default privacy settings and an empty outbox. */
export async function createTestDatabase(
    clock = createTestClock(),
    sqlite = createTestSqliteAdapter()
): Promise<Database> {
    const database = await openDatabase(await sqlite.open('test.db'), TEST_USER_ID, clock.getCurrentTime)
    const metadata = { id: TEST_USER_ID, updatedAt: '2026-01-01T00:00:00.000Z' }
    await database.transact(async (transaction) => {
        await upsertRows(transaction, 'profiles', [
            { ...metadata, trailName: 'Juniper', distanceUnit: 'mi', timeZone: 'UTC' },
        ])
        await upsertRows(transaction, 'privacySettings', [
            { ...metadata, profileVisibility: 'private', locationVisibility: 'tramily', sharingEnabled: false },
        ])
    })
    return database
}
