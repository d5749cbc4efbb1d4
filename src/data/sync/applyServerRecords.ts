import type { z } from 'zod'
import type { Reader, Transaction } from '@/db/database'
import { ENTITIES, ENTITY_DEFINITIONS } from '@/db/entities'
import { restrictQueuedPings } from '@/db/repositories/privacy'
import { JSON_ARRAY_VALUES, type Row, upsertRows } from '@/db/sql'
import { type Entity, PAYLOAD_SCHEMAS } from '@/domain/records'
import type { ServerRecord } from './protocol'

type RecordRow = Row & { id: string; updatedAt: string }

function normalizeTimestamp(timestamp: string): string {
    return new Date(timestamp).toISOString()
}

/** The server omits fields that are null or have their default. */
function getDefaultValues(entity: Entity): Row {
    const fields: [string, z.ZodType<Row[string]>][] = Object.entries(PAYLOAD_SCHEMAS[entity].shape)
    return Object.fromEntries([
        ...fields.map(([field, schema]) => [field, schema.safeParse(undefined).data ?? null]),
        ...(ENTITY_DEFINITIONS[entity].serverFields ?? []).map((field) => [field, null]),
    ])
}

/** Values are not validated: refusing a record that the server has accepted would stop every later pull. */
function toRows(entity: Entity, records: readonly ServerRecord[]): RecordRow[] {
    const defaultValues = Object.entries(getDefaultValues(entity))
    return records.map(({ recordId, payload, updatedAt, deletedAt }) => {
        const values: Row = Object.fromEntries(defaultValues.map(([field, value]) => [field, payload[field] ?? value]))
        for (const field of ENTITY_DEFINITIONS[entity].timestampFields ?? []) {
            const timestamp = values[field]
            if (typeof timestamp === 'string') values[field] = normalizeTimestamp(timestamp)
        }
        return {
            ...values,
            id: recordId,
            updatedAt: normalizeTimestamp(updatedAt),
            deletedAt: deletedAt ? normalizeTimestamp(deletedAt) : null,
        }
    })
}

interface LocalVersion {
    id: string
    updatedAt: string
    hasPendingItem: number
}

async function findLocalVersions(reader: Reader, entity: Entity, rows: readonly RecordRow[]) {
    const { table } = ENTITY_DEFINITIONS[entity]
    const versions = await reader.getAll<LocalVersion>(
        `SELECT id, updatedAt, EXISTS (SELECT 1 FROM outbox WHERE recordId = ${table}.id AND entity = ?) AS hasPendingItem
         FROM ${table} WHERE id IN ${JSON_ARRAY_VALUES}`,
        [entity, JSON.stringify(rows.map(({ id }) => id))]
    )
    return new Map(versions.map((version) => [version.id, version]))
}

function canReplaceRow(local: LocalVersion | undefined, row: RecordRow, source: 'pull' | 'pushResult'): boolean {
    if (local === undefined) return true
    if (local.hasPendingItem) return false
    // Only a server that was restored from a backup sends a pulled row that is older than the local one.
    return source === 'pushResult' || row.updatedAt >= local.updatedAt
}

/** Stores records from the server, and returns how many. An entity that this version does not know is ignored. */
export async function applyServerRecords(
    transaction: Transaction,
    records: readonly ServerRecord[],
    source: 'pull' | 'pushResult'
): Promise<number> {
    let appliedCount = 0
    for (const entity of ENTITIES) {
        const entityRecords = records.filter((record) => record.entity === entity)
        if (entityRecords.length === 0) continue
        const rows = toRows(entity, entityRecords)
        const localVersions = await findLocalVersions(transaction, entity, rows)
        const applicableRows = rows.filter((row) => canReplaceRow(localVersions.get(row.id), row, source))
        await upsertRows(transaction, ENTITY_DEFINITIONS[entity].table, applicableRows)
        if (entity === 'privacy') await restrictQueuedPings(transaction)
        appliedCount += applicableRows.length
    }
    return appliedCount
}
