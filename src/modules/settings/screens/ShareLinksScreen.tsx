import { router, Stack } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { spacing } from '@/constants/layout'
import { ActionBar } from '@/modules/core/components/ActionBar'
import { Button } from '@/modules/core/components/Button'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { GroupFooter } from '@/modules/core/components/GroupLabels'
import { QueryState } from '@/modules/core/components/QueryState'
import { Screen } from '@/modules/core/components/Screen'
import { SkeletonBlock } from '@/modules/core/components/Skeleton'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useRefreshControl } from '@/modules/core/hooks/useRefreshControl'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { ConnectionNotice } from '../components/ConnectionNotice'
import { ShareLinkCard } from '../components/ShareLinkCard'
import { useShareLinks } from '../hooks/useShareLinks'

export function ShareLinksScreen() {
    const { t } = useTranslation('settings')
    const isOnline = useIsOnline()
    const query = useShareLinks()
    const contentStyle = useContentStyle({ hasBottomBar: true })
    const refreshControl = useRefreshControl(query.refetch)

    return (
        <Screen>
            <Stack.Screen options={{ title: t('shareLinks.title') }} />
            <QueryState query={query} skeleton={<SkeletonBlock height={200} />}>
                {(links) => (
                    <FlatList
                        data={links}
                        keyExtractor={(link) => link.id}
                        renderItem={({ item }) => <ShareLinkCard link={item} />}
                        contentContainerStyle={[contentStyle, { gap: spacing.md }]}
                        refreshControl={refreshControl}
                        ListHeaderComponent={
                            isOnline ? null : (
                                <ConnectionNotice message={links.length > 0 ? t('shareLinks.offline') : undefined} />
                            )
                        }
                        ListFooterComponent={
                            links.length > 0 ? <GroupFooter>{t('shareLinks.introduction')}</GroupFooter> : null
                        }
                        ListEmptyComponent={
                            <EmptyState
                                icon="link-variant"
                                title={t('shareLinks.emptyTitle')}
                                message={t('shareLinks.emptyMessage')}
                            />
                        }
                    />
                )}
            </QueryState>
            <ActionBar>
                <Button
                    icon="plus"
                    label={t('shareLinks.create')}
                    disabled={!isOnline}
                    onPress={() => router.navigate('/account/share-link-editor')}
                />
            </ActionBar>
        </Screen>
    )
}
