import type { SqlValue } from '@/adapters/sqlite'
import type { Entity } from '@/domain/records'
import type { Reader } from '../database'
import type { Row } from '../sql'

/** Why the server refused an item or a photo. */
export interface Rejection {
    code: string
    message: string
    fields?: Record<string, string> | null
}

export interface OutboxItem {
    id: number
    entity: Entity
    recordId: string
    op: 'upsert' | 'delete'
    payload: Row
    updatedAt: string
    baseUpdatedAt: string | null
    state: 'pending' | 'sending' | 'failed'
    /** Whether the server may have this item. Unlike `attempts`, a retry does not reset it. */
    wasSent: boolean
    attempts: number
    nextAttemptAt: string | null
    /** Null for an item that failed by running out of attempts. */
    rejection: Rejection | null
}

type OutboxRow = Omit<OutboxItem, 'payload' | 'wasSent' | 'rejection'> & {
    payload: string
    wasSent: number
    rejection: string | null
}

/** `clauses` is the SQL that follows the table name. */
export async function selectOutboxItems(
    reader: Reader,
    clauses = 'ORDER BY id',
    parameters: SqlValue[] = []
): Promise<OutboxItem[]> {
    const rows = await reader.getAll<OutboxRow>(`SELECT * FROM outbox ${clauses}`, parameters)
    return rows.map((row) => ({
        ...row,
        payload: JSON.parse(row.payload),
        wasSent: row.wasSent === 1,
        rejection: row.rejection === null ? null : JSON.parse(row.rejection),
    }))
}

/** Returns whether the outbox holds an item for the record, in any state. */
export async function hasOutboxItem(reader: Reader, entity: Entity, recordId: string): Promise<boolean> {
    const sql = 'SELECT 1 FROM outbox WHERE recordId = ? AND entity = ? LIMIT 1'
    return (await reader.getFirst(sql, [recordId, entity])) !== null
}
