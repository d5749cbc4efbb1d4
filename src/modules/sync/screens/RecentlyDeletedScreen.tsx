import { Stack } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { spacing } from '@/constants/layout'
import { listRecentlyDeleted, RESTORE_PERIOD_DAYS } from '@/db/repositories/deletions'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { GroupItem } from '@/modules/core/components/GroupItem'
import { GroupFooter } from '@/modules/core/components/GroupLabels'
import { Notice } from '@/modules/core/components/Notice'
import { QueryState } from '@/modules/core/components/QueryState'
import { Screen } from '@/modules/core/components/Screen'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useSyncRefreshControl } from '@/modules/core/hooks/useSyncRefreshControl'
import { useLocalQuery } from '@/modules/core/session/useLocalQuery'
import { useToday } from '@/modules/core/session/useToday'
import { DeletedRecordRow } from '../components/DeletedRecordRow'

export function RecentlyDeletedScreen() {
    const { t } = useTranslation('sync')
    const today = useToday()
    const query = useLocalQuery(['recentlyDeleted', today], listRecentlyDeleted)
    const contentStyle = useContentStyle()
    const refreshControl = useSyncRefreshControl()
    const [restoredTitle, setRestoredTitle] = useState<string | null>(null)
    const explanation = t('recentlyDeleted.explanation', { count: RESTORE_PERIOD_DAYS })

    return (
        <Screen>
            <Stack.Screen options={{ title: t('recentlyDeleted.title') }} />
            <QueryState query={query}>
                {(records) => (
                    <FlatList
                        data={records}
                        keyExtractor={(record) => record.id}
                        renderItem={({ item, index }) => (
                            <GroupItem index={index} count={records.length}>
                                <DeletedRecordRow record={item} today={today} onRestored={setRestoredTitle} />
                            </GroupItem>
                        )}
                        contentContainerStyle={contentStyle}
                        refreshControl={refreshControl}
                        ListHeaderComponent={
                            restoredTitle ? (
                                <Notice
                                    tone="accent"
                                    message={t('recentlyDeleted.restored', { title: restoredTitle })}
                                />
                            ) : null
                        }
                        ListHeaderComponentStyle={{ marginBottom: spacing.lg }}
                        ListFooterComponent={records.length > 0 ? <GroupFooter>{explanation}</GroupFooter> : null}
                        ListEmptyComponent={
                            <EmptyState
                                icon="delete-restore"
                                title={t('recentlyDeleted.emptyTitle')}
                                message={explanation}
                            />
                        }
                    />
                )}
            </QueryState>
        </Screen>
    )
}
