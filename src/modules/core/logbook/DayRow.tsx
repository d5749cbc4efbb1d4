import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { radii } from '@/constants/layout'
import type { DayLog } from '@/domain/records'
import { PhotoImage } from '../components/PhotoImage'
import { Pill } from '../components/Pill'
import { Row } from '../components/Row'
import { Text } from '../components/Text'
import { formatWeekdayDate } from '../formatting/dates'
import { joinDetails } from '../formatting/joinDetails'
import { useDistanceFormat } from '../hooks/useDistanceFormat'
import type { PhotoReference } from '../hooks/usePhotoUri'

type Props = {
    day: Pick<DayLog, 'date' | 'miles' | 'campName' | 'notes' | 'isEstimated'> & { photo?: PhotoReference | null }
    dayNumber: number
    today: string
    onPress: () => void
}

/** The screen width, at 100% text size, below which a thumbnail leaves too little room for the text. */
const MIN_THUMBNAIL_SCREEN_WIDTH = 350

export function DayRow({ day, dayNumber, today, onPress }: Props) {
    const { t } = useTranslation()
    const { formatDistance } = useDistanceFormat()
    const { width, fontScale } = useWindowDimensions()
    const date = formatWeekdayDate(day.date, today)
    const notes = day.notes.replace(/\s+/g, ' ').trim()
    const estimateLabel = day.isEstimated && t('day.estimated')
    const isZero = day.miles === 0 && !day.isEstimated
    const distance = isZero ? t('day.zero') : formatDistance(day.miles)
    const photo = width / fontScale >= MIN_THUMBNAIL_SCREEN_WIDTH ? day.photo : null

    return (
        <Row
            aria-label={[t('day.numbered', { dayNumber }), date, distance, estimateLabel, day.campName, notes]
                .filter(Boolean)
                .join(', ')}
            title={day.campName || date}
            subtitle={joinDetails(day.campName && date, estimateLabel, notes)}
            numberOfLines={1}
            onPress={onPress}
            leading={
                <View style={styles.dayNumber}>
                    <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.dayLabel}>
                        {t('day.label')}
                    </Text>
                    <Text variant="numeral">{dayNumber}</Text>
                </View>
            }
            thumbnail={photo && <PhotoImage photo={photo} style={styles.thumbnail} />}
            value={isZero ? null : distance}
            trailing={isZero && <Pill label={distance} />}
        />
    )
}

const styles = StyleSheet.create({
    dayNumber: { minWidth: 34, alignItems: 'center' },
    dayLabel: { fontSize: 10 },
    thumbnail: { width: 44, height: 44, marginVertical: -2, borderRadius: radii.sm },
})
