import type { SqliteConnection } from '@/adapters/sqlite'

/** The caller must have exclusive use of `connection` until the promise settles. */
export async function runInTransaction<Result>(
    connection: SqliteConnection,
    operation: () => Promise<Result>
): Promise<Result> {
    await connection.exec('BEGIN IMMEDIATE')
    try {
        const result = await operation()
        await connection.exec('COMMIT')
        return result
    } catch (error) {
        // SQLite has already rolled back after some errors, such as SQLITE_FULL, and ROLLBACK then fails.
        await connection.exec('ROLLBACK').catch(() => undefined)
        throw error
    }
}
