import BetterSqlite from 'better-sqlite3'
import type { SqliteAdapter, SqliteConnection } from '@/adapters/sqlite'

export function wrapConnection(database: BetterSqlite.Database): SqliteConnection {
    return {
        exec: async (sql) => void database.exec(sql),
        run: async (sql, parameters) => database.prepare(sql).run(parameters),
        getAll: async <Row>(sql: string, parameters: unknown[]) => database.prepare(sql).all(parameters) as Row[],
        close: async () => void database.close(),
    }
}

export interface TestSqliteAdapter extends SqliteAdapter {
    databases: Map<string, BetterSqlite.Database>
}

/** Real SQLite in memory. Like a file, a database outlives its connections and drops an uncommitted transaction. */
export function createTestSqliteAdapter(): TestSqliteAdapter {
    const databases = new Map<string, BetterSqlite.Database>()
    return {
        databases,
        async open(name) {
            const database = databases.get(name) ?? new BetterSqlite(':memory:')
            databases.set(name, database)
            if (database.inTransaction) database.exec('ROLLBACK')
            return { ...wrapConnection(database), close: async () => undefined }
        },
        async delete(name) {
            databases.get(name)?.close()
            databases.delete(name)
        },
    }
}
