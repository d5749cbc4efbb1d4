import { type UseQueryResult, useQuery } from '@tanstack/react-query'
import type { Database } from '@/db/database'
import { useAccount } from '../session/useAccount'

/** Reads what an editor opens on, once per mount: a later write or pull must not reset the form. */
export function useEditorSource<Source>(
    key: readonly unknown[],
    read: (database: Database) => Promise<Source>
): UseQueryResult<Source> {
    const { database } = useAccount()
    return useQuery({
        queryKey: ['editorSource', ...key],
        queryFn: () => read(database),
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
    })
}
