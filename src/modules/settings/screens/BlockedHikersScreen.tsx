import { Stack } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { spacing } from '@/constants/layout'
import { unwrapResponse } from '@/data/api/client'
import { Avatar } from '@/modules/core/components/Avatar'
import { Button } from '@/modules/core/components/Button'
import { useConfirm } from '@/modules/core/components/ConfirmProvider'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { GroupItem } from '@/modules/core/components/GroupItem'
import { GroupFooter } from '@/modules/core/components/GroupLabels'
import { QueryState } from '@/modules/core/components/QueryState'
import { Row } from '@/modules/core/components/Row'
import { Screen } from '@/modules/core/components/Screen'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useErrorDialog } from '@/modules/core/hooks/useErrorDialog'
import { useRefreshControl } from '@/modules/core/hooks/useRefreshControl'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { useServerMutation } from '@/modules/core/session/useServerMutation'
import { useServerQuery } from '@/modules/core/session/useServerQuery'
import { ConnectionNotice } from '../components/ConnectionNotice'

function BlockedHikerRow({ userId, trailName }: { userId: string; trailName: string }) {
    const { t } = useTranslation('settings')
    const confirm = useConfirm()
    const isOnline = useIsOnline()
    const unblockMutation = useServerMutation(
        (api) => unwrapResponse(api.DELETE('/blocks/{userId}', { params: { path: { userId } } })),
        { onError: useErrorDialog() }
    )

    async function confirmUnblock() {
        const isConfirmed = await confirm({
            title: t('blocked.confirmTitle', { trailName }),
            message: t('blocked.confirmMessage'),
            confirmLabel: t('blocked.unblock'),
        })
        if (isConfirmed) unblockMutation.mutate()
    }

    return (
        <Row
            title={trailName}
            leading={<Avatar name={trailName} />}
            action={
                <Button
                    variant="plain"
                    isCompact
                    label={t('blocked.unblock')}
                    accessibilityLabel={t('blocked.unblockLabel', { trailName })}
                    isLoading={unblockMutation.isPending}
                    disabled={!isOnline}
                    onPress={confirmUnblock}
                />
            }
        />
    )
}

export function BlockedHikersScreen() {
    const { t } = useTranslation('settings')
    const isOnline = useIsOnline()
    const query = useServerQuery(['blocks'], (api, signal) => unwrapResponse(api.GET('/blocks', { signal })))
    const contentStyle = useContentStyle()
    const refreshControl = useRefreshControl(query.refetch)

    return (
        <Screen>
            <Stack.Screen options={{ title: t('blocked.title') }} />
            <QueryState query={query}>
                {({ hikers }) => (
                    <FlatList
                        data={hikers}
                        keyExtractor={(hiker) => hiker.userId}
                        renderItem={({ item, index }) => (
                            <GroupItem index={index} count={hikers.length}>
                                <BlockedHikerRow userId={item.userId} trailName={item.trailName} />
                            </GroupItem>
                        )}
                        contentContainerStyle={contentStyle}
                        refreshControl={refreshControl}
                        ListHeaderComponent={isOnline ? null : <ConnectionNotice />}
                        ListHeaderComponentStyle={{ marginBottom: spacing.lg }}
                        ListFooterComponent={
                            hikers.length > 0 ? <GroupFooter>{t('blocked.footer')}</GroupFooter> : null
                        }
                        ListEmptyComponent={
                            <EmptyState
                                icon="account-cancel-outline"
                                title={t('blocked.emptyTitle')}
                                message={t('blocked.emptyMessage')}
                            />
                        }
                    />
                )}
            </QueryState>
        </Screen>
    )
}
