import { type UseMutationOptions, type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query'
import type { Database } from '@/db/database'
import { LOCAL_QUERY_KEY } from './queryClient'
import { useAccount } from './useAccount'

/** Writes to the account's database, schedules a sync, and resolves once the mounted local queries show the write. */
export function useLocalMutation<Result, Variables = void>(
    write: (database: Database, variables: Variables) => Promise<Result>,
    options?: Omit<UseMutationOptions<Result, Error, Variables>, 'mutationFn'>
): UseMutationResult<Result, Error, Variables> {
    const { database, sync } = useAccount()
    const queryClient = useQueryClient()
    return useMutation({
        ...options,
        async mutationFn(variables) {
            const result = await write(database, variables)
            sync.notifyWrite()
            await queryClient.invalidateQueries({ queryKey: LOCAL_QUERY_KEY })
            return result
        },
    })
}
