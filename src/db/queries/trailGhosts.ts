import type { TrailGhost } from '@/domain/records'
import type { Reader } from '../database'

const NOTE_EXCERPT_LENGTH = 160

export type TrailGhostListItem = Pick<TrailGhost, 'id' | 'name' | 'photoId'> & { noteExcerpt: string | null }

export function listTrailGhosts(reader: Reader): Promise<TrailGhostListItem[]> {
    return reader.getAll<TrailGhostListItem>(
        `SELECT id, name, photoId, substr(note, 1, ?) AS noteExcerpt
         FROM trailGhosts WHERE deletedAt IS NULL ORDER BY name COLLATE NOCASE, id`,
        [NOTE_EXCERPT_LENGTH]
    )
}
