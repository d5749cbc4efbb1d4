import type { PhotoAttachment } from '@/domain/records'
import type { Reader } from '../database'

/** Returns a record's single photo as an editor holds it: a list that is empty without `photoId` or its row. */
export function listPhotoAttachments(reader: Reader, photoId: string | null): Promise<PhotoAttachment[]> {
    return reader.getAll<PhotoAttachment>(
        'SELECT id, width, height, localPath FROM photos WHERE id = ? AND deletedAt IS NULL',
        [photoId]
    )
}
