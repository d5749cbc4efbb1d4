import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import type { HikeProgress } from '@/db/queries/hikes'
import type { CalendarDate } from '@/domain/calendarDate'
import { MAX_NERO_MILES } from '@/domain/distance'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { Group } from '@/modules/core/components/Group'
import { Row } from '@/modules/core/components/Row'
import { formatDate, formatWeekdayDate } from '@/modules/core/formatting/dates'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'
import { openHikeEditor } from '../routes'

type Props = { progress: HikeProgress; today: CalendarDate }

export function PaceFigures(props: Props) {
    const { t } = useTranslation('hikes')
    const { hike, statistics } = props.progress
    const hasHistory = statistics.loggedDayCount > 0

    if (!hasHistory && statistics.requiredDailyMiles === null) {
        return <EmptyState icon="speedometer-slow" title={t('pace.emptyTitle')} message={t('pace.emptyMessage')} />
    }
    return (
        <View style={styles.groups}>
            {hike.status !== 'completed' && statistics.remainingMiles !== 0 && <PaceOutlook {...props} />}
            {hasHistory && <PaceHistory {...props} />}
        </View>
    )
}

function PaceOutlook({ progress: { hike, statistics }, today }: Props) {
    const { t } = useTranslation('hikes')
    const { formatDistance } = useDistanceFormat()
    const { remainingMiles, projectedFinishDate, requiredDailyMiles } = statistics

    return (
        <Group title={t('pace.outlook')}>
            {remainingMiles === null ? (
                <Row
                    title={t('pace.addPlan')}
                    subtitle={t('pace.addPlanReason')}
                    hasChevron
                    onPress={() => openHikeEditor(hike.id)}
                />
            ) : (
                <Row title={t('pace.remaining')} value={formatDistance(remainingMiles)} />
            )}
            {remainingMiles !== null && hike.status === 'active' && (
                <Row
                    title={t('pace.projectedFinish')}
                    subtitle={t(projectedFinishDate ? 'pace.projectedFinishBasis' : 'pace.projectionPending')}
                    value={projectedFinishDate && formatDate(projectedFinishDate, today)}
                />
            )}
            {requiredDailyMiles !== null && hike.endDate && (
                <Row
                    title={t('pace.required')}
                    subtitle={t('pace.requiredBasis', { date: formatDate(hike.endDate, today) })}
                    value={formatDistance(requiredDailyMiles)}
                />
            )}
        </Group>
    )
}

function PaceHistory({ progress: { hike, statistics }, today }: Props) {
    const { t } = useTranslation('hikes')
    const { formatDistance, formatWholeDistance } = useDistanceFormat()
    const { dayNumber, averageMiles, averageMilesWithoutZeros, bestDay, dailyMiles } = statistics
    const isCompleted = hike.status === 'completed'
    const hasMeasuredDays = dailyMiles.length > 0

    return (
        <Group
            title={t(isCompleted ? 'pace.completedHistory' : 'pace.history')}
            footer={dailyMiles.length < statistics.loggedDayCount ? t('pace.estimatedFootnote') : undefined}
        >
            {dayNumber !== null && (
                <Row title={t(isCompleted ? 'pace.duration' : 'pace.dayNumber')} value={String(dayNumber)} />
            )}
            {averageMiles !== null && <Row title={t('pace.average')} value={formatDistance(averageMiles)} />}
            {hasMeasuredDays && averageMilesWithoutZeros !== null && (
                <Row title={t('pace.averageWithoutZeros')} value={formatDistance(averageMilesWithoutZeros)} />
            )}
            {bestDay && (
                <Row
                    title={t('pace.bestDay')}
                    subtitle={formatWeekdayDate(bestDay.date, today)}
                    value={formatDistance(bestDay.miles)}
                />
            )}
            {hasMeasuredDays && <Row title={t('pace.zeros')} value={String(statistics.zeroCount)} />}
            {hasMeasuredDays && (
                <Row
                    title={t('pace.neros')}
                    subtitle={t('pace.nerosDefinition', { distance: formatWholeDistance(MAX_NERO_MILES) })}
                    value={String(statistics.neroCount)}
                />
            )}
        </Group>
    )
}

const styles = StyleSheet.create({
    groups: { gap: spacing.xl, paddingTop: spacing.xs },
})
