import { keepPreviousData, type UseInfiniteQueryResult, useInfiniteQuery } from '@tanstack/react-query'
import type { Database } from '@/db/database'
import { LOCAL_QUERY_KEY } from '@/modules/core/session/queryClient'
import { useAccount } from '@/modules/core/session/useAccount'

const PAGE_SIZE = 30

type ReadPage<Item> = (database: Database, page: { limit: number; offset: number }) => Promise<Item[]>

/** Reads a local list one page at a time. When `key` changes, the previous items stay until the new ones load. */
export function usePagedList<Item>(
    key: readonly unknown[],
    readPage: ReadPage<Item>
): { query: UseInfiniteQueryResult<Item[]>; loadNextPage: () => void } {
    const { database } = useAccount()
    const query = useInfiniteQuery({
        queryKey: [...LOCAL_QUERY_KEY, ...key],
        queryFn: ({ pageParam }) => readPage(database, { limit: PAGE_SIZE, offset: pageParam }),
        initialPageParam: 0,
        getNextPageParam: (lastPage, pages) => (lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null),
        select: ({ pages }) => pages.flat(),
        placeholderData: keepPreviousData,
        gcTime: 0,
    })
    return { query, loadNextPage: () => void query.fetchNextPage({ cancelRefetch: false }) }
}
