import { type UseInfiniteQueryResult, useInfiniteQuery } from '@tanstack/react-query'
import { DAY_PAGE_SIZE, type DayCursor, type DayPreview, listDayPreviews } from '@/db/queries/hikeDays'
import { LOCAL_QUERY_KEY } from '@/modules/core/session/queryClient'
import { useAccount } from '@/modules/core/session/useAccount'

export function useDayPreviews(hikeId: string): UseInfiniteQueryResult<DayPreview[]> {
    const { database } = useAccount()
    return useInfiniteQuery({
        queryKey: [...LOCAL_QUERY_KEY, 'dayPreviews', hikeId],
        queryFn: ({ pageParam }) => listDayPreviews(database, hikeId, pageParam),
        initialPageParam: null as DayCursor | null,
        getNextPageParam: (page) => page[DAY_PAGE_SIZE - 1],
        select: ({ pages }) => pages.flat(),
        // A later visit starts at the top, so it must not refetch every page of this one.
        gcTime: 0,
    })
}
