import type { PayloadInput, PhotoAttachment } from '@/domain/records'
import type { Transaction } from '../database'
import { findRecords, selectRecords } from '../readRecords'
import { deleteRecords, writeRecords } from '../writeRecords'

type PhotoParent = Pick<PayloadInput<'photo'>, 'dayLogId' | 'ghostId'>

/** Creates a record for each of `photos` that has none, and queues its file for upload. */
export async function attachPhotos(
    transaction: Transaction,
    parent: PhotoParent,
    photos: readonly PhotoAttachment[]
): Promise<void> {
    if (photos.length === 0) return
    const ids = photos.map(({ id }) => id)
    const storedPhotos = await findRecords(transaction, 'photo', ids)
    let sortIndex = Math.max(-1, ...[...storedPhotos.values()].map((photo) => photo.sortIndex))

    for (const { id, width, height, localPath } of photos) {
        if (storedPhotos.has(id)) continue
        sortIndex += 1
        await writeRecords(transaction, 'photo', [{ id, values: { ...parent, width, height, sortIndex } }])
        await transaction.run("UPDATE photos SET localPath = ?, uploadState = 'pending' WHERE id = ?", [localPath, id])
    }
}

/** For a record with a single photo: attaches `photo`, and deletes the one that it replaces. */
export async function replacePhoto(
    transaction: Transaction,
    parent: PhotoParent,
    previousPhotoId: string | null,
    photo: PhotoAttachment | null
): Promise<void> {
    if (previousPhotoId === photo?.id) return
    if (previousPhotoId !== null) await deleteRecords(transaction, 'photo', [previousPhotoId])
    if (photo === null) return
    const [stored] = (await findRecords(transaction, 'photo', [photo.id])).values()
    // Another phone may have replaced, and so deleted, the photo that this editor still shows.
    if (stored) await writeRecords(transaction, 'photo', [{ id: photo.id, values: stored }])
    else await attachPhotos(transaction, parent, [photo])
}

/** One phone can delete a photo while a newer edit on another keeps it in its ghost or profile. */
export async function restoreReferencedPhotos(transaction: Transaction): Promise<number> {
    const photos = await selectRecords(
        transaction,
        'photo',
        `WHERE deletedAt IS NOT NULL AND id IN
            (SELECT photoId FROM trailGhosts WHERE deletedAt IS NULL UNION SELECT avatarPhotoId FROM profiles)`
    )
    await writeRecords(
        transaction,
        'photo',
        photos.map((photo) => ({ id: photo.id, values: photo }))
    )
    return photos.length
}
