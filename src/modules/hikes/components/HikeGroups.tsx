import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import type { HikeList } from '@/db/queries/hikes'
import type { CalendarDate } from '@/domain/calendarDate'
import { Group } from '@/modules/core/components/Group'
import { GroupItem } from '@/modules/core/components/GroupItem'
import { GroupFooter, GroupTitle } from '@/modules/core/components/GroupLabels'
import { Row } from '@/modules/core/components/Row'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useSyncRefreshControl } from '@/modules/core/hooks/useSyncRefreshControl'
import { HikeRow } from '@/modules/core/logbook/HikeRow'
import { openHike, openSearch } from '../routes'
import { ActiveHikeHero } from './ActiveHikeHero'
import { FirstHikePrompt } from './FirstHikePrompt'

const GROUP_STATUSES = ['active', 'planned', 'completed'] as const

export function HikeGroups({ summaries, activeHikes, today }: HikeList & { today: CalendarDate }) {
    const { t } = useTranslation('hikes')
    const contentStyle = useContentStyle({ hasBottomBar: true })
    const refreshControl = useSyncRefreshControl()
    const hasDayLogs = summaries.some(({ loggedDayCount }) => loggedDayCount > 0)
    const groups = GROUP_STATUSES.map((status) => ({
        key: status,
        data: summaries.filter((hike) => hike.status === status),
    })).filter(({ data }) => data.length > 0)

    return (
        <SectionList
            sections={groups}
            initialNumToRender={16}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={contentStyle}
            refreshControl={refreshControl}
            renderSectionHeader={({ section }) => <GroupTitle>{t(`statuses.${section.key}`)}</GroupTitle>}
            renderSectionFooter={({ section }) => (
                <View style={styles.groupFooter}>
                    {section.key === 'planned' && activeHikes.length === 0 && (
                        <GroupFooter>{t('list.startHint')}</GroupFooter>
                    )}
                </View>
            )}
            renderItem={({ item, index, section }) => {
                const progress = activeHikes.find(({ hike }) => hike.id === item.id)
                return progress ? (
                    <View style={index > 0 && styles.nextHero}>
                        <ActiveHikeHero progress={progress} today={today} />
                    </View>
                ) : (
                    <GroupItem index={index} count={section.data.length}>
                        <HikeRow hike={item} today={today} onPress={() => openHike(item.id)} />
                    </GroupItem>
                )
            }}
            ListEmptyComponent={<FirstHikePrompt />}
            ListFooterComponent={
                hasDayLogs ? (
                    <Group>
                        <Row icon="magnify" title={t('list.search')} hasChevron onPress={openSearch} />
                    </Group>
                ) : null
            }
        />
    )
}

const styles = StyleSheet.create({
    groupFooter: { paddingBottom: spacing.xl },
    nextHero: { paddingTop: spacing.md },
})
