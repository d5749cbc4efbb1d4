import { useRouter } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/constants/layout'
import { fontFamilies } from '@/constants/typography'
import type { SearchResult } from '@/db/queries/search'
import { Text } from '@/modules/core/components/Text'
import { Touchable } from '@/modules/core/components/Touchable'
import { formatWeekdayDate } from '@/modules/core/formatting/dates'
import { joinDetails } from '@/modules/core/formatting/joinDetails'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'
import { useTheme } from '@/modules/core/theme/ThemeProvider'
import { createExcerpt } from '../excerpt'

type Props = { result: SearchResult; terms: readonly string[]; today: string; showsHikeName: boolean }

export function SearchResultRow({ result, terms, today, showsHikeName }: Props) {
    const router = useRouter()
    const { formatDistance } = useDistanceFormat()
    return (
        <Touchable
            feedback="highlight"
            onPress={() => router.navigate({ pathname: '/day-editor', params: { dayLogId: result.id } })}
            style={styles.row}
        >
            <View style={styles.details}>
                <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.date}>
                    {joinDetails(formatWeekdayDate(result.date, today), showsHikeName && result.hikeName)}
                </Text>
                <Text variant="caption" color="textSecondary" isTabular>
                    {formatDistance(result.miles)}
                </Text>
            </View>
            {result.campName ? <Excerpt text={result.campName} terms={terms} variant="bodyMedium" /> : null}
            {result.notes ? <Excerpt text={result.notes} terms={terms} variant="callout" /> : null}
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
