import { skipToken, type UseQueryResult, useQuery } from '@tanstack/react-query'
import type { PhotoSize } from '@/data/photos/photoTransfer'
import { useAccount } from '../session/useAccount'

export type PhotoReference = { id: string; localPath?: string | null }

const RETRY_INTERVAL_MS = 20_000

/** Resolves one of the account's photos to a file URI, downloading it first if this phone lacks it. */
export function usePhotoUri(photo: PhotoReference | null, size: PhotoSize): UseQueryResult<string> {
    const { photos } = useAccount()
    const localPath = photo?.localPath ?? null
    return useQuery({
        // Outside the local key prefix, because a write awaits those queries and must not await a download.
        queryKey: ['photo', photo?.id, localPath, size],
        queryFn: photo ? () => photos.getUri({ id: photo.id, localPath }, size) : skipToken,
        networkMode: 'always',
        staleTime: Infinity,
        refetchOnReconnect: true,
        // The phone that took the photo may not have uploaded it yet.
        refetchInterval: (query) => query.state.status === 'error' && RETRY_INTERVAL_MS,
    })
}
