import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { lightFormat, parseISO } from 'date-fns'
import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'
import type { DatePickerAdapter, DatePickerProps } from '../datePicker'

// parseISO reads a date without a time as local midnight, so a calendar date never passes through UTC.
function toPickerOptions({ value, minimumDate, maximumDate, onSelect, onDismiss }: DatePickerProps) {
    return {
        mode: 'date' as const,
        value: parseISO(value),
        minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
        maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
        onValueChange: (_event: unknown, date: Date) => onSelect(lightFormat(date, 'yyyy-MM-dd')),
        onDismiss,
    }
}

// The declarative Android picker resets the selection whenever a callback prop changes identity.
function AndroidDateDialog(props: DatePickerProps) {
    const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(toPickerOptions(props)))
    useEffect(() => {
        openDialog()
        return () => void DateTimePickerAndroid.dismiss('date')
    }, [])
    return null
}

function IosCalendar(props: DatePickerProps) {
    return (
        <DateTimePicker
            {...toPickerOptions(props)}
            display="inline"
            accentColor={props.accentColor}
            themeVariant={props.colorScheme}
            accessibilityLabel={props.accessibilityLabel}
        />
    )
}

export const DatePicker: DatePickerAdapter = Platform.OS === 'android' ? AndroidDateDialog : IosCalendar
