import type { SqlValue } from '@/adapters/sqlite'
import type { Transaction } from './database'

/** SQL for the sum of `dayLogs.miles`, free of floating-point error, and 0 for no rows. */
export const SUM_OF_DAY_LOG_MILES = 'TOTAL(ROUND(dayLogs.miles * 100)) / 100'

/** SQL for `IN`, whose single parameter is a JSON array of any length. */
export const JSON_ARRAY_VALUES = '(SELECT value FROM json_each(?))'

/** Keeps a statement well below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250

export type Row = Record<string, SqlValue | boolean>

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
    return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
        items.slice(index * chunkSize, (index + 1) * chunkSize)
    )
}

/** Inserts `rows`, which all have the same keys. For an existing `id`, it updates only those keys' columns. */
export async function upsertRows(transaction: Transaction, table: string, rows: readonly Row[]): Promise<void> {
    const columns = Object.keys(rows[0] ?? {})
    const placeholders = `(${columns.map(() => '?').join(', ')})`
    const assignments = columns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`)
    for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
        await transaction.run(
            `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${chunk.map(() => placeholders).join(', ')}
             ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
            chunk.flatMap((row) => columns.map((column) => toSqlValue(row[column] ?? null)))
        )
    }
}

function toSqlValue(value: SqlValue | boolean): SqlValue {
    return typeof value === 'boolean' ? Number(value) : value
}
