import { type UseMutationOptions, type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query'
import type { ApiClient } from '@/data/api/client'
import { SERVER_QUERY_KEY } from './queryClient'
import { useAccount } from './useAccount'

/** Calls the API, then refetches the mounted server queries. Offline, it fails instead of waiting. */
export function useServerMutation<Result, Variables = void>(
    request: (api: ApiClient, variables: Variables) => Promise<Result>,
    options?: Omit<UseMutationOptions<Result, Error, Variables>, 'mutationFn'>
): UseMutationResult<Result, Error, Variables> {
    const { api } = useAccount()
    const queryClient = useQueryClient()
    return useMutation({
        ...options,
        async mutationFn(variables) {
            const result = await request(api, variables)
            await queryClient.invalidateQueries({ queryKey: SERVER_QUERY_KEY })
            return result
        },
    })
}
