import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { classifyDay, formatDistance, formatDistanceInput } from '@/domain/distance'
import { Button } from '@/modules/core/components/Button'
import { Card } from '@/modules/core/components/Card'
import { Input } from '@/modules/core/components/Input'
import { Text } from '@/modules/core/components/Text'
import { useTheme } from '@/modules/core/theme/ThemeProvider'
import type { DayLogForm } from '../hooks/useDayLogForm'

type Props = { form: DayLogForm; autoFocus: boolean }

/** The day's distance as an editable hero number. It follows the markers until the hiker types one. */
export function DistanceCard({ form, autoFocus }: Props) {
    const { t } = useTranslation('dayLogs')
    const { colors } = useTheme()
    const { unit, distance } = form.values
    const { miles, markerMiles } = form.distances
    const markerText = formatDistanceInput(markerMiles, unit)
    const text = distance ?? markerText
    const placeholder = markerText || '0.0'
    const error = form.getError('distance')

    function getHint(): string {
        if (miles === null) return t('distance.empty')
        return distance ? t(`distance.${classifyDay(miles)}`) : t(`distance.fromMarkers.${unit}`)
    }

    return (
        <Card style={styles.card}>
            <Pressable accessible={false} tabIndex={-1} onPress={() => form.focusInput('distance')} style={styles.line}>
                <View style={styles.field}>
                    {/* A TextInput does not size itself to its text, so an invisible copy sets the width. */}
                    <Text variant="display" aria-hidden numberOfLines={1} style={[styles.number, styles.sizer]}>
                        {text || placeholder}
                    </Text>
                    <Input
                        ref={form.registerInput('distance')}
                        variant="display"
                        aria-label={t(`distance.label.${unit}`)}
                        value={text}
                        placeholder={placeholder}
                        placeholderTextColor={colors.outline}
                        onChangeText={(typedText) => form.updateValues({ distance: typedText })}
                        onBlur={() => distance === '' && form.updateValues({ distance: null })}
                        inputMode="decimal"
                        maxLength={6}
                        selectTextOnFocus
                        autoFocus={autoFocus}
                        style={[styles.number, styles.input, error ? { color: colors.danger } : null]}
                    />
                </View>
                <Text color="textSecondary" aria-hidden style={styles.unit}>
                    {unit}
                </Text>
            </Pressable>
            <Text
                variant="caption"
                color={error ? 'danger' : 'textSecondary'}
                role={error ? 'alert' : undefined}
                aria-live={error ? 'polite' : 'off'}
                align="center"
            >
                {error ?? getHint()}
            </Text>
            {markerMiles !== null && miles !== markerMiles && text !== markerText && (
                <Button
                    variant="plain"
                    isCompact
                    label={t('distance.useMarkers', { distance: formatDistance(markerMiles, unit) })}
                    onPress={() => form.updateValues({ distance: null })}
                    style={styles.reset}
                />
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingTop: spacing.md },
    line: { flexDirection: 'row', justifyContent: 'center', alignItems: 'flex-end' },
    field: { flexShrink: 1 },
    number: { fontSize: 56, textAlign: 'center' },
    sizer: { opacity: 0, lineHeight: 72, letterSpacing: 0, paddingHorizontal: spacing.sm },
    input: { position: 'absolute', width: '100%', height: '100%', padding: 0 },
    unit: { paddingBottom: spacing.md },
    reset: { marginBottom: -spacing.md },
})
