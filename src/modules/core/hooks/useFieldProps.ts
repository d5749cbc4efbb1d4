import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form'
import type { InputProps } from '../components/Input'
import { describeValidationMessage } from '../formatting/describeValidationMessage'

export type FieldBinding<Values extends FieldValues, Output> = {
    control: Control<Values, unknown, Output>
    name: FieldPathByValue<Values, string>
}

/** Returns the props that bind a text input to a react-hook-form field, with its translated error. */
export function useFieldProps<Values extends FieldValues, Output>(
    binding: FieldBinding<Values, Output>
): Pick<InputProps, 'ref' | 'value' | 'onChangeText' | 'onBlur'> & { error: string | undefined } {
    const { field, fieldState } = useController(binding)
    const { ref, value, onChange, onBlur } = field
    return { ref, value, onChangeText: onChange, onBlur, error: describeValidationMessage(fieldState.error?.message) }
}
