import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { unwrapResponse } from '@/data/api/client'
import type { HikerSummary } from '@/data/api/socialTypes'
import { useServerQuery } from '@/modules/core/session/useServerQuery'

const SEARCH_DEBOUNCE_MS = 250

export type HikerListQuery = UseQueryResult<{ hikers: HikerSummary[] }>

export function useConnections(path: '/follows' | '/followers'): HikerListQuery {
    return useServerQuery([path], (api, signal) => unwrapResponse(api.GET(path, { signal })), { isPersisted: true })
}

export function useHikerSearch(text: string): HikerListQuery {
    const [query, setQuery] = useState('')

    useEffect(() => {
        const timer = setTimeout(() => setQuery(text), SEARCH_DEBOUNCE_MS)
        return () => clearTimeout(timer)
    }, [text])

    return useServerQuery(
        ['hikerSearch', query],
        (api, signal) => unwrapResponse(api.GET('/hikers', { params: { query: { query } }, signal })),
        { enabled: query !== '', placeholderData: keepPreviousData }
    )
}
