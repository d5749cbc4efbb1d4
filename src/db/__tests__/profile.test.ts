import { beforeEach, describe, expect, it } from 'vitest'
import { buildPhotoAttachment, createTrailGhost } from '@/test/builders'
import { createTestDatabase } from '@/test/testDatabase'
import type { Database } from '../database'
import { selectRecords } from '../readRecords'
import { getProfile, updateProfile } from '../repositories/profile'
import { saveTrailGhost } from '../repositories/trailGhosts'

let database: Database
beforeEach(async () => {
    database = await createTestDatabase()
})

function listPhotos() {
    return selectRecords(database, 'photo', 'WHERE deletedAt IS NULL')
}

describe('a single photo', () => {
    it('deletes the avatar that a new one replaces', async () => {
        const avatar = buildPhotoAttachment()
        await updateProfile(database, { avatar: buildPhotoAttachment() })

        await updateProfile(database, { avatar })

        expect(await listPhotos()).toMatchObject([avatar])
    })

    it('keeps the avatar when only the bio changes', async () => {
        const avatar = buildPhotoAttachment()
        await updateProfile(database, { avatar })

        await updateProfile(database, { bio: 'Slow and steady' })

        expect(await getProfile(database)).toMatchObject({ bio: 'Slow and steady', avatarPhotoId: avatar.id })
    })

    it('deletes the photo that is removed from a ghost', async () => {
        const ghost = await createTrailGhost(database, 'Lantern', buildPhotoAttachment())

        await saveTrailGhost(database, { id: ghost.id, values: ghost, photo: null })

        expect(await listPhotos()).toEqual([])
    })
})
