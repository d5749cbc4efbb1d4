import { isSameDay } from 'date-fns'
import { useIsFocused } from 'expo-router'
import { useMemo } from 'react'
import { type ApiClient, unwrapResponse } from '@/data/api/client'
import type { PingList } from '@/data/api/socialTypes'
import { getWindowStart } from '@/domain/mapFilters'
import { useCurrentTime } from '@/modules/core/hooks/useCurrentTime'
import { useAccount } from '@/modules/core/session/useAccount'
import { useServerQuery } from '@/modules/core/session/useServerQuery'
import { PINGS_KEY } from '../serverCache'
import { buildTracks, type MapFilters, type Track } from '../tracks'

const WIDEST_FILTERS: MapFilters = { group: 'following', time: 'all' }

export interface TracksQuery {
    data: Track[] | undefined
    dataUpdatedAt: number
    error: Error | null
    isPaused: boolean
    refetch: () => Promise<unknown>
}

function fetchPings(api: ApiClient, { group, time }: MapFilters, signal: AbortSignal): Promise<PingList> {
    const since = getWindowStart(time, Date.now())?.toISOString()
    return unwrapResponse(api.GET('/pings', { params: { query: { group, since } }, signal }))
}

/** The distances of a response from an earlier day are not today's. */
function removeTodayMiles({ pings, hikers }: PingList): PingList {
    return { pings, hikers: hikers.map((hiker) => ({ ...hiker, todayMiles: null })) }
}

/**
 * Only the response for the widest filters is kept, and every filter can be derived from it offline. No other cache
 * can therefore outlive a hiker's permission. A narrower filter has its own request, whose history is less thinned.
 */
export function useTracks(filters: MapFilters = WIDEST_FILTERS): TracksQuery {
    const { userId } = useAccount()
    const isFocused = useIsFocused()
    const nowMs = useCurrentTime().getTime()
    const isWidest = filters.group === WIDEST_FILTERS.group && filters.time === WIDEST_FILTERS.time

    const widestQuery = useServerQuery(PINGS_KEY, (api, signal) => fetchPings(api, WIDEST_FILTERS, signal), {
        isPersisted: true,
        enabled: isFocused,
    })
    const narrowQuery = useServerQuery([...PINGS_KEY, filters], (api, signal) => fetchPings(api, filters, signal), {
        enabled: isFocused && !isWidest,
        gcTime: 0,
    })

    const { data: pingList, dataUpdatedAt, error, isPaused } = narrowQuery.isSuccess ? narrowQuery : widestQuery
    const tracks = useMemo(() => {
        if (!pingList) return undefined
        const currentList = isSameDay(dataUpdatedAt, nowMs) ? pingList : removeTodayMiles(pingList)
        return buildTracks(currentList, filters, userId, nowMs)
    }, [pingList, dataUpdatedAt, filters, userId, nowMs])

    return {
        data: tracks,
        dataUpdatedAt,
        error,
        isPaused,
        refetch: () => Promise.all([widestQuery.refetch(), !isWidest && narrowQuery.refetch()]),
    }
}
