import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { BarChart } from 'react-native-gifted-charts'
import { spacing } from '@/constants/layout'
import type { CalendarDate } from '@/domain/calendarDate'
import type { DailyMiles } from '@/domain/statistics'
import { Text } from '@/modules/core/components/Text'
import { formatDate } from '@/modules/core/formatting/dates'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'
import { useTheme } from '@/modules/core/theme/ThemeProvider'
import { CHART_DAY_COUNT, type ChartDay, listChartDays } from '../chartDays'

const CHART_HEIGHT = 64
const BAR_GAP = 5
/** A zero or a date without a log keeps a stub of this fraction of the chart's height. */
const MIN_BAR_FRACTION = 0.06

export function DailyChart({ dailyMiles, today }: { dailyMiles: readonly DailyMiles[]; today: CalendarDate }) {
    const { t } = useTranslation('hikes')
    const { colors } = useTheme()
    const { formatDistance } = useDistanceFormat()
    const [width, setWidth] = useState(0)
    const days = listChartDays(dailyMiles)
    const maxMiles = Math.max(1, ...days.map(({ miles }) => miles ?? 0))
    const description = days
        .flatMap(({ date, miles }) => (miles === null ? [] : `${formatDate(date, today)}: ${formatDistance(miles)}`))
        .join(', ')

    function getBarColor({ date, miles }: ChartDay) {
        if (miles === null) return colors.separator
        if (miles === 0) return colors.outline
        return date === dailyMiles.at(-1)?.date ? colors.accent : colors.accentMuted
    }

    return (
        <View
            accessible
            role="img"
            aria-label={t('chart.label', { days: description })}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
            <View style={styles.plot}>
                {width > 0 && (
                    <BarChart
                        data={days.map((day) => ({
                            value: Math.max(day.miles ?? 0, maxMiles * MIN_BAR_FRACTION),
                            frontColor: getBarColor(day),
                        }))}
                        maxValue={maxMiles}
                        width={width}
                        height={CHART_HEIGHT}
                        barWidth={(width + BAR_GAP) / CHART_DAY_COUNT - BAR_GAP}
                        barBorderRadius={4}
                        spacing={BAR_GAP}
                        initialSpacing={0}
                        endSpacing={0}
                        yAxisLabelWidth={0}
                        yAxisThickness={0}
                        yAxisExtraHeight={0}
                        xAxisThickness={0}
                        xAxisLabelsHeight={0}
                        hideYAxisText
                        hideRules
                        disableScroll
                        disablePress
                    />
                )}
            </View>
            <View style={styles.axis}>
                {[days[0], days.at(-1)].map(
                    (day) =>
                        day && (
                            <Text key={day.date} variant="caption" color="textSecondary" style={styles.axisLabel}>
                                {formatDate(day.date, today)}
                            </Text>
                        )
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    plot: { height: CHART_HEIGHT + spacing.xs, overflow: 'hidden', pointerEvents: 'none' },
    axis: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -spacing.xs },
    axisLabel: { fontSize: 11 },
})
