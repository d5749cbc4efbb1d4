import { useIsFocused, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { unwrapResponse } from '@/data/api/client'
import { IconButton } from '@/modules/core/components/IconButton'
import { QueryState } from '@/modules/core/components/QueryState'
import { TabScreen } from '@/modules/core/components/TabScreen'
import { useServerQuery } from '@/modules/core/session/useServerQuery'
import { DashboardList } from '../components/DashboardList'
import { DASHBOARD_KEY } from '../serverCache'

export function TramilyScreen() {
    const { t } = useTranslation('map')
    const router = useRouter()
    const query = useServerQuery(DASHBOARD_KEY, (api, signal) => unwrapResponse(api.GET('/dashboard', { signal })), {
        isPersisted: true,
        enabled: useIsFocused(),
    })

    return (
        <TabScreen
            title={t('dashboard.title')}
            actions={
                <IconButton
                    isFilled
                    icon="account-search-outline"
                    label={t('dashboard.people')}
                    onPress={() => router.navigate('/people')}
                />
            }
        >
            <QueryState query={query} offlineMessage={t('dashboard.offline')}>
                {({ hikers }) => (
                    <DashboardList hikers={hikers} updatedAt={query.dataUpdatedAt} onRefresh={query.refetch} />
                )}
            </QueryState>
        </TabScreen>
    )
}
