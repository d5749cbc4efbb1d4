import { createContext, use } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { DateData } from 'react-native-calendars'
import { radii, sizes, spacing } from '@/constants/layout'
import type { CalendarDate } from '@/domain/calendarDate'
import { Icon } from '@/modules/core/components/Icon'
import { Text } from '@/modules/core/components/Text'
import { Touchable } from '@/modules/core/components/Touchable'
import { formatWeekdayDate } from '@/modules/core/formatting/dates'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'
import { useTheme } from '@/modules/core/theme/ThemeProvider'
import type { HikeCalendar } from '../calendarDays'
import { DAY_COLORS, getDayFrameStyle } from '../dayStyles'

type CellContext = { calendar: HikeCalendar; today: CalendarDate; onOpenDate: (date: CalendarDate) => void }

/** The calendar library memoizes its cells and passes them no custom props, so they read a context. */
export const CalendarCellContext = createContext<CellContext | null>(null)

/** Seven cells share the screen's width, which limits how far their text can scale. */
const MAX_FONT_SCALE = 1.15

export function CalendarDayCell({ date }: { date?: DateData }) {
    const { t } = useTranslation('history')
    const { colors } = useTheme()
    const { formatDistance, formatDistanceValue } = useDistanceFormat()
    const context = use(CalendarCellContext)
    if (!date || !context) return null

    const day = context.calendar.getDay(date.dateString)
    const miles = 'miles' in day ? day.miles : null
    const { foreground } = DAY_COLORS[day.kind]
    const label = t(`calendar.dayLabel.${day.kind}`, {
        date: formatWeekdayDate(day.date, context.today),
        distance: formatDistance(miles ?? 0),
    })

    return (
        <Touchable
            aria-label={label}
            disabled={day.kind === 'future'}
            onPress={() => context.onOpenDate(day.date)}
            style={styles.target}
        >
            <View
                style={[
                    styles.cell,
                    getDayFrameStyle(day.kind, colors),
                    day.date === context.today && [styles.today, { borderColor: colors.text }],
                ]}
            >
                <Text variant="caption" color={foreground} isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {date.day}
                </Text>
                {miles !== null && (
                    <Text
                        variant="captionStrong"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        style={styles.distance}
                        color={foreground}
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                    >
                        {formatDistanceValue(miles)}
                    </Text>
                )}
                {day.kind === 'missed' && <Icon name="plus" size={16} color={foreground} />}
            </View>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    target: { alignSelf: 'stretch', padding: spacing.xxs },
    cell: { minHeight: sizes.touchTarget, alignItems: 'center', paddingTop: spacing.xs, borderRadius: radii.sm },
    distance: { fontSize: 12 },
    today: { borderWidth: 1.5 },
})
