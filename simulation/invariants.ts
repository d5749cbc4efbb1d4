import { expect } from 'vitest'
import type { Account } from '@/data/account/account'
import { unwrapResponse } from '@/data/api/client'
import { parsePullResponse, type ServerRecord } from '@/data/sync/protocol'
import { ENTITIES, ENTITY_DEFINITIONS } from '@/db/entities'
import { selectOutboxItems } from '@/db/outbox/items'
import { findRecord, selectRecords } from '@/db/readRecords'
import { sumMiles } from '@/domain/distance'
import { MILEAGE_THRESHOLDS } from '@/domain/milestones'
import { type Entity, PAYLOAD_SCHEMAS } from '@/domain/records'
import type { History } from './userActions'

/** Holds at all times: no server row has replaced a row that has an outbox item. */
export async function checkPendingRows({ database }: Account): Promise<void> {
    const pairs = await database.transact(async (transaction) => {
        const clauses = 'WHERE id IN (SELECT MAX(id) FROM outbox GROUP BY recordId, entity)'
        const items = await selectOutboxItems(transaction, clauses)
        return Promise.all(
            items.map(async (item) => ({ item, row: await findRecord(transaction, item.entity, item.recordId) }))
        )
    })
    for (const { item, row } of pairs) {
        expect(row, 'row of a pending item').toMatchObject({ ...item.payload, updatedAt: item.updatedAt })
    }
}

export async function fetchServerRecords({ api }: Account): Promise<ServerRecord[]> {
    const { changes, hasMore } = parsePullResponse(await unwrapResponse(api.GET('/sync/pull')))
    expect(hasMore, 'more than one page of records').toBe(false)
    return changes
}

function toComparable(entity: Entity, { recordId, payload, updatedAt, deletedAt }: ServerRecord) {
    const serverFields = ENTITY_DEFINITIONS[entity].serverFields ?? []
    return {
        ...PAYLOAD_SCHEMAS[entity].parse(payload),
        ...Object.fromEntries(serverFields.map((field) => [field, payload[field] ?? null])),
        id: recordId,
        updatedAt: new Date(updatedAt).toISOString(),
        deletedAt: deletedAt ? new Date(deletedAt).toISOString() : null,
    }
}

export async function checkPhoneEqualsServer({ database, sync }: Account, records: ServerRecord[]): Promise<void> {
    expect(sync.getStatus(), 'sync status').toMatchObject({ pendingCount: 0, failedCount: 0, lastFailure: null })
    for (const entity of ENTITIES) {
        const expectedRows = records
            .filter((record) => record.entity === entity)
            .sort((first, second) => (first.recordId < second.recordId ? -1 : 1))
            .map((record) => toComparable(entity, record))
        expect(await selectRecords(database, entity, 'ORDER BY id'), `${entity} rows`).toMatchObject(expectedRows)
    }
}

function listLiveRecords(records: ServerRecord[], entity: Entity): ServerRecord[] {
    return records.filter((record) => record.entity === entity && !record.deletedAt)
}

/** The notes of a deleted day log count as kept, because Recently deleted restores them. */
export function checkNotes(records: ServerRecord[], { savedNotes, discardedNotes }: History): void {
    const noteRecords = [
        ...records.filter(({ entity }) => entity === 'dayLog'),
        ...listLiveRecords(records, 'conflictCopy'),
    ]
    const storedNotes = new Set(noteRecords.map(({ payload }) => payload.notes))
    const lostNotes = [...savedNotes].filter((notes) => !discardedNotes.has(notes) && !storedNotes.has(notes))
    expect(lostNotes, 'lost notes').toEqual([])
}

export async function checkPhotos({ photos }: Account, records: ServerRecord[], history: History): Promise<void> {
    const photoIds = records.filter(({ entity }) => entity === 'photo').map(({ recordId }) => recordId)
    expect(photoIds.sort(), 'photo records').toEqual([...history.savedPhotoIds].sort())

    const shownPhotoIds = [
        ...photoIds.filter((id) => !history.removedPhotoIds.has(id)),
        ...listLiveRecords(records, 'trailGhost').map(({ payload }) => String(payload.photoId)),
    ]
    const uploadedPhotos = listLiveRecords(records, 'photo').filter(({ payload }) => payload.remoteKey)
    for (const id of shownPhotoIds) {
        expect(
            uploadedPhotos.map(({ recordId }) => recordId),
            'uploaded photos'
        ).toContain(id)
        await photos.getUri({ id }, 'full')
    }
}

export function checkActiveHikes(records: ServerRecord[]): void {
    const activeHikes = listLiveRecords(records, 'hike').filter(({ payload }) => payload.status === 'active')
    expect(activeHikes.length, 'active hikes').toBeLessThanOrEqual(1)
}

export function checkMilestones(records: ServerRecord[]): void {
    const keys = listLiveRecords(records, 'milestone').map(({ payload: { kind, hikeId, sectionId } }) =>
        String(kind).startsWith('miles_') ? kind : `${kind}:${sectionId ?? hikeId}`
    )
    expect(keys, 'milestones without duplicates').toEqual([...new Set(keys)])

    const hikes = listLiveRecords(records, 'hike')
    const listChildren = (entity: Entity) =>
        listLiveRecords(records, entity).filter(({ payload }) =>
            hikes.some(({ recordId }) => recordId === payload.hikeId)
        )
    const totalMiles = sumMiles(listChildren('dayLog').map(({ payload }) => Number(payload.miles)))
    const expectedKeys = [
        ...MILEAGE_THRESHOLDS.filter(({ miles }) => miles <= totalMiles).map(({ kind }) => kind),
        ...hikes
            .filter(({ payload }) => payload.status === 'completed')
            .map(({ recordId }) => `hike_completed:${recordId}`),
        ...listChildren('section')
            .filter(({ payload }) => payload.completed)
            .map(({ recordId }) => `section_completed:${recordId}`),
    ]
    expect(keys, 'milestones').toEqual(expect.arrayContaining(expectedKeys))
}
