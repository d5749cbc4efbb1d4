import type { ReactNode } from 'react'
import { ErrorState } from './ErrorState'
import { OfflineState } from './OfflineState'
import { ScrollContent } from './ScrollContent'
import { Skeleton, SkeletonRows } from './Skeleton'

type Props<Data> = {
    query: { data: Data | undefined; error: unknown; isPaused?: boolean; refetch: () => unknown }
    /** Placeholder blocks in the shape of the content; rows by default. */
    skeleton?: ReactNode
    offlineMessage?: string
    /** Omits the screen gutter and scrolling around the states, inside a container that has its own. */
    isInline?: boolean
    children: (data: Data) => ReactNode
}

/** Renders a query's data, even when stale; without data, its offline, error or loading state. */
export function QueryState<Data>({ query, skeleton, offlineMessage, isInline, children }: Props<Data>) {
    if (query.data !== undefined) return children(query.data)

    function renderState() {
        if (query.isPaused) return <OfflineState message={offlineMessage} />
        if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />
        return <Skeleton>{skeleton ?? <SkeletonRows />}</Skeleton>
    }

    return isInline ? renderState() : <ScrollContent>{renderState()}</ScrollContent>
}
