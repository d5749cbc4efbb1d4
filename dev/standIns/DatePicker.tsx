import { useState } from 'react'
import type { DatePickerProps } from '@/adapters/datePicker'
import { MAX_CALENDAR_DATE, MIN_CALENDAR_DATE } from '@/domain/calendarDate'

/** A date input. It reports a date once the input holds a complete one within the range. */
export function DatePicker(props: DatePickerProps) {
    const [text, setText] = useState(props.value)
    return (
        <input
            type="date"
            aria-label={props.accessibilityLabel}
            data-testid="date-picker"
            value={text}
            min={props.minimumDate ?? MIN_CALENDAR_DATE}
            max={props.maximumDate ?? MAX_CALENDAR_DATE}
            required
            onChange={({ target }) => {
                setText(target.value)
                if (target.validity.valid) props.onSelect(target.value)
            }}
            style={{
                margin: 12,
                padding: 12,
                border: `1px solid ${props.accentColor}`,
                borderRadius: 10,
                font: '16px sans-serif',
                colorScheme: props.colorScheme,
            }}
        />
    )
}
