import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render } from '@testing-library/react-native'
import { Platform } from 'react-native'
import type { DatePickerProps } from '../../datePicker'
import { DatePicker } from '../DatePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const nativePicker = (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker) as jest.Mock

function buildPicker(props: Partial<DatePickerProps> = {}) {
    return (
        <DatePicker
            value="2027-06-15"
            accessibilityLabel="Date"
            accentColor="#256847"
            colorScheme="light"
            onSelect={jest.fn()}
            onDismiss={jest.fn()}
            {...props}
        />
    )
}

it('opens on local midnight of the calendar date', () => {
    render(buildPicker())
    expect(nativePicker.mock.lastCall[0].value).toEqual(new Date(2027, 5, 15))
})

it('reports the local calendar date of a late-evening selection', () => {
    const onSelect = jest.fn()
    render(buildPicker({ onSelect }))
    nativePicker.mock.lastCall[0].onValueChange({}, new Date(2027, 5, 16, 23, 30))
    expect(onSelect).toHaveBeenCalledWith('2027-06-16')
})

it('does not reopen the Android dialog on a re-render', () => {
    render(buildPicker()).rerender(buildPicker())
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0)
})
