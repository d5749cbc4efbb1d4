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

/** Changes a cached body and keeps its `fetchedAt`. Does nothing if `key` is not cached. */
export function updateCachedResponse<Body>(
    database: Database,
    key: string,
    update: (body: Body) => Body
): Promise<void> {
    return database.transact(async (transaction) => {
        const cached = await findCachedResponse<Body>(transaction, key)
        if (cached === null) return
        await transaction.run('UPDATE responseCache SET body = ? WHERE key = ?', [
            JSON.stringify(update(cached.body)),
            key,
        ])
    })
}
