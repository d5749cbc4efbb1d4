import { z } from 'zod'
import type { Database } from '@/db/database'
import { listPhotoAttachments } from '@/db/queries/photoAttachments'
import { getRecord } from '@/db/readRecords'
import { type Draft, findDraft } from '@/db/repositories/drafts'
import { createId } from '@/domain/ids'
import { trailGhostSchema } from '@/domain/schemas'

export const ghostFormSchema = z.object({
    name: trailGhostSchema.shape.name,
    note: trailGhostSchema.shape.note.unwrap().unwrap(),
})

export type GhostFormValues = z.output<typeof ghostFormSchema>

export interface GhostSource {
    id: string
    isNew: boolean
    draftKey: string
    saved: Draft<GhostFormValues>
    draft: Draft<GhostFormValues> | null
}

/** Without `ghostId`, the source of a new ghost. */
export async function loadGhostSource(database: Database, ghostId: string | undefined): Promise<GhostSource> {
    const ghost = ghostId === undefined ? null : await getRecord(database, 'trailGhost', ghostId)
    const draftKey = `trailGhost:${ghostId ?? 'new'}`
    return {
        id: ghostId ?? createId(),
        isNew: ghost === null,
        draftKey,
        saved: {
            values: { name: ghost?.name ?? '', note: ghost?.note ?? '' },
            photos: await listPhotoAttachments(database, ghost?.photoId ?? null),
            baseUpdatedAt: ghost?.updatedAt ?? null,
        },
        draft: await findDraft(database, draftKey),
    }
}
