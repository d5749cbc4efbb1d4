import type { Database, Reader } from '../database'

export interface CachedResponse<Body> {
    body: Body
    fetchedAt: string
}

export async function findCachedResponse<Body>(reader: Reader, key: string): Promise<CachedResponse<Body> | null> {
    const row = await reader.getFirst<CachedResponse<string>>('SELECT * FROM responseCache WHERE key = ?', [key])
    return row === null ? null : { body: JSON.parse(row.body), fetchedAt: row.fetchedAt }
}

export async function cacheResponse(database: Database, key: string, body: unknown): Promise<void> {
    const parameters = [key, JSON.stringify(body), database.getCurrentTime().toISOString()]
    await database.transact((transaction) =>
        transaction.run('REPLACE INTO responseCache (key, body, fetchedAt) VALUES (?, ?, ?)', parameters)
    )
}

export async function removeCachedResponses(database: Database, keyPrefix: string): Promise<void> {
    await database.transact((transaction) =>
        transaction.run('DELETE FROM responseCache WHERE instr(key, ?) = 1', [keyPrefix])
    )
}
