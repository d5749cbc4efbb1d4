import { z } from 'zod'
import type { Database } from '@/db/database'
import { listPhotoAttachments } from '@/db/queries/photoAttachments'
import { type Draft, findDraft } from '@/db/repositories/drafts'
import { getProfile, type ProfileChanges } from '@/db/repositories/profile'
import { trailNameSchema } from '@/domain/accountSchemas'
import type { PhotoAttachment } from '@/domain/records'
import { profileSchema } from '@/domain/schemas'
import type { DraftEdits } from '@/modules/core/editing/draftEdits'

export const PROFILE_DRAFT_KEY = 'profile'

export const profileFormSchema = z.object({
    trailName: trailNameSchema,
    bio: profileSchema.shape.bio.unwrap().unwrap(),
    statusMessage: profileSchema.shape.statusMessage.unwrap().unwrap(),
})

export type ProfileFormValues = z.output<typeof profileFormSchema>

export interface ProfileSource {
    saved: Draft<ProfileFormValues>
    draft: Draft<DraftEdits<ProfileFormValues>> | null
}

export async function loadProfileSource(database: Database): Promise<ProfileSource> {
    const { trailName, bio, statusMessage, avatarPhotoId, updatedAt } = await getProfile(database)
    return {
        saved: {
            values: { trailName, bio: bio ?? '', statusMessage: statusMessage ?? '' },
            photos: await listPhotoAttachments(database, avatarPhotoId),
            baseUpdatedAt: updatedAt,
        },
        draft: await findDraft(database, PROFILE_DRAFT_KEY),
    }
}

/** Omits the unchanged fields, so that saving does not revert what another phone has changed meanwhile. */
export function getProfileChanges(
    saved: ProfileSource['saved'],
    { bio, statusMessage }: ProfileFormValues,
    avatar: PhotoAttachment | undefined
): ProfileChanges {
    return {
        ...(bio !== saved.values.bio && { bio: bio || null }),
        ...(statusMessage !== saved.values.statusMessage && { statusMessage: statusMessage || null }),
        ...(avatar?.id !== saved.photos[0]?.id && { avatar: avatar ?? null }),
    }
}
