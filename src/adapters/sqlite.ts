export type SqlValue = string | number | null

/** One SQLite connection. It does not isolate concurrent callers: the caller serializes access. */
export interface SqliteConnection {
    /** Executes one or more statements that take no parameters. */
    exec(sql: string): Promise<void>
    run(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>
    getAll<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>
    close(): Promise<void>
}

export interface SqliteAdapter {
    /** Opens the database file `name`, and creates it if it does not exist. */
    open(name: string): Promise<SqliteConnection>
    /** Deletes the database file `name`, which must exist and have no open connection. */
    delete(name: string): Promise<void>
}
