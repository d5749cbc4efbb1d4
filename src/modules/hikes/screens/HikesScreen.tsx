import { useTranslation } from 'react-i18next'
import { getHikeList } from '@/db/queries/hikes'
import { IconButton } from '@/modules/core/components/IconButton'
import { QueryState } from '@/modules/core/components/QueryState'
import { HeroSkeleton } from '@/modules/core/components/Skeleton'
import { SyncBadge } from '@/modules/core/components/SyncBadge'
import { TabScreen } from '@/modules/core/components/TabScreen'
import { useLocalQuery } from '@/modules/core/session/useLocalQuery'
import { useToday } from '@/modules/core/session/useToday'
import { HikeGroups } from '../components/HikeGroups'
import { openHikeEditor } from '../routes'

export function HikesScreen() {
    const { t } = useTranslation('hikes')
    const today = useToday()
    const query = useLocalQuery(['hikeList', today], (database) => getHikeList(database, today))

    return (
        <TabScreen
            title={t('list.title')}
            actions={
                <>
                    <SyncBadge />
                    <IconButton isFilled icon="plus" label={t('list.add')} onPress={openHikeEditor} />
                </>
            }
        >
            <QueryState query={query} skeleton={<HeroSkeleton />}>
                {(hikeList) => <HikeGroups {...hikeList} today={today} />}
            </QueryState>
        </TabScreen>
    )
}
