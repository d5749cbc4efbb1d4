import { useTranslation } from 'react-i18next'
import { countHikeDays } from '@/domain/timeline'
import { useDistanceFormat } from '../hooks/useDistanceFormat'
import { Medal } from '../resume/Medal'
import type { Achievement } from './achievement'
import { CelebrationHeading, MEDAL_SIZE } from './CelebrationHeading'

export function HikeCelebration({ hike, threshold }: Extract<Achievement, { type: 'hike' }>) {
    const { t } = useTranslation()
    const { unit, formatDistance, formatWholeValue } = useDistanceFormat()
    const dayCount = countHikeDays(hike)
    const sentences = [
        hike.totalMiles > 0 &&
            dayCount !== null &&
            `${t('resume.distanceInDays', { distance: formatDistance(hike.totalMiles), count: dayCount })}.`,
        threshold && t(`celebration.hike.threshold.${unit}`, { value: formatWholeValue(threshold.miles) }),
        t('celebration.hike.message'),
    ]
    return (
        <CelebrationHeading
            overline={t('celebration.hike.overline')}
            title={hike.name}
            message={sentences.filter(Boolean).join(' ')}
        >
            <Medal variant="hero" size={MEDAL_SIZE} icon="flag-checkered" />
        </CelebrationHeading>
    )
}
