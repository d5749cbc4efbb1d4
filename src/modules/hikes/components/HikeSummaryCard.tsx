import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { HikeProgress } from '@/db/queries/hikes'
import type { CalendarDate } from '@/domain/calendarDate'
import { Card } from '@/modules/core/components/Card'
import { type Figure, FigureRow } from '@/modules/core/components/Figures'
import { formatDate } from '@/modules/core/formatting/dates'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'
import { DailyChart } from './DailyChart'
import { HikeOverline } from './HikeOverline'
import { ProgressSummary } from './ProgressSummary'

export function HikeSummaryCard({ progress, today }: { progress: HikeProgress; today: CalendarDate }) {
    const { t } = useTranslation('hikes')
    const { unit, formatDistanceValue } = useDistanceFormat()
    const { averageMiles, bestDay, zeroCount, projectedFinishDate, dayNumber, dailyMiles } = progress.statistics

    const figures: Figure[] = []
    if (averageMiles !== null) {
        figures.push({ value: formatDistanceValue(averageMiles), label: t('figures.average', { unit }) })
    }
    if (bestDay) figures.push({ value: formatDistanceValue(bestDay.miles), label: t('figures.bestDay') })
    if (dailyMiles.length > 0)
        figures.push({ value: String(zeroCount), label: t('figures.zeros', { count: zeroCount }) })
    if (projectedFinishDate) {
        figures.push({ value: formatDate(projectedFinishDate, today), label: t('figures.projectedFinish') })
    } else if (dayNumber !== null && figures.length > 0) {
        figures.push({ value: String(dayNumber), label: t('figures.days', { count: dayNumber }) })
    }

    return (
        <Card>
            <View>
                <HikeOverline progress={progress} color="textSecondary" />
                <ProgressSummary progress={progress} />
            </View>
            {figures.length > 0 && <FigureRow figures={figures} />}
            {dailyMiles.length > 1 && <DailyChart dailyMiles={dailyMiles} today={today} />}
        </Card>
    )
}
