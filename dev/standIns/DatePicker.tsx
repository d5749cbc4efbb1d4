import { useState } from 'react'
import type { DatePickerProps } from '@/adapters/datePicker'

/** A date input. It reports a date once the input holds a complete one within the range. */
export function DatePicker(props: DatePickerProps) {
    const [text, setText] = useState(props.value)
    return (
        <input
            type="date"
            aria-label={props.accessibilityLabel}
            data-testid="date-picker"
            value={text}
            min={props.minimumDate ?? '1900-01-01'}
            max={props.maximumDate ?? '2200-12-31'}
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
