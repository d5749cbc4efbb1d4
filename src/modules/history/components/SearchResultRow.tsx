import { useRouter } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/constants/layout'
import { fontFamilies } from '@/constants/typography'
import type { JournalEntry } from '@/db/queries/history'
import { Text } from '@/modules/core/components/Text'
import { Touchable } from '@/modules/core/components/Touchable'
import { formatWeekdayDate } from '@/modules/core/formatting/dates'
import { joinDetails } from '@/modules/core/formatting/joinDetails'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'
import { useTheme } from '@/modules/core/theme/ThemeProvider'
import { createExcerpt } from '../journalSearch'

type Props = { entry: JournalEntry; terms: readonly string[]; today: string; showsHikeName: boolean }

export function SearchResultRow({ entry, terms, today, showsHikeName }: Props) {
    const router = useRouter()
    const { formatDistance } = useDistanceFormat()
    return (
        <Touchable
            feedback="highlight"
            onPress={() => router.push({ pathname: '/day-editor', params: { dayLogId: entry.id } })}
            style={styles.row}
        >
            <View style={styles.details}>
                <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.date}>
                    {joinDetails(formatWeekdayDate(entry.date, today), showsHikeName && entry.hikeName)}
                </Text>
                <Text variant="caption" color="textSecondary" isTabular>
                    {formatDistance(entry.miles)}
                </Text>
            </View>
            {entry.campName ? <Excerpt text={entry.campName} terms={terms} variant="bodyMedium" /> : null}
            {entry.notes ? <Excerpt text={entry.notes} terms={terms} variant="callout" /> : null}
        </Touchable>
    )
}

type ExcerptProps = { text: string; terms: readonly string[]; variant: 'bodyMedium' | 'callout' }

function Excerpt({ text, terms, variant }: ExcerptProps) {
    const { colors } = useTheme()
    const matchStyle = { fontFamily: fontFamilies.semiBold, backgroundColor: colors.accentSoft }
    return (
        <Text variant={variant} numberOfLines={2}>
            {createExcerpt(text, terms).map((segment) =>
                segment.isMatch ? (
                    <Text key={segment.offset} variant={variant} color="accent" style={matchStyle}>
                        {segment.text}
                    </Text>
                ) : (
                    segment.text
                )
            )}
        </Text>
    )
}

const styles = StyleSheet.create({
    row: { minHeight: sizes.row, gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    details: { flexDirection: 'row', gap: spacing.md },
    date: { flex: 1 },
})
