import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { subtractMiles } from '@/domain/distance'
import { MILEAGE_THRESHOLDS } from '@/domain/milestones'
import type { TimelineEvent } from '@/domain/timeline'
import { Card } from '../components/Card'
import { GroupTitle } from '../components/GroupLabels'
import { Text } from '../components/Text'
import { formatMonth } from '../formatting/dates'
import { useDistanceFormat } from '../hooks/useDistanceFormat'
import { Medal } from './Medal'

type Props = { lifetimeMiles: number; timeline: readonly TimelineEvent[] }

export function MileageMedals({ lifetimeMiles, timeline }: Props) {
    const { t } = useTranslation()
    const { unit, formatDistanceValue, formatWholeValue } = useDistanceFormat()
    const medalSize = useWindowDimensions().width < 360 ? 56 : 64
    const medals = MILEAGE_THRESHOLDS.map(({ kind, miles }) => ({
        miles,
        date: timeline.find((event) => event.kind === kind)?.date,
    }))
    const nextMedal = medals.find(({ date, miles }) => !date && miles > lifetimeMiles)

    function getCaption(medal: (typeof medals)[number]) {
        if (medal.date) return formatMonth(medal.date)
        if (medal !== nextMedal) return ''
        return t('distanceToGo', { distance: formatDistanceValue(subtractMiles(medal.miles, lifetimeMiles)) })
    }

    return (
        <View>
            <GroupTitle>{t('resume.milestones')}</GroupTitle>
            <Card style={styles.card}>
                {medals.map((medal) => {
                    const value = formatWholeValue(medal.miles)
                    const caption = getCaption(medal)
                    const labelKey = medal.date ? 'resume.medalReached' : 'resume.medalUnreached'
                    return (
                        <View
                            key={medal.miles}
                            accessible
                            role="img"
                            aria-label={t(labelKey, { distance: `${value} ${unit}`, caption }).trim()}
                            style={styles.medal}
                        >
                            <Medal variant={medal.date ? 'reached' : 'unreached'} size={medalSize} label={value} />
                            <Text variant="caption" color="textSecondary" align="center" style={styles.caption}>
                                {caption}
                            </Text>
                        </View>
                    )
                })}
            </Card>
        </View>
    )
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.xs },
    medal: { flex: 1, alignItems: 'center', gap: 6 },
    caption: { fontSize: 12 },
})
