import type { Hike } from '@/domain/records'
import type { Reader, Transaction } from '../database'
import { findRecord, selectRecords } from '../readRecords'
import { updateRecord } from '../writeRecords'
import { restoreWithDescendants } from './descendants'

/** Returns at most one hike, except between a pull and the push that resolves two concurrent activations. */
export function listOtherActiveHikes(reader: Reader, hikeId: string): Promise<Hike[]> {
    return selectRecords(reader, 'hike', "WHERE status = 'active' AND deletedAt IS NULL AND id != ?", [hikeId])
}

/**
 * Restores a deleted hike. An active one returns as planned if another hike has become active.
 * The hike may be absent, because a pull can deliver its day logs first.
 */
export async function restoreHike(transaction: Transaction, hikeId: string): Promise<void> {
    const hike = await findRecord(transaction, 'hike', hikeId)
    if (!hike?.deletedAt) return
    const hasOtherActiveHike = hike.status === 'active' && (await listOtherActiveHikes(transaction, hikeId)).length > 0
    await restoreWithDescendants(transaction, 'hike', hikeId, { status: hasOtherActiveHike ? 'planned' : hike.status })
}

/** Activates a planned hike that received a log. If another hike is active, returns it and changes nothing. */
export async function activatePlannedHike(transaction: Transaction, hikeId: string): Promise<Hike | null> {
    if ((await findRecord(transaction, 'hike', hikeId))?.status !== 'planned') return null
    const [activeHike] = await listOtherActiveHikes(transaction, hikeId)
    if (activeHike) return activeHike
    await updateRecord(transaction, 'hike', hikeId, { status: 'active' })
    return null
}
