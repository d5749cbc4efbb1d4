import type { Reader, Transaction } from '../database'
import { JSON_ARRAY_VALUES } from '../sql'
import type { Rejection } from './items'

/** SQL condition for a photo whose file is only on this phone. It matches the index `photosToUpload`. */
export const IS_PHOTO_UNSYNCED = "uploadState != 'uploaded' AND photos.deletedAt IS NULL"

export interface PhotoUpload {
    id: string
    localPath: string
    remoteKey: string | null
    uploadAttempts: number
}

/** The server accepts a file only after the photo's record. Photos with fewer attempts come first. */
export function findNextUpload(reader: Reader): Promise<PhotoUpload | null> {
    return reader.getFirst<PhotoUpload>(
        `SELECT id, localPath, remoteKey, uploadAttempts FROM photos
         WHERE ${IS_PHOTO_UNSYNCED} AND uploadRejection IS NULL AND (nextUploadAt IS NULL OR nextUploadAt <= ?)
            AND NOT EXISTS (SELECT 1 FROM outbox WHERE recordId = photos.id)
         ORDER BY uploadAttempts, updatedAt LIMIT 1`,
        [reader.getCurrentTime().toISOString()]
    )
}

export async function markUploaded(transaction: Transaction, photoId: string, remoteKey: string): Promise<void> {
    await transaction.run(
        `UPDATE photos SET uploadState = 'uploaded', remoteKey = ?, uploadAttempts = 0, nextUploadAt = NULL
         WHERE id = ?`,
        [remoteKey, photoId]
    )
}

/** Queues the files of photos that the server has no file for, such as after it erased them. */
export async function requestUploads(transaction: Transaction, photoIds: readonly string[]): Promise<void> {
    if (photoIds.length === 0) return
    await transaction.run(
        `UPDATE photos SET remoteKey = NULL, uploadState = IIF(localPath IS NULL, uploadState, 'pending')
         WHERE uploadState = 'uploaded' AND id IN ${JSON_ARRAY_VALUES}`,
        [JSON.stringify(photoIds)]
    )
}

export async function deferUpload(transaction: Transaction, photoId: string, nextUploadAt: string): Promise<void> {
    await transaction.run(
        "UPDATE photos SET uploadState = 'failed', uploadAttempts = uploadAttempts + 1, nextUploadAt = ? WHERE id = ?",
        [nextUploadAt, photoId]
    )
}

export async function rejectUpload(transaction: Transaction, photoId: string, rejection: Rejection): Promise<void> {
    await transaction.run(
        "UPDATE photos SET uploadState = 'failed', nextUploadAt = NULL, uploadRejection = ? WHERE id = ?",
        [JSON.stringify(rejection), photoId]
    )
}

export async function requeueUploads(transaction: Transaction, includesRejected: boolean): Promise<void> {
    await transaction.run(
        `UPDATE photos SET uploadState = 'pending', nextUploadAt = NULL, uploadRejection = NULL
         WHERE ${IS_PHOTO_UNSYNCED} AND uploadState = 'failed' AND (? OR uploadRejection IS NULL)`,
        [Number(includesRejected)]
    )
}
