import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/constants/layout'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { GroupItem } from '@/modules/core/components/GroupItem'
import { GroupFooter } from '@/modules/core/components/GroupLabels'
import { QueryState } from '@/modules/core/components/QueryState'
import { TabScreen } from '@/modules/core/components/TabScreen'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useRefreshControl } from '@/modules/core/hooks/useRefreshControl'
import type { TracksQuery } from '../hooks/useTracks'
import { PinCard } from './PinCard'
import { StaleDataPill } from './StaleDataPill'

type Props = { query: TracksQuery; filterBar: ReactNode }

/** Replaces the map in a build without a Google Maps key. */
export function TrackList({ query, filterBar }: Props) {
    const { t } = useTranslation('map')
    const router = useRouter()
    const contentStyle = useContentStyle({ hasBottomBar: true })
    const refreshControl = useRefreshControl(query.refetch)

    return (
        <TabScreen title={t('title')}>
            <View style={styles.filters}>
                {filterBar}
                <StaleDataPill query={query} />
            </View>
            <QueryState query={query} offlineMessage={t('offline')}>
                {(tracks) => (
                    <FlatList
                        data={tracks}
                        keyExtractor={(track) => track.hiker.userId}
                        contentContainerStyle={contentStyle}
                        refreshControl={refreshControl}
                        renderItem={({ item, index }) => (
                            <GroupItem index={index} count={tracks.length}>
                                <PinCard track={item} ping={item.latestPing} />
                            </GroupItem>
                        )}
                        ListFooterComponent={tracks.length > 0 ? <GroupFooter>{t('noMapView')}</GroupFooter> : null}
                        ListEmptyComponent={
                            <EmptyState
                                icon="map-marker-outline"
                                title={t('empty.title')}
                                action={{ label: t('findHikers'), onPress: () => router.navigate('/people') }}
                            />
                        }
                    />
                )}
            </QueryState>
        </TabScreen>
    )
}

const styles = StyleSheet.create({
    filters: {
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        alignSelf: 'center',
        gap: spacing.xs,
        paddingHorizontal: sizes.gutter,
        paddingBottom: spacing.sm,
    },
})
