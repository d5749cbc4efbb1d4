import type { Database, Reader, Transaction } from '../database'
import { RESTORE_PERIOD_DAYS } from './deletions'

export async function storePhotoPath(database: Database, photoId: string, localPath: string): Promise<void> {
    await database.transact((transaction) =>
        transaction.run('UPDATE photos SET localPath = ? WHERE id = ?', [localPath, photoId])
    )
}

/** Clears `localPath` of photos whose deletion was synced and is past the restore period, and returns their ids. */
export async function releaseExpiredPhotos(transaction: Transaction): Promise<string[]> {
    const isExpired = `julianday(deletedAt) < julianday(?) - ${RESTORE_PERIOD_DAYS}
        AND NOT EXISTS (SELECT 1 FROM outbox WHERE recordId = photos.id)`
    const parameters = [transaction.getCurrentTime().toISOString()]
    await transaction.run(
        `UPDATE photos SET localPath = NULL, uploadState = 'uploaded' WHERE localPath IS NOT NULL AND ${isExpired}`,
        parameters
    )
    const rows = await transaction.getAll<{ id: string }>(`SELECT id FROM photos WHERE ${isExpired}`, parameters)
    return rows.map(({ id }) => id)
}

export async function listRetainedPhotoPaths(reader: Reader): Promise<string[]> {
    const rows = await reader.getAll<{ localPath: string }>('SELECT localPath FROM photos WHERE localPath IS NOT NULL')
    return rows.map(({ localPath }) => localPath)
}
