import type { SqliteConnection, SqlValue } from '@/adapters/sqlite'
import { mapStorageError } from './errors'
import { applyMigrations } from './migrations/migrate'
import { createSerialQueue } from './serialQueue'
import { runInTransaction } from './transactions'

export type Clock = () => Date

/** Read access: either a `Database` or a `Transaction`. */
export interface Reader {
    readonly userId: string
    readonly getCurrentTime: Clock
    getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>
    getFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>
}

export interface Transaction extends Reader {
    /** Resolves to the number of changed rows. */
    run(sql: string, parameters?: SqlValue[]): Promise<number>
}

/** The database of one account. One queue serializes all access, which isolates transactions. */
export interface Database extends Reader {
    /** `operation` must use its `transaction` argument: a call on the database would wait for `operation` to end. */
    transact<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>
    close(): Promise<void>
}

function createTransaction(connection: SqliteConnection, userId: string, getCurrentTime: Clock): Transaction {
    return {
        userId,
        getCurrentTime,
        getAll: (sql, parameters = []) => connection.getAll(sql, parameters),
        getFirst: async <Row>(sql: string, parameters: SqlValue[] = []) =>
            (await connection.getAll<Row>(sql, parameters))[0] ?? null,
        run: async (sql, parameters = []) => (await connection.run(sql, parameters)).changes,
    }
}

export async function openDatabase(
    connection: SqliteConnection,
    userId: string,
    getCurrentTime: Clock
): Promise<Database> {
    // With WAL, only synchronous = FULL keeps a commit when the battery dies right after it.
    await connection.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON')
    await applyMigrations(connection)

    const transaction = createTransaction(connection, userId, getCurrentTime)
    const enqueue = createSerialQueue()

    function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
        return enqueue(operation).catch((error: unknown) => {
            throw mapStorageError(error)
        })
    }

    return {
        userId,
        getCurrentTime,
        getAll: (sql, parameters) => enqueueOperation(() => transaction.getAll(sql, parameters)),
        getFirst: (sql, parameters) => enqueueOperation(() => transaction.getFirst(sql, parameters)),
        transact: (operation) => enqueueOperation(() => runInTransaction(connection, () => operation(transaction))),
        close: () => enqueueOperation(() => connection.close()),
    }
}
