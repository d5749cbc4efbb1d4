import { useInfiniteQuery } from '@tanstack/react-query'
import { Stack, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '@/constants/layout'
import { listHikePhotos } from '@/db/queries/history'
import { QueryState } from '@/modules/core/components/QueryState'
import { Screen } from '@/modules/core/components/Screen'
import { SkeletonBlock } from '@/modules/core/components/Skeleton'
import { LOCAL_QUERY_KEY } from '@/modules/core/session/queryClient'
import { useAccount } from '@/modules/core/session/useAccount'
import { PhotoGrid } from '../components/PhotoGrid'

const PAGE_SIZE = 60
const SKELETON_TILES = [...Array(9).keys()]

export function PhotoGridScreen() {
    const { t } = useTranslation('history')
    const { hikeId } = useLocalSearchParams<{ hikeId: string }>()
    const { database } = useAccount()
    const query = useInfiniteQuery({
        queryKey: [...LOCAL_QUERY_KEY, 'hikePhotos', hikeId],
        queryFn: ({ pageParam }) => listHikePhotos(database, hikeId, { limit: PAGE_SIZE, offset: pageParam }),
        initialPageParam: 0,
        getNextPageParam: (lastPage, pages) => (lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null),
        select: ({ pages }) => pages.flat(),
    })
    const skeleton = (
        <View style={styles.skeleton}>
            {SKELETON_TILES.map((index) => (
                <SkeletonBlock key={index} width="32%" height={112} radius={radii.sm} />
            ))}
        </View>
    )

    return (
        <Screen>
            <Stack.Screen options={{ title: t('photos.title') }} />
            <QueryState query={query} skeleton={skeleton}>
                {(photos) => (
                    <PhotoGrid
                        hikeId={hikeId}
                        photos={photos}
                        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
                    />
                )}
            </QueryState>
        </Screen>
    )
}

const styles = StyleSheet.create({
    skeleton: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
})
