import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { radii, sizes } from '@/constants/layout'
import { listTrailGhosts, type TrailGhostListItem } from '@/db/queries/trailGhosts'
import { ActionBar } from '@/modules/core/components/ActionBar'
import { Button } from '@/modules/core/components/Button'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { GroupItem } from '@/modules/core/components/GroupItem'
import { GroupFooter } from '@/modules/core/components/GroupLabels'
import { IconTile } from '@/modules/core/components/IconTile'
import { PhotoImage } from '@/modules/core/components/PhotoImage'
import { QueryState } from '@/modules/core/components/QueryState'
import { Row } from '@/modules/core/components/Row'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useSyncRefreshControl } from '@/modules/core/hooks/useSyncRefreshControl'
import { useLocalQuery } from '@/modules/core/session/useLocalQuery'

const THUMBNAIL_SIZE = sizes.touchTarget

function GhostRow({ ghost: { id, name, noteExcerpt, photoId } }: { ghost: TrailGhostListItem }) {
    const { t } = useTranslation('people')
    const router = useRouter()
    const leading = photoId ? (
        <PhotoImage photo={{ id: photoId }} label={t('ghosts.photo', { name })} style={styles.thumbnail} />
    ) : (
        <IconTile name="ghost-outline" size={THUMBNAIL_SIZE} />
    )
    return (
        <Row
            leading={leading}
            title={name}
            subtitle={noteExcerpt}
            numberOfLines={2}
            hasChevron
            onPress={() => router.navigate({ pathname: '/ghost-editor', params: { ghostId: id } })}
        />
    )
}

export function GhostList() {
    const { t } = useTranslation('people')
    const router = useRouter()
    const query = useLocalQuery(['trailGhosts'], listTrailGhosts)
    const contentStyle = useContentStyle({ hasBottomBar: true })
    const refreshControl = useSyncRefreshControl()

    return (
        <>
            <QueryState query={query}>
                {(ghosts) => (
                    <FlatList
                        data={ghosts}
                        contentContainerStyle={contentStyle}
                        refreshControl={refreshControl}
                        renderItem={({ item, index }) => (
                            <GroupItem index={index} count={ghosts.length}>
                                <GhostRow ghost={item} />
                            </GroupItem>
                        )}
                        ListEmptyComponent={
                            <EmptyState
                                icon="ghost-outline"
                                title={t('ghosts.emptyTitle')}
                                message={t('ghosts.emptyMessage')}
                            />
                        }
                        ListFooterComponent={ghosts.length > 0 ? <GroupFooter>{t('ghosts.footer')}</GroupFooter> : null}
                    />
                )}
            </QueryState>
            <ActionBar>
                <Button icon="plus" label={t('ghosts.add')} onPress={() => router.navigate('/ghost-editor')} />
            </ActionBar>
        </>
    )
}

const styles = StyleSheet.create({
    thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.sm },
})
