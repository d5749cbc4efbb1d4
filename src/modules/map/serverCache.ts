import type { QueryClient, QueryKey } from '@tanstack/react-query'
import type { Dashboard, PingList } from '@/data/api/socialTypes'
import type { Database } from '@/db/database'
import { SERVER_QUERY_KEY } from '@/modules/core/session/queryClient'
import { updateServerResponses } from '@/modules/core/session/useServerQuery'

/** The response for Following and All. The key of each narrower filter starts with this one. */
export const PINGS_KEY = ['pings'] as const
export const DASHBOARD_KEY = ['dashboard'] as const

/**
 * Refetches the server queries under `key`. A request in flight finishes first: on a slow link, cancelling it for
 * each of a series of events would let no response arrive.
 */
export async function refreshServerQueries(queryClient: QueryClient, key: QueryKey = []): Promise<void> {
    const queryKey = [...SERVER_QUERY_KEY, ...key]
    await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false })
    await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false })
}

function removeFromPingList({ pings, hikers }: PingList, hikerId: string): PingList {
    return {
        pings: pings.filter(({ userId }) => userId !== hikerId),
        hikers: hikers.filter(({ userId }) => userId !== hikerId),
    }
}

function redactDashboard({ hikers }: Dashboard, hikerId: string): Dashboard {
    const hiddenFields = { latestPing: null, todayMiles: null, activeHike: null }
    return { hikers: hikers.map((hiker) => (hiker.userId === hikerId ? { ...hiker, ...hiddenFields } : hiker)) }
}

/** Erases a hiker's locations and progress from memory and SQLite, whether or not a refetch then succeeds. */
export async function evictHiker(queryClient: QueryClient, database: Database, hikerId: string): Promise<void> {
    await Promise.all([
        updateServerResponses<PingList>(queryClient, database, PINGS_KEY, (data) => removeFromPingList(data, hikerId)),
        updateServerResponses<Dashboard>(queryClient, database, DASHBOARD_KEY, (data) =>
            redactDashboard(data, hikerId)
        ),
    ])
    queryClient.removeQueries({
        queryKey: SERVER_QUERY_KEY,
        predicate: (query) => query.queryKey.includes(hikerId) && !query.isActive(),
    })
}
