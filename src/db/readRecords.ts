import type { SqlValue } from '@/adapters/sqlite'
import type { Entity, EntityRecord } from '@/domain/records'
import type { Reader } from './database'
import { ENTITY_DEFINITIONS } from './entities'
import { RecordNotFoundError } from './errors'
import { JSON_ARRAY_VALUES, type Row } from './sql'

/** Converts the integer columns of a row to the record's booleans. */
function toRecord<E extends Entity>(entity: E, row: Row): EntityRecord<E> {
    const record = { ...row }
    for (const field of ENTITY_DEFINITIONS[entity].booleanFields ?? []) record[field] = record[field] === 1
    return record as EntityRecord<E>
}

/** `clauses` is the SQL that follows the table name. Deleted records are included unless it excludes them. */
export async function selectRecords<E extends Entity>(
    reader: Reader,
    entity: E,
    clauses = '',
    parameters: SqlValue[] = []
): Promise<EntityRecord<E>[]> {
    const { table } = ENTITY_DEFINITIONS[entity]
    const rows = await reader.getAll<Row>(`SELECT ${table}.* FROM ${table} ${clauses}`, parameters)
    return rows.map((row) => toRecord(entity, row))
}

/** Returns the records that exist among `ids`, deleted or not, keyed by id. */
export async function findRecords<E extends Entity>(
    reader: Reader,
    entity: E,
    ids: readonly string[]
): Promise<Map<string, EntityRecord<E>>> {
    const records = await selectRecords(reader, entity, `WHERE id IN ${JSON_ARRAY_VALUES}`, [JSON.stringify(ids)])
    return new Map(records.map((record) => [record.id, record]))
}

/** Returns the record even if it is deleted, or null if it does not exist. */
export async function findRecord<E extends Entity>(
    reader: Reader,
    entity: E,
    id: string
): Promise<EntityRecord<E> | null> {
    return (await selectRecords(reader, entity, 'WHERE id = ?', [id]))[0] ?? null
}

export async function getRecord<E extends Entity>(reader: Reader, entity: E, id: string): Promise<EntityRecord<E>> {
    const record = await findRecord(reader, entity, id)
    if (record === null) throw new RecordNotFoundError(entity, id)
    return record
}
