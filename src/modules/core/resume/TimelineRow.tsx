import { useTranslation } from 'react-i18next'
import { MILEAGE_THRESHOLDS } from '@/domain/milestones'
import { countHikeDays, type ResumeHike, type TimelineEvent } from '@/domain/timeline'
import type { IconName } from '../components/Icon'
import { Row } from '../components/Row'
import { formatShortDate } from '../formatting/dates'
import { useDistanceFormat } from '../hooks/useDistanceFormat'

type Props = { event: TimelineEvent; today: string; onPress?: () => void }

export function TimelineRow({ event, today, onPress }: Props) {
    const { t } = useTranslation()
    const { unit, formatDistance, formatWholeValue } = useDistanceFormat()
    const { kind, date, hike, sectionName } = event
    const name = hike?.name

    function describeResult(completedHike: ResumeHike) {
        if (completedHike.totalMiles === 0) return null
        const distance = formatDistance(completedHike.totalMiles)
        const count = countHikeDays(completedHike)
        return count === null ? distance : t('resume.distanceInDays', { distance, count })
    }

    function describeEvent(): { icon: IconName; title: string; subtitle?: string | null } {
        const threshold = MILEAGE_THRESHOLDS.find((candidate) => candidate.kind === kind)
        if (threshold) {
            const title = `${formatWholeValue(threshold.miles)} ${t(`resume.lifetime.${unit}`)}`
            return { icon: 'medal-outline', title, subtitle: name }
        }
        if (kind === 'section_completed') {
            return { icon: 'check-circle-outline', title: t('resume.finished', { name: sectionName }), subtitle: name }
        }
        if (kind === 'hike_completed') {
            const subtitle = hike && describeResult(hike)
            return { icon: 'flag-checkered', title: t('resume.completed', { name }), subtitle }
        }
        const subtitle = hike?.trailName === name ? null : hike?.trailName
        return { icon: 'hiking', title: t('resume.started', { name }), subtitle }
    }

    return <Row {...describeEvent()} numberOfLines={2} value={formatShortDate(date, today)} onPress={onPress} />
}
