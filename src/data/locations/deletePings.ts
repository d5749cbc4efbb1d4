import type { Account } from '../account/account'
import { dequeuePings, listQueuedPings } from './pingQueue'

export async function deletePing({ api }: Pick<Account, 'api'>, pingId: string): Promise<void> {
    await api.DELETE('/pings/{pingId}', { params: { path: { pingId } } })
}

/** Empties the queue first, so that no earlier ping reaches the server after the deletion. */
export async function deleteAllPings({ api, database }: Pick<Account, 'api' | 'database'>): Promise<void> {
    await dequeuePings(database, await listQueuedPings(database))
    await api.DELETE('/pings')
}
