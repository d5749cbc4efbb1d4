import { Stack, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { type ApiClient, unwrapResponse } from '@/data/api/client'
import { hasErrorCode } from '@/data/api/errors'
import type { HikerProfile } from '@/data/api/socialTypes'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { QueryState } from '@/modules/core/components/QueryState'
import { Screen } from '@/modules/core/components/Screen'
import { SkeletonBlock, SkeletonRows } from '@/modules/core/components/Skeleton'
import { useServerQuery } from '@/modules/core/session/useServerQuery'
import { HikerProfileContent } from '../components/HikerProfileContent'

/** Resolves to null for a hiker who left or blocked the user, which replaces a cached profile as an error would not. */
async function fetchHikerProfile(api: ApiClient, userId: string, signal: AbortSignal): Promise<HikerProfile | null> {
    try {
        return await unwrapResponse(api.GET('/hikers/{userId}', { params: { path: { userId } }, signal }))
    } catch (error) {
        if (hasErrorCode(error, 'not_found')) return null
        throw error
    }
}

export function HikerProfileScreen() {
    const { t } = useTranslation('people')
    const { userId } = useLocalSearchParams<{ userId: string }>()
    const query = useServerQuery(['hiker', userId], (api, signal) => fetchHikerProfile(api, userId, signal))

    const skeleton = (
        <>
            <SkeletonBlock height={200} />
            <SkeletonRows count={3} />
        </>
    )

    return (
        <Screen>
            <Stack.Screen options={{ title: t('profile.title'), ...(!query.data && { headerRight: undefined }) }} />
            <QueryState query={query} skeleton={skeleton} offlineMessage={t('profile.offline')}>
                {(hiker) =>
                    hiker ? (
                        <HikerProfileContent hiker={hiker} onRefresh={query.refetch} />
                    ) : (
                        <EmptyState tone="neutral" icon="account-off-outline" title={t('profile.unavailable')} />
                    )
                }
            </QueryState>
        </Screen>
    )
}
