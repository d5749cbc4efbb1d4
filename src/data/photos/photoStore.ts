import type { PhotoDirectory } from '@/adapters/photoFiles'
import type { Database } from '@/db/database'
import { mapStorageError } from '@/db/errors'
import { listDraftPhotoPaths } from '@/db/repositories/drafts'
import { listRetainedPhotoPaths, releaseExpiredPhotos, storePhotoPath } from '@/db/repositories/photoFiles'
import { createId } from '@/domain/ids'
import type { PhotoAttachment } from '@/domain/records'
import type { PhotoSize, PhotoTransfer } from './photoTransfer'

export interface PhotoStore {
    /** Compresses a picked image into the account's directory. Throws `StorageFullError`. */
    importImage(sourceUri: string): Promise<PhotoAttachment>
    /**
     * Returns a URI for an image view. A photo that is not on disk, such as another hiker's avatar, is
     * downloaded and kept. Throws `ConnectionError` if the download fails.
     */
    getUri(photo: { id: string; localPath?: string | null }, size: PhotoSize): Promise<string>
    /** Removes the files of discarded drafts, and of photos whose deletion can no longer be undone. */
    removeOrphanFiles(): Promise<void>
}

const THUMBNAIL_SUFFIX = '.thumbnail.jpg'

function getPhotoPath(photoId: string, size: PhotoSize): string {
    return size === 'full' ? `${photoId}.jpg` : `${photoId}${THUMBNAIL_SUFFIX}`
}

export function createPhotoStore(database: Database, directory: PhotoDirectory, transfer: PhotoTransfer): PhotoStore {
    /** Files written by this process, which an open editor may hold before any draft or record names them. */
    const newPaths = new Set<string>()
    const downloadsByPath = new Map<string, Promise<string>>()

    async function downloadPhoto(photoId: string, size: PhotoSize, path: string): Promise<string> {
        newPaths.add(path)
        await transfer.download(photoId, size, path)
        if (size === 'full') await storePhotoPath(database, photoId, path)
        const uri = await directory.getDisplayUri(path)
        if (uri === null) throw new Error(`Downloaded file ${path} does not exist`)
        return uri
    }

    return {
        async importImage(sourceUri) {
            const id = createId()
            const localPath = getPhotoPath(id, 'full')
            newPaths.add(localPath)
            try {
                const { width, height } = await directory.importImage(sourceUri, localPath)
                return { id, localPath, width, height }
            } catch (error) {
                throw mapStorageError(error)
            }
        },

        async getUri({ id, localPath }, size) {
            const path = getPhotoPath(id, size)
            const storedUri =
                (await directory.getDisplayUri(localPath ?? getPhotoPath(id, 'full'))) ??
                (await directory.getDisplayUri(path))
            if (storedUri !== null) return storedUri

            const download =
                downloadsByPath.get(path) ?? downloadPhoto(id, size, path).finally(() => downloadsByPath.delete(path))
            downloadsByPath.set(path, download)
            return download
        },

        async removeOrphanFiles() {
            const paths = await directory.list()
            const { expiredPhotoIds, referencedPaths } = await database.transact(async (transaction) => ({
                expiredPhotoIds: await releaseExpiredPhotos(transaction),
                referencedPaths: new Set([
                    ...(await listRetainedPhotoPaths(transaction)),
                    ...(await listDraftPhotoPaths(transaction)),
                ]),
            }))
            const expiredThumbnails = new Set(expiredPhotoIds.map((id) => getPhotoPath(id, 'thumbnail')))
            for (const path of paths) {
                const isOrphan = path.endsWith(THUMBNAIL_SUFFIX)
                    ? expiredThumbnails.has(path)
                    : !referencedPaths.has(path)
                if (isOrphan && !newPaths.has(path)) await directory.remove(path)
            }
        },
    }
}
