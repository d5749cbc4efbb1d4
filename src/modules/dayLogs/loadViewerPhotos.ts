import type { Reader } from '@/db/database'
import { listDayLogPhotos } from '@/db/queries/dayLogEditor'
import { type HikePhoto, listHikePhotos } from '@/db/queries/history'
import { findDraft } from '@/db/repositories/drafts'
import type { PhotoAttachment } from '@/domain/records'

export type ViewerParams = { hikeId?: string; dayLogId?: string; draftKey?: string; photoId?: string }

export type ViewerPhoto = PhotoAttachment & Partial<HikePhoto>

/** Returns the photos of a hike, or of one day. An editor's draft takes precedence over the saved day. */
export async function loadViewerPhotos(
    reader: Reader,
    { hikeId, dayLogId, draftKey }: ViewerParams
): Promise<ViewerPhoto[]> {
    if (!dayLogId) return listHikePhotos(reader, hikeId ?? '')
    const draft = draftKey ? await findDraft(reader, draftKey) : null
    return draft?.photos ?? listDayLogPhotos(reader, dayLogId)
}
