import type { ComponentType } from 'react'

/** All dates are calendar dates in the form YYYY-MM-DD. */
export interface DatePickerProps {
    value: string
    minimumDate?: string
    maximumDate?: string
    accessibilityLabel: string
    accentColor: string
    colorScheme: 'light' | 'dark'
    onSelect: (date: string) => void
    onDismiss: () => void
}

/**
 * Mount it while the user picks a date, and unmount it on `onSelect` or `onDismiss`.
 * Android opens a dialog; iOS renders a calendar in place.
 */
export type DatePickerAdapter = ComponentType<DatePickerProps>
