import type { UseQueryResult } from '@tanstack/react-query'
import { unwrapResponse } from '@/data/api/client'
import type { components } from '@/data/api/generated/schema'
import { useServerQuery } from '@/modules/core/session/useServerQuery'

export type ShareLink = components['schemas']['ShareLinkBody']

/** Persisted, so that a link can be copied into a satellite message while offline. */
export function useShareLinks(): UseQueryResult<ShareLink[]> {
    return useServerQuery(
        ['shareLinks'],
        async (api, signal) => (await unwrapResponse(api.GET('/share-links', { signal }))).shareLinks,
        { isPersisted: true }
    )
}
