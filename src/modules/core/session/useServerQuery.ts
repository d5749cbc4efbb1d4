import {
    hashKey,
    type QueryClient,
    type QueryKey,
    type UseQueryOptions,
    type UseQueryResult,
    useQuery,
} from '@tanstack/react-query'
import type { ApiClient } from '@/data/api/client'
import type { Database } from '@/db/database'
import { cacheResponse, findCachedResponse, updateCachedResponse } from '@/db/repositories/responseCache'
import { SERVER_QUERY_KEY } from './queryClient'
import { useAccount } from './useAccount'

type Options<Data, Selected> = Omit<UseQueryOptions<Data, Error, Selected>, 'queryKey' | 'queryFn' | 'enabled'> & {
    enabled?: boolean
    /** Keeps the last response in SQLite, so that it shows offline and after a restart, with its `dataUpdatedAt`. */
    isPersisted?: boolean
}

/** Calls the API. Offline, the query is paused and keeps its data. */
export function useServerQuery<Data, Selected = Data>(
    key: QueryKey,
    request: (api: ApiClient, signal: AbortSignal) => Promise<Data>,
    { isPersisted = false, enabled = true, ...options }: Options<Data, Selected> = {}
): UseQueryResult<Selected> {
    const { api, database } = useAccount()
    const queryKey = [...SERVER_QUERY_KEY, ...key]

    const restoration = useQuery({
        queryKey: ['restoration', ...key],
        enabled: isPersisted,
        networkMode: 'always',
        staleTime: Infinity,
        async queryFn({ client }) {
            const cached = await findCachedResponse<Data>(database, hashKey(key))
            if (cached && client.getQueryData(queryKey) === undefined) {
                client.setQueryData(queryKey, cached.body, { updatedAt: Date.parse(cached.fetchedAt) })
            }
            return null
        },
    })

    return useQuery({
        ...options,
        queryKey,
        enabled: enabled && !restoration.isLoading,
        async queryFn({ signal }) {
            const data = await request(api, signal)
            // A full disk must not hide a response that has already arrived.
            if (isPersisted && !signal.aborted) await cacheResponse(database, hashKey(key), data).catch(console.warn)
            return data
        },
    })
}

/** Edits the stored copies of the responses whose key starts with `key`, and keeps their fetch times. */
export async function updateServerResponses<Data>(
    queryClient: QueryClient,
    database: Database,
    key: QueryKey,
    update: (data: Data) => Data
): Promise<void> {
    const queryKey = [...SERVER_QUERY_KEY, ...key]
    await queryClient.cancelQueries({ queryKey })
    await updateCachedResponse(database, hashKey(key), update)
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
        const options = { updatedAt: query.state.dataUpdatedAt }
        queryClient.setQueryData<Data>(query.queryKey, (data) => data && update(data), options)
    }
}
