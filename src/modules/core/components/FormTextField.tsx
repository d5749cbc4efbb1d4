import type { FieldValues } from 'react-hook-form'
import { type FieldBinding, useFieldProps } from '../hooks/useFieldProps'
import { TextField, type TextFieldProps } from './TextField'

export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: TextFieldProps & FieldBinding<Values, Output>) {
    return <TextField {...useFieldProps({ control, name })} {...props} />
}
