import type { DayLog } from '@/domain/records'
import { foldForSearch } from '@/domain/searchTerms'
import type { Database, Reader } from '../database'

const INDEX_CHUNK_SIZE = 200

export type SearchResult = Pick<DayLog, 'id' | 'date' | 'miles' | 'campName' | 'notes'> & { hikeName: string }

type SearchRequest = {
    /** From `splitTerms`. A log must contain all of them. */
    terms: readonly string[]
    /** Null searches all hikes. */
    hikeId: string | null
    limit: number
    offset?: number
}

/** Comparing counts suffices, because deleting a log keeps its row. */
function hasUnindexedLogs(reader: Reader): Promise<boolean> {
    return reader
        .getFirst('SELECT 1 WHERE (SELECT COUNT(*) FROM dayLogs) > (SELECT COUNT(*) FROM dayLogSearchTexts)')
        .then(Boolean)
}

/**
 * Stores the folded text of each log that lacks one, because SQLite itself ignores neither accents nor non-ASCII case.
 * A trigger removes a log's folded text whenever the log changes.
 */
async function updateSearchTexts(database: Database): Promise<void> {
    while (await hasUnindexedLogs(database)) {
        await database.transact(async (transaction) => {
            const logs = await transaction.getAll<SearchResult>(
                'SELECT id, campName, notes FROM dayLogs WHERE id NOT IN (SELECT dayLogId FROM dayLogSearchTexts) LIMIT ?',
                [INDEX_CHUNK_SIZE]
            )
            const texts = logs.map(({ id, campName, notes }) => [id, foldForSearch(`${campName ?? ''}\n${notes}`)])
            await transaction.run(
                'INSERT INTO dayLogSearchTexts (dayLogId, foldedText) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
                [JSON.stringify(texts)]
            )
        })
    }
}

/** Searches notes and camp names, newest first. Without terms it only prepares the search texts. */
export async function searchDayLogs(
    database: Database,
    { terms, hikeId, limit, offset = 0 }: SearchRequest
): Promise<SearchResult[]> {
    await updateSearchTexts(database)
    if (terms.length === 0) return []
    const conditions = terms.map(() => 'instr(foldedText, ?) > 0').join(' AND ')
    // CROSS JOIN fixes the join order, so SQLite walks the date index and stops at a full page.
    return database.getAll(
        `SELECT dayLogs.id, date, miles, campName, notes, hikes.name AS hikeName
         FROM dayLogs CROSS JOIN dayLogSearchTexts ON dayLogId = dayLogs.id CROSS JOIN hikes ON hikes.id = hikeId
         WHERE dayLogs.deletedAt IS NULL AND hikes.deletedAt IS NULL AND hikeId = coalesce(?, hikeId) AND ${conditions}
         ORDER BY date DESC, dayLogs.rowid DESC LIMIT ? OFFSET ?`,
        [hikeId, ...terms, limit, offset]
    )
}
