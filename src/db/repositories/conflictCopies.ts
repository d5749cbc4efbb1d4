import type { ConflictCopy } from '@/domain/records'
import type { Reader } from '../database'
import { selectRecords } from '../readRecords'

/** Returns the notes that lost a concurrent edit of the day log. `saveDayLog` resolves them. */
export function listConflictCopies(reader: Reader, dayLogId: string): Promise<ConflictCopy[]> {
    const clauses = 'WHERE dayLogId = ? AND deletedAt IS NULL ORDER BY updatedAt'
    return selectRecords(reader, 'conflictCopy', clauses, [dayLogId])
}
