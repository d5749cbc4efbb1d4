import { isSameDay } from 'date-fns'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import type { DashboardHiker } from '@/data/api/socialTypes'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { Group } from '@/modules/core/components/Group'
import { GroupItem } from '@/modules/core/components/GroupItem'
import { GroupFooter, GroupTitle } from '@/modules/core/components/GroupLabels'
import { Row } from '@/modules/core/components/Row'
import { formatTimestamp } from '@/modules/core/formatting/dates'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useCurrentTime } from '@/modules/core/hooks/useCurrentTime'
import { useRefreshControl } from '@/modules/core/hooks/useRefreshControl'
import { DashboardRow } from './DashboardRow'

const SECTION_KEYS = ['tramily', 'following', 'markedMe'] as const

function getSectionKey({ isTramily, isFollowing }: DashboardHiker): (typeof SECTION_KEYS)[number] {
    if (isTramily) return 'tramily'
    return isFollowing ? 'following' : 'markedMe'
}

type Props = { hikers: DashboardHiker[]; updatedAt: number; onRefresh: () => Promise<unknown> }

export function DashboardList({ hikers, updatedAt, onRefresh }: Props) {
    const { t } = useTranslation('map')
    const router = useRouter()
    const now = useCurrentTime()
    const contentStyle = useContentStyle({ hasBottomBar: true })
    const refreshControl = useRefreshControl(onRefresh)
    const openPeople = () => router.navigate('/people')
    const sections = SECTION_KEYS.map((key) => ({
        key,
        data: hikers.filter((hiker) => getSectionKey(hiker) === key),
    })).filter(({ data }) => data.length > 0)

    const footerKey = isSameDay(updatedAt, now) ? 'dashboard.footer' : 'dashboard.outdatedFooter'
    const footer = (
        <View style={styles.footer}>
            <GroupFooter>{t(footerKey, { time: formatTimestamp(updatedAt, now) })}</GroupFooter>
            <Group>
                <Row
                    icon="account-multiple-outline"
                    title={t('dashboard.people')}
                    subtitle={t('dashboard.peopleHint')}
                    hasChevron
                    onPress={openPeople}
                />
            </Group>
        </View>
    )

    return (
        <SectionList
            sections={sections}
            extraData={now}
            keyExtractor={(hiker) => hiker.userId}
            contentContainerStyle={contentStyle}
            refreshControl={refreshControl}
            stickySectionHeadersEnabled={false}
            renderSectionHeader={({ section }) => (
                <View style={section.key !== sections[0]?.key && styles.laterSection}>
                    <GroupTitle>{t(`dashboard.sections.${section.key}`)}</GroupTitle>
                </View>
            )}
            renderItem={({ item, index, section }) => (
                <GroupItem index={index} count={section.data.length}>
                    <DashboardRow hiker={item} now={now} />
                </GroupItem>
            )}
            ListFooterComponent={hikers.length > 0 ? footer : null}
            ListEmptyComponent={
                <EmptyState
                    icon="campfire"
                    title={t('dashboard.emptyTitle')}
                    message={t('dashboard.emptyMessage')}
                    action={{ label: t('findHikers'), icon: 'account-search-outline', onPress: openPeople }}
                />
            }
        />
    )
}

const styles = StyleSheet.create({
    laterSection: { paddingTop: spacing.xl },
    footer: { gap: spacing.lg },
})
