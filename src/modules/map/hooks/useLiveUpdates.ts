import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { type RefetchEvent, startSocketClient } from '@/data/api/socket'
import { useAccount } from '@/modules/core/session/useAccount'
import { useAdapters } from '@/modules/core/session/useAdapters'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { DASHBOARD_KEY, evictHiker, PINGS_KEY, refreshServerQueries } from '../serverCache'

export function useLiveUpdates(): void {
    const { apiUrl, appState } = useAdapters()
    const { database, sync, getToken } = useAccount()
    const queryClient = useQueryClient()
    const isOnline = useIsOnline()

    useEffect(() => {
        if (!isOnline) return

        async function handleRefetch({ topics, hikerId }: RefetchEvent): Promise<void> {
            if (topics.includes('sync')) void sync.syncDueItems()
            if (topics.includes('access')) await evictHiker(queryClient, database, hikerId).catch(console.warn)
            if (topics.includes('access') || topics.includes('hikers')) {
                await refreshServerQueries(queryClient)
            } else if (topics.includes('pings')) {
                await Promise.all([PINGS_KEY, DASHBOARD_KEY].map((key) => refreshServerQueries(queryClient, key)))
            }
        }

        const onConnect = () => refreshServerQueries(queryClient)
        return startSocketClient({ apiUrl, appState, getToken, onConnect, onRefetch: handleRefetch })
    }, [apiUrl, appState, database, getToken, isOnline, queryClient, sync])
}
