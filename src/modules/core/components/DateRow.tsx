import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { formatRelativeDate } from '../formatting/dates'
import { useAdapters } from '../session/useAdapters'
import { useTheme } from '../theme/ThemeProvider'
import { Button } from './Button'
import { IconButton } from './IconButton'
import { Row } from './Row'

type Props = {
    label: string
    value: string | null
    today: string
    onChange: (date: string) => void
    /** Makes the date optional and adds a clear button. */
    onClear?: () => void
    placeholder?: string
    /** The date that the picker opens on while `value` is null; `today` by default. */
    initialDate?: string | null
    minimumDate?: string
    maximumDate?: string
    error?: string
}

// The iOS calendar reports every turn of its month wheel, and no tap on the date that it already shows.
const HAS_DONE_BUTTON = Platform.OS === 'ios'

/** A row of a Group that opens the platform's date picker. All dates are calendar dates (YYYY-MM-DD). */
export function DateRow({ label, value, today, onChange, onClear, placeholder, initialDate, error, ...range }: Props) {
    const { t } = useTranslation()
    const { colors, scheme } = useTheme()
    const { DatePicker } = useAdapters()
    const [isOpen, setIsOpen] = useState(false)
    const isClearable = onClear !== undefined && value !== null
    const defaultDate = range.minimumDate && range.minimumDate > today ? range.minimumDate : today
    const shownDate = value ?? initialDate ?? defaultDate

    function togglePicker() {
        Keyboard.dismiss()
        setIsOpen(!isOpen)
    }

    function selectDate(date: string) {
        setIsOpen(false)
        onChange(date)
    }

    return (
        <View>
            <Row
                title={label}
                value={value ? formatRelativeDate(value, today) : (placeholder ?? t('dateRow.notSet'))}
                valueColor={value ? 'text' : 'textSecondary'}
                error={error}
                hasChevron={!isClearable}
                onPress={togglePicker}
                action={
                    isClearable && (
                        <View style={styles.clearButton}>
                            <IconButton
                                icon="close"
                                color="textSecondary"
                                label={t('dateRow.clear', { label })}
                                onPress={onClear}
                            />
                        </View>
                    )
                }
            />
            {isOpen && (
                <DatePicker
                    {...range}
                    value={shownDate}
                    accessibilityLabel={label}
                    accentColor={colors.accent}
                    colorScheme={scheme}
                    onSelect={HAS_DONE_BUTTON ? onChange : selectDate}
                    onDismiss={() => setIsOpen(false)}
                />
            )}
            {isOpen && HAS_DONE_BUTTON && (
                <Button variant="plain" label={t('actions.done')} onPress={() => selectDate(shownDate)} />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    clearButton: { marginLeft: -spacing.lg, marginRight: -spacing.xs },
})
