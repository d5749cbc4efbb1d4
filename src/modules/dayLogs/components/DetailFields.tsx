import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { sumOtherMilesOnDate } from '@/db/repositories/dayLogs'
import { MIN_CALENDAR_DATE } from '@/domain/calendarDate'
import { formatDistance } from '@/domain/distance'
import { Button } from '@/modules/core/components/Button'
import { DateRow } from '@/modules/core/components/DateRow'
import { FieldRow } from '@/modules/core/components/FieldRow'
import { Group } from '@/modules/core/components/Group'
import { useLocalQuery } from '@/modules/core/session/useLocalQuery'
import { useToday } from '@/modules/core/session/useToday'
import type { DayLogForm } from '../hooks/useDayLogForm'
import type { EditorSource } from '../loadEditorSource'

type Props = { form: DayLogForm; source: EditorSource; autoFocusEndMarker: boolean }

export function DetailFields({ form, source, autoFocusEndMarker }: Props) {
    const { t } = useTranslation('dayLogs')
    const today = useToday()
    const { date, unit, isDescending } = form.values
    const log = { id: source.dayLogId, hikeId: source.original.hikeId, date }
    const otherMiles = useLocalQuery(['otherMilesOnDate', log], (database) => sumOtherMilesOnDate(database, log)).data
    const footer = [
        otherMiles && t('distance.sameDate', { distance: formatDistance(otherMiles, unit) }),
        isDescending && t('fields.countingDown'),
    ]

    function getMarkerProps(field: 'startMarker' | 'endMarker') {
        return {
            label: t(`fields.${field}.${unit}`),
            ref: form.registerInput(field),
            value: form.values[field],
            onChangeText: (text: string) => form.updateValues({ [field]: text }),
            onBlur: () => form.trigger(field),
            error: form.getError(field),
            placeholder: t('fields.optional'),
            inputMode: 'decimal',
            maxLength: 12,
            selectTextOnFocus: true,
        } as const
    }

    return (
        <Group footer={footer.filter(Boolean).join(' ')}>
            <DateRow
                label={t('fields.date')}
                value={date}
                today={today}
                minimumDate={MIN_CALENDAR_DATE}
                maximumDate={today}
                onChange={(selectedDate) => form.updateValues({ date: selectedDate })}
                error={form.getError('date')}
            />
            <FieldRow
                {...getMarkerProps('startMarker')}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.focusInput('endMarker')}
            />
            <View>
                <FieldRow
                    {...getMarkerProps('endMarker')}
                    variant={form.values.endMarker ? 'bodyStrong' : 'body'}
                    autoFocus={autoFocusEndMarker}
                />
                {form.getError('endMarker') && form.distances.hasReversedMarkers ? (
                    <Button
                        variant="secondary"
                        isCompact
                        icon="swap-vertical"
                        label={t(isDescending ? 'fields.countUp' : 'fields.countDown')}
                        onPress={() => form.updateValues({ isDescending: !isDescending })}
                        style={styles.fix}
                    />
                ) : null}
            </View>
            <FieldRow
                ref={form.registerInput('campName')}
                label={t('fields.camp')}
                wrapsText
                value={form.values.campName}
                onChangeText={(campName) => form.updateValues({ campName })}
                error={form.getError('campName')}
                placeholder={t('fields.optional')}
                autoCapitalize="words"
                returnKeyType="done"
            />
        </Group>
    )
}

const styles = StyleSheet.create({
    fix: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
})
