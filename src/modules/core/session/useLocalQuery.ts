import { type QueryKey, type UseQueryOptions, type UseQueryResult, useQuery } from '@tanstack/react-query'
import type { Database } from '@/db/database'
import { LOCAL_QUERY_KEY } from './queryClient'
import { useAccount } from './useAccount'

/** Reads the account's database. `key` must contain every variable that `read` uses. */
export function useLocalQuery<Data, Selected = Data>(
    key: QueryKey,
    read: (database: Database) => Promise<Data>,
    options?: Omit<UseQueryOptions<Data, Error, Selected>, 'queryKey' | 'queryFn'>
): UseQueryResult<Selected> {
    const { database } = useAccount()
    return useQuery({ ...options, queryKey: [...LOCAL_QUERY_KEY, ...key], queryFn: () => read(database) })
}
