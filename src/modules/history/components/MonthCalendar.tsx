import { addMonths, format, setDay } from 'date-fns'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Calendar } from 'react-native-calendars'
import { spacing } from '@/constants/layout'
import { type CalendarDate, toCalendarDate, toLocalDate } from '@/domain/calendarDate'
import { Card } from '@/modules/core/components/Card'
import { IconButton } from '@/modules/core/components/IconButton'
import { Text } from '@/modules/core/components/Text'
import { useTheme } from '@/modules/core/theme/ThemeProvider'
import { getDayFrameStyle } from '../dayStyles'
import { CalendarDayCell } from './CalendarDayCell'

const WEEKDAY_NAMES = [0, 1, 2, 3, 4, 5, 6].map((weekday) => format(setDay(0, weekday), 'EEE'))
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 }

type Props = {
    /** Any date in the month to show. */
    monthDate: CalendarDate
    onMonthChange: (monthDate: CalendarDate) => void
    hasEstimatedDays: boolean
}

export function MonthCalendar({ monthDate, onMonthChange, hasEstimatedDays }: Props) {
    const { t } = useTranslation('history')
    const { colors } = useTheme()
    const moveMonth = (monthCount: number) =>
        onMonthChange(toCalendarDate(addMonths(toLocalDate(monthDate), monthCount)))
    const legendKinds = [hasEstimatedDays ? 'estimated' : null, 'hiked', 'zero', 'missed'] as const

    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <Text variant="title" role="heading" aria-live="polite" style={styles.title}>
                    {format(toLocalDate(monthDate), 'MMMM yyyy')}
                </Text>
                <IconButton icon="chevron-left" label={t('calendar.previousMonth')} onPress={() => moveMonth(-1)} />
                <IconButton icon="chevron-right" label={t('calendar.nextMonth')} onPress={() => moveMonth(1)} />
            </View>
            <Calendar
                initialDate={monthDate}
                customHeader={WeekdayHeader}
                dayComponent={CalendarDayCell}
                hideExtraDays
                theme={CALENDAR_THEME}
                style={styles.calendar}
            />
            <View aria-hidden style={styles.legend}>
                {legendKinds
                    .filter((kind) => kind !== null)
                    .map((kind) => (
                        <View key={kind} style={styles.legendItem}>
                            <View style={[styles.swatch, getDayFrameStyle(kind, colors)]} />
                            <Text variant="caption" color="textSecondary">
                                {t(`calendar.legend.${kind}`)}
                            </Text>
                        </View>
                    ))}
            </View>
        </Card>
    )
}

function WeekdayHeader() {
    return (
        <View aria-hidden style={styles.weekdays}>
            {WEEKDAY_NAMES.map((name) => (
                <Text
                    key={name}
                    variant="overline"
                    color="textSecondary"
                    align="center"
                    maxFontSizeMultiplier={1.15}
                    style={styles.weekday}
                >
                    {name}
                </Text>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm, gap: spacing.sm },
    header: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1, fontSize: 20, paddingLeft: spacing.sm },
    calendar: { paddingLeft: 0, paddingRight: 0 },
    weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
    weekday: { flex: 1 },
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: spacing.lg,
        rowGap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingTop: spacing.xs,
    },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    swatch: { width: 12, height: 12, borderRadius: spacing.xs },
})
