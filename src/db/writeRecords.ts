import {
    calculateUpdatedAt,
    type Entity,
    type EntityRecord,
    PAYLOAD_SCHEMAS,
    type PayloadInput,
    type RecordMetadata,
} from '@/domain/records'
import type { Transaction } from './database'
import { ENTITY_DEFINITIONS } from './entities'
import { enqueueChanges, type LocalChange } from './outbox/enqueue'
import { findRecords, getRecord } from './readRecords'
import { type Row, upsertRows } from './sql'

export interface RecordWrite<E extends Entity> {
    id: string
    values: PayloadInput<E>
    isDeleted?: boolean
    /** Writes a version with this timestamp even if no value changes. */
    forcedUpdatedAt?: string
    /** The version that the user edited, if an editor was opened on it. Defaults to the stored version. */
    baseUpdatedAt?: string | null
}

/** Validates `values`, and returns only the fields that are pushed. Throws a `ZodError` for invalid values. */
function parsePayload(entity: Entity, values: unknown): Row {
    return PAYLOAD_SCHEMAS[entity].parse(values)
}

function isUnchanged(stored: RecordMetadata & Row, payload: Row, isDeleted: boolean): boolean {
    return (
        (stored.deletedAt !== null) === isDeleted &&
        Object.entries(payload).every(([field, value]) => stored[field] === value)
    )
}

/** Writes each row together with its outbox item. A write that changes nothing is skipped. */
export async function writeRecords<E extends Entity>(
    transaction: Transaction,
    entity: E,
    writes: readonly RecordWrite<E>[]
): Promise<void> {
    if (writes.length === 0) return
    const ids = writes.map(({ id }) => id)
    const storedRecords = await findRecords<Entity>(transaction, entity, ids)
    const now = transaction.getCurrentTime()

    const changes = writes.flatMap(
        ({ id, values, isDeleted = false, forcedUpdatedAt, baseUpdatedAt }): LocalChange[] => {
            const payload = parsePayload(entity, values)
            const stored = storedRecords.get(id)
            if (stored && !forcedUpdatedAt && isUnchanged({ ...stored }, payload, isDeleted)) return []
            const storedUpdatedAt = stored?.updatedAt ?? null
            const updatedAt = forcedUpdatedAt ?? calculateUpdatedAt(now, storedUpdatedAt)
            const op = isDeleted ? 'delete' : 'upsert'
            return [{ recordId: id, op, payload, updatedAt, baseUpdatedAt: baseUpdatedAt ?? storedUpdatedAt }]
        }
    )

    const rows = changes.map(({ recordId, op, payload, updatedAt }) => ({
        ...payload,
        id: recordId,
        updatedAt,
        deletedAt: op === 'delete' ? updatedAt : null,
    }))
    await upsertRows(transaction, ENTITY_DEFINITIONS[entity].table, rows)
    await enqueueChanges(transaction, entity, changes)
}

/**
 * Writes a new version of each record with the same values. It is 2 ms newer, so that it wins over a version that
 * the server derived, which is 1 ms newer, and loses to a real edit from another phone.
 */
export function rewriteRecords(
    transaction: Transaction,
    entity: Entity,
    records: readonly EntityRecord<Entity>[]
): Promise<void> {
    const writes = records.map((record) => ({
        id: record.id,
        values: record,
        forcedUpdatedAt: new Date(Date.parse(record.updatedAt) + 2).toISOString(),
    }))
    return writeRecords(transaction, entity, writes)
}

/** Changes some fields of an existing record, and restores it if it is deleted. */
export async function updateRecord<E extends Entity>(
    transaction: Transaction,
    entity: E,
    id: string,
    changedValues: Partial<PayloadInput<E>>
): Promise<void> {
    const values = { ...(await getRecord<Entity>(transaction, entity, id)), ...changedValues }
    await writeRecords<Entity>(transaction, entity, [{ id, values }])
}

/** Soft-deletes the records that exist among `ids`. */
export async function deleteRecords(transaction: Transaction, entity: Entity, ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return
    const records = [...(await findRecords(transaction, entity, ids)).values()]
    const writes = records.map((record) => ({ id: record.id, values: record, isDeleted: true }))
    await writeRecords(transaction, entity, writes)
}
