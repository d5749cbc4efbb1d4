import type { Rejection } from '@/db/outbox/items'
import { deferUpload, markUploaded, type PhotoUpload, rejectUpload } from '@/db/outbox/uploads'
import { isRejection } from '../api/errors'
import type { SyncContext } from './context'
import { calculateRetryTime, shouldCountAttempt } from './retryPolicy'

const FILE_MISSING: Rejection = { code: 'file_missing', message: 'The photo file is not on this device' }

/** Uploads one photo and stores the outcome. Throws after a transient failure. */
export async function uploadPhoto(
    context: SyncContext,
    { id, localPath, remoteKey, uploadAttempts }: PhotoUpload,
    onProgress: (fraction: number) => void
): Promise<void> {
    const { database, photoDirectory, photoTransfer } = context
    if ((await photoDirectory.getDisplayUri(localPath)) === null) {
        return database.transact((transaction) =>
            remoteKey === null ? rejectUpload(transaction, id, FILE_MISSING) : markUploaded(transaction, id, remoteKey)
        )
    }
    try {
        const newRemoteKey = await photoTransfer.upload(id, localPath, onProgress)
        await database.transact((transaction) => markUploaded(transaction, id, newRemoteKey))
    } catch (error) {
        if (isRejection(error)) {
            const { code, message } = error
            return database.transact((transaction) => rejectUpload(transaction, id, { code, message }))
        }
        if (await shouldCountAttempt(context, error)) {
            const nextUploadAt = calculateRetryTime(database.getCurrentTime(), uploadAttempts + 1)
            await database.transact((transaction) => deferUpload(transaction, id, nextUploadAt))
        }
        throw error
    }
}
