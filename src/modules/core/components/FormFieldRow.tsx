import type { FieldValues } from 'react-hook-form'
import { type FieldBinding, useFieldProps } from '../hooks/useFieldProps'
import { FieldRow, type FieldRowProps } from './FieldRow'

export function FormFieldRow<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FieldRowProps & FieldBinding<Values, Output>) {
    return <FieldRow {...useFieldProps({ control, name })} {...props} />
}
