import type { PayloadInput, PhotoAttachment } from '@/domain/records'
import type { Database } from '../database'
import { findRecord } from '../readRecords'
import { writeRecords } from '../writeRecords'
import { removeDraft } from './drafts'
import { replacePhoto } from './photos'

export interface SaveTrailGhostInput {
    id: string
    values: Omit<PayloadInput<'trailGhost'>, 'photoId'>
    photo: PhotoAttachment | null
    baseUpdatedAt?: string | null
    draftKey?: string
}

export function saveTrailGhost(database: Database, input: SaveTrailGhostInput): Promise<void> {
    const { id, photo, baseUpdatedAt } = input
    return database.transact(async (transaction) => {
        const stored = await findRecord(transaction, 'trailGhost', id)
        const values = { ...input.values, photoId: photo?.id ?? null }
        await writeRecords(transaction, 'trailGhost', [{ id, values, baseUpdatedAt }])
        await replacePhoto(transaction, { ghostId: id }, stored?.photoId ?? null, photo)
        await removeDraft(transaction, input.draftKey)
    })
}
