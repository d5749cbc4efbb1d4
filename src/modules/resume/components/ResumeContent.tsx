import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import type { Resume } from '@/db/queries/resume'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { Group } from '@/modules/core/components/Group'
import { GroupItem } from '@/modules/core/components/GroupItem'
import { GroupTitle } from '@/modules/core/components/GroupLabels'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useSyncRefreshControl } from '@/modules/core/hooks/useSyncRefreshControl'
import { HikeRow } from '@/modules/core/logbook/HikeRow'
import { MileageMedals } from '@/modules/core/resume/MileageMedals'
import { ResumeHero } from '@/modules/core/resume/ResumeHero'
import { TimelineRow } from '@/modules/core/resume/TimelineRow'
import { useProfile } from '@/modules/core/session/useProfile'
import { useToday } from '@/modules/core/session/useToday'

export function ResumeContent({ resume }: { resume: Resume }) {
    const { t } = useTranslation(['resume', 'common'])
    const { trailName, bio, avatarPhotoId } = useProfile()
    const today = useToday()
    const contentStyle = useContentStyle({ hasBottomBar: true })
    const refreshControl = useSyncRefreshControl()
    const { lifetimeMiles, hikes, timeline } = resume
    const hikeIdsInTimeline = new Set(timeline.map(({ hike }) => hike?.id))
    const upcomingHikes = hikes.filter(({ id, status }) => status === 'planned' || !hikeIdsInTimeline.has(id))

    const header = (
        <View style={styles.header}>
            <ResumeHero trailName={trailName} bio={bio} avatarPhotoId={avatarPhotoId} totals={resume} />
            <MileageMedals lifetimeMiles={lifetimeMiles} timeline={timeline} />
            {timeline.length > 0 && <GroupTitle>{t('common:resume.timeline')}</GroupTitle>}
        </View>
    )

    const footer = (
        <View style={styles.footer}>
            {upcomingHikes.length > 0 && (
                <Group title={t('upcoming')}>
                    {upcomingHikes.map((hike) => (
                        <HikeRow
                            key={hike.id}
                            hike={hike}
                            today={today}
                            onPress={() => router.navigate(`/hikes/${hike.id}`)}
                        />
                    ))}
                </Group>
            )}
            {hikes.length === 0 && (
                <EmptyState
                    icon="medal-outline"
                    title={t('emptyTitle')}
                    message={t('emptyMessage')}
                    action={{ label: t('addHike'), onPress: () => router.navigate('/hike-editor') }}
                />
            )}
        </View>
    )

    return (
        <FlatList
            data={timeline}
            contentContainerStyle={contentStyle}
            refreshControl={refreshControl}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            renderItem={({ item, index }) => {
                const hikeId = item.hike?.id
                return (
                    <GroupItem index={index} count={timeline.length}>
                        <TimelineRow
                            event={item}
                            today={today}
                            onPress={hikeId ? () => router.navigate(`/hikes/${hikeId}`) : undefined}
                        />
                    </GroupItem>
                )
            }}
        />
    )
}

const styles = StyleSheet.create({
    header: { gap: spacing.xl },
    footer: { paddingTop: spacing.xl },
})
