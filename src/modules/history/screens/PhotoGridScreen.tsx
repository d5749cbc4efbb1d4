import { Stack, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '@/constants/layout'
import { listHikePhotos } from '@/db/queries/history'
import { QueryState } from '@/modules/core/components/QueryState'
import { Screen } from '@/modules/core/components/Screen'
import { SkeletonBlock } from '@/modules/core/components/Skeleton'
import { PhotoGrid } from '../components/PhotoGrid'
import { usePagedList } from '../hooks/usePagedList'

const SKELETON_TILES = [...Array(9).keys()]

export function PhotoGridScreen() {
    const { t } = useTranslation('history')
    const { hikeId } = useLocalSearchParams<{ hikeId: string }>()
    const { query, loadNextPage } = usePagedList(['hikePhotos', hikeId], (database, page) =>
        listHikePhotos(database, hikeId, page)
    )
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
                {(photos) => <PhotoGrid hikeId={hikeId} photos={photos} onEndReached={loadNextPage} />}
            </QueryState>
        </Screen>
    )
}

const styles = StyleSheet.create({
    skeleton: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
})
