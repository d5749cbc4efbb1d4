import { keepPreviousData } from '@tanstack/react-query'
import { Stack } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { listUnsyncedItems } from '@/db/outbox/summary'
import { ActionBar } from '@/modules/core/components/ActionBar'
import { Button } from '@/modules/core/components/Button'
import { GroupItem } from '@/modules/core/components/GroupItem'
import { GroupFooter, GroupTitle } from '@/modules/core/components/GroupLabels'
import { QueryState } from '@/modules/core/components/QueryState'
import { Screen } from '@/modules/core/components/Screen'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useSyncRefreshControl } from '@/modules/core/hooks/useSyncRefreshControl'
import { useAccount } from '@/modules/core/session/useAccount'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { useLocalQuery } from '@/modules/core/session/useLocalQuery'
import { useSyncStatus } from '@/modules/core/session/useSyncStatus'
import { useToday } from '@/modules/core/session/useToday'
import { SyncMenu } from '../components/SyncMenu'
import { SyncStatusCard } from '../components/SyncStatusCard'
import { UnsyncedItemRow } from '../components/UnsyncedItemRow'

const MAX_LISTED_ITEMS = 100

export function SyncScreen() {
    const { t } = useTranslation('sync')
    const { sync } = useAccount()
    const isOnline = useIsOnline()
    const today = useToday()
    const isSyncing = useSyncStatus((status) => status.isSyncing)
    const pendingCount = useSyncStatus((status) => status.pendingCount)
    const failedCount = useSyncStatus((status) => status.failedCount)
    const contentStyle = useContentStyle({ hasBottomBar: true })
    const refreshControl = useSyncRefreshControl()

    // A push changes the outbox without invalidating local queries, so the status is part of the key.
    const query = useLocalQuery(
        ['unsyncedItems', pendingCount, failedCount, isSyncing],
        (database) => listUnsyncedItems(database, MAX_LISTED_ITEMS),
        { placeholderData: keepPreviousData, staleTime: 0, gcTime: 0 }
    )
    const items = query.data ?? []
    const sections = [
        { key: 'failed', title: t('failedTitle'), data: items.filter((item) => item.isFailed) },
        { key: 'pending', title: t('pendingTitle'), data: items.filter((item) => !item.isFailed) },
    ].filter((section) => section.data.length > 0)
    const unlistedCount = items.length === MAX_LISTED_ITEMS ? pendingCount - items.length : 0

    return (
        <Screen>
            <Stack.Screen options={{ title: t('title'), headerRight: () => <SyncMenu /> }} />
            <QueryState query={query}>
                {() => (
                    <SectionList
                        sections={sections}
                        stickySectionHeadersEnabled={false}
                        contentContainerStyle={contentStyle}
                        refreshControl={refreshControl}
                        ListHeaderComponent={SyncStatusCard}
                        ListFooterComponent={
                            unlistedCount > 0 ? (
                                <GroupFooter>{t('moreItems', { count: unlistedCount })}</GroupFooter>
                            ) : null
                        }
                        renderSectionHeader={({ section }) => (
                            <View style={styles.sectionHeader}>
                                <GroupTitle>{section.title}</GroupTitle>
                            </View>
                        )}
                        renderItem={({ item, index, section }) => (
                            <GroupItem index={index} count={section.data.length}>
                                <UnsyncedItemRow item={item} today={today} />
                            </GroupItem>
                        )}
                    />
                )}
            </QueryState>
            <ActionBar>
                <Button
                    icon="sync"
                    label={t('syncNow')}
                    isLoading={isSyncing}
                    disabled={!isOnline}
                    onPress={sync.syncNow}
                />
            </ActionBar>
        </Screen>
    )
}

const styles = StyleSheet.create({
    sectionHeader: { paddingTop: spacing.xl },
})
