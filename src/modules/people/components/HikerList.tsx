import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { GroupItem } from '@/modules/core/components/GroupItem'
import { GroupFooter } from '@/modules/core/components/GroupLabels'
import { Notice } from '@/modules/core/components/Notice'
import { QueryState } from '@/modules/core/components/QueryState'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useRefreshControl } from '@/modules/core/hooks/useRefreshControl'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { type HikerListQuery, useConnections, useHikerSearch } from '../hooks/useHikerLists'
import { HikerRow } from './HikerRow'

type Props = { query: HikerListQuery; emptyState: ReactElement; offlineMessage: string; footer?: string }

function HikerList({ query, emptyState, offlineMessage, footer }: Props) {
    const { t } = useTranslation('people')
    const isOnline = useIsOnline()
    const contentStyle = useContentStyle()
    const refreshControl = useRefreshControl(query.refetch)

    const offlineNotice = (
        <View style={styles.notice}>
            <Notice icon="cloud-off-outline" message={t('needsConnection')} />
        </View>
    )

    return (
        <QueryState query={query} offlineMessage={offlineMessage}>
            {({ hikers }) => (
                <FlatList
                    data={hikers}
                    keyExtractor={(hiker) => hiker.userId}
                    contentContainerStyle={contentStyle}
                    refreshControl={refreshControl}
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode="on-drag"
                    renderItem={({ item, index }) => (
                        <GroupItem index={index} count={hikers.length}>
                            <HikerRow hiker={item} />
                        </GroupItem>
                    )}
                    ListHeaderComponent={isOnline ? null : offlineNotice}
                    ListEmptyComponent={emptyState}
                    ListFooterComponent={footer && hikers.length > 0 ? <GroupFooter>{footer}</GroupFooter> : null}
                />
            )}
        </QueryState>
    )
}

export function ConnectionList({ kind }: { kind: 'follows' | 'followers' }) {
    const { t } = useTranslation('people')
    return (
        <HikerList
            query={useConnections(`/${kind}`)}
            offlineMessage={t('listOffline')}
            footer={t(`${kind}.footer`)}
            emptyState={
                <EmptyState
                    icon="account-multiple-outline"
                    title={t(`${kind}.emptyTitle`)}
                    message={t(`${kind}.emptyMessage`)}
                />
            }
        />
    )
}

export function HikerSearchResults({ text }: { text: string }) {
    const { t } = useTranslation('people')
    return (
        <HikerList
            query={useHikerSearch(text)}
            offlineMessage={t('search.offline')}
            emptyState={
                <EmptyState
                    icon="account-search-outline"
                    title={t('search.emptyTitle', { text })}
                    message={t('search.emptyMessage')}
                    action={{
                        label: t('ghosts.add'),
                        variant: 'secondary',
                        onPress: () => router.navigate('/ghost-editor'),
                    }}
                />
            }
        />
    )
}

const styles = StyleSheet.create({
    notice: { paddingBottom: spacing.md },
})
