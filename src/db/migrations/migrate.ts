import type { SqliteConnection } from '@/adapters/sqlite'
import { runInTransaction } from '../transactions'
import { INITIAL_SCHEMA } from './001_initialSchema'

/** Append only. `PRAGMA user_version` stores how many of these a database has applied. */
const MIGRATIONS = [INITIAL_SCHEMA]

export async function applyMigrations(connection: SqliteConnection, migrations = MIGRATIONS): Promise<void> {
    const [row] = await connection.getAll<{ user_version: number }>('PRAGMA user_version', [])
    const schemaVersion = row?.user_version ?? 0
    if (schemaVersion > migrations.length) {
        throw new Error(`Schema version ${schemaVersion} is newer than the supported version ${migrations.length}`)
    }
    for (const [index, sql] of migrations.entries()) {
        if (index < schemaVersion) continue
        await runInTransaction(connection, () => connection.exec(`${sql}; PRAGMA user_version = ${index + 1}`))
    }
}
