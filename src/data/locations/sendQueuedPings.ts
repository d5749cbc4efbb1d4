import type { AppStateAdapter } from '@/adapters/appState'
import { hasOutboxItem } from '@/db/outbox/items'
import type { Account } from '../account/account'
import { isRejection } from '../api/errors'
import { dequeuePings, listQueuedPings } from './pingQueue'

/**
 * Posts the queue in one request, but only in the foreground and once the server has the current privacy settings.
 * Resolves to whether the queue changed. After a transient failure it rejects, and the queue stays.
 */
export async function sendQueuedPings(
    { api, database }: Pick<Account, 'api' | 'database'>,
    appState: AppStateAdapter
): Promise<boolean> {
    const pings = await listQueuedPings(database)
    if (pings.length === 0 || (await hasOutboxItem(database, 'privacy', database.userId))) return false
    if (!appState.isForeground()) return false

    try {
        await api.POST('/pings/batch', { body: { pings } })
        await dequeuePings(database, pings, { wereSent: true })
    } catch (error) {
        // The server rejects pings after another phone has turned sharing off; they must never be sent later.
        if (!isRejection(error)) throw error
        await dequeuePings(database, pings)
    }
    return true
}
