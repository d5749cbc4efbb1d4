import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/modules/core/components/Button'
import { Row } from '@/modules/core/components/Row'
import { Skeleton, SkeletonRows } from '@/modules/core/components/Skeleton'
import { describeError } from '@/modules/core/formatting/describeError'
import type { TracksQuery } from '../hooks/useTracks'

type Props = { query: TracksQuery; onOpenList: () => void }

/** The content of the map's card while no pin is selected. */
export function MapSummary({ query, onOpenList }: Props) {
    const { t } = useTranslation(['map', 'common'])
    const router = useRouter()
    const tracks = query.data

    if (tracks?.length === 0) {
        return (
            <Row
                icon="account-search-outline"
                title={t('empty.title')}
                subtitle={t('findHikers')}
                hasChevron
                onPress={() => router.navigate('/people')}
            />
        )
    }
    if (tracks) {
        return (
            <Row
                icon="format-list-bulleted"
                title={t('hikersOnMap', { count: tracks.length })}
                subtitle={tracks
                    .map(({ hiker, isMine }) => (isMine ? t('you') : hiker.trailName))
                    .slice(0, 8)
                    .join(', ')}
                numberOfLines={1}
                hasChevron
                onPress={onOpenList}
            />
        )
    }
    if (query.isPaused)
        return <Row icon="cloud-off-outline" title={t('common:offline.title')} subtitle={t('offline')} />
    if (query.error) {
        return (
            <Row
                title={t('common:errors.title')}
                subtitle={describeError(query.error)}
                action={<Button isCompact variant="plain" label={t('common:actions.retry')} onPress={query.refetch} />}
            />
        )
    }
    return (
        <Skeleton>
            <SkeletonRows count={1} />
        </Skeleton>
    )
}
