import { useTranslation } from 'react-i18next'
import type { HikeStatus } from '@/domain/records'
import { countHikeDays, type ResumeHike } from '@/domain/timeline'
import type { IconName } from '../components/Icon'
import { Row } from '../components/Row'
import { formatMonth, formatShortDate } from '../formatting/dates'
import { joinDetails } from '../formatting/joinDetails'
import { useDistanceFormat } from '../hooks/useDistanceFormat'

type Props = { hike: ResumeHike; today: string; onPress?: () => void }

const STATUS_ICONS: Record<HikeStatus, IconName> = {
    planned: 'map-marker-path',
    active: 'hiking',
    completed: 'flag-checkered',
}

export function HikeRow({ hike, today, onPress }: Props) {
    const { t } = useTranslation()
    const { formatDistance, formatWholeDistance } = useDistanceFormat()

    function describeCompletedHike() {
        const lastDate = hike.endDate ?? hike.lastLogDate
        const dayCount = countHikeDays(hike)
        return joinDetails(lastDate && formatMonth(lastDate), dayCount !== null && t('dayCount', { count: dayCount }))
    }

    function describeOpenHike() {
        const { startDate, plannedMiles, status } = hike
        const plannedDistance = plannedMiles ? formatWholeDistance(plannedMiles) : null
        return joinDetails(
            status === 'active' && t('hike.onTrail'),
            status === 'planned' && startDate && formatShortDate(startDate, today),
            plannedDistance && t('hike.planned', { distance: plannedDistance })
        )
    }

    const details = hike.status === 'completed' ? describeCompletedHike() : describeOpenHike()
    return (
        <Row
            icon={STATUS_ICONS[hike.status]}
            title={hike.name}
            subtitle={details || (hike.trailName === hike.name ? null : hike.trailName)}
            numberOfLines={2}
            value={formatDistance(hike.totalMiles)}
            hasChevron={onPress !== undefined}
            onPress={onPress}
        />
    )
}
