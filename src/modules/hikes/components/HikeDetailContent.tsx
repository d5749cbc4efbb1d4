import { Stack } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import type { HikeDetail } from '@/db/queries/hikes'
import type { CalendarDate } from '@/domain/calendarDate'
import { getDayNumber } from '@/domain/statistics'
import { ActionBar } from '@/modules/core/components/ActionBar'
import { GroupItem } from '@/modules/core/components/GroupItem'
import { Notice } from '@/modules/core/components/Notice'
import { QueryState } from '@/modules/core/components/QueryState'
import { SegmentedControl } from '@/modules/core/components/SegmentedControl'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useSyncRefreshControl } from '@/modules/core/hooks/useSyncRefreshControl'
import { DayRow } from '@/modules/core/logbook/DayRow'
import { useDayPreviews } from '../hooks/useDayPreviews'
import { useHikeActions } from '../hooks/useHikeActions'
import { openDayEditor } from '../routes'
import { HikeMenu } from './HikeMenu'
import { HikeSummaryCard } from './HikeSummaryCard'
import { HistoryLinks } from './HistoryLinks'
import { LogButtons } from './LogButtons'
import { NoDays } from './NoDays'
import { PaceFigures } from './PaceFigures'
import { SectionChecklist } from './SectionChecklist'

const TABS = ['days', 'sections', 'pace'] as const

export function HikeDetailContent({ detail, today }: { detail: HikeDetail; today: CalendarDate }) {
    const { t } = useTranslation('hikes')
    const { hike, statistics, firstDate } = detail
    const [tab, setTab] = useState<(typeof TABS)[number]>('days')
    const actions = useHikeActions(hike)
    const dayQuery = useDayPreviews(hike.id)
    const canLog = hike.status !== 'completed'
    const contentStyle = useContentStyle({ hasBottomBar: canLog })
    const refreshControl = useSyncRefreshControl()
    const days = (tab === 'days' && dayQuery.data) || []

    const header = (
        <View style={styles.header}>
            <HikeSummaryCard progress={detail} today={today} />
            {hike.status === 'active' && statistics.remainingMiles === 0 && (
                <Notice
                    tone="accent"
                    icon="flag-checkered"
                    message={t('detail.finishedMessage')}
                    action={{ label: t('menu.complete'), onPress: actions.completeHike }}
                />
            )}
            {statistics.loggedDayCount > 0 && <HistoryLinks hikeId={hike.id} />}
            <SegmentedControl
                label={t('detail.view')}
                options={TABS.map((value) => ({ value, label: t(`detail.tabs.${value}`) }))}
                value={tab}
                onChange={setTab}
            />
        </View>
    )

    const contentWithoutDays = {
        days: (
            <QueryState query={dayQuery} isInline>
                {() => <NoDays hike={hike} />}
            </QueryState>
        ),
        sections: <SectionChecklist hikeId={hike.id} sections={detail.sections} today={today} />,
        pace: <PaceFigures progress={detail} today={today} />,
    }

    return (
        <>
            <Stack.Screen
                options={{ title: hike.name, headerRight: () => <HikeMenu hike={hike} actions={actions} /> }}
            />
            <FlatList
                data={days}
                contentContainerStyle={contentStyle}
                refreshControl={refreshControl}
                windowSize={9}
                onEndReached={() => tab === 'days' && dayQuery.fetchNextPage({ cancelRefetch: false })}
                ListHeaderComponent={header}
                ListEmptyComponent={contentWithoutDays[tab]}
                renderItem={({ item, index }) => (
                    <GroupItem index={index} count={days.length}>
                        <DayRow
                            day={item}
                            dayNumber={getDayNumber(firstDate ?? item.date, item.date)}
                            today={today}
                            onPress={() => openDayEditor({ dayLogId: item.id })}
                        />
                    </GroupItem>
                )}
            />
            {canLog && (
                <ActionBar>
                    <LogButtons progress={detail} today={today} />
                </ActionBar>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    header: { gap: spacing.md, paddingBottom: spacing.md },
})
