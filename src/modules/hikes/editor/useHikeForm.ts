import { zodResolver } from '@hookform/resolvers/zod'
import { type UseFormReturn, useForm } from 'react-hook-form'
import type { EditableHike } from '@/db/queries/hikes'
import type { CalendarDate } from '@/domain/calendarDate'
import type { HikeFormValues } from './formValues'
import { createHikeFormSchema, type ParsedHikeForm } from './parseForm'

export type HikeForm = UseFormReturn<HikeFormValues, unknown, ParsedHikeForm>

export function useHikeForm(defaultValues: HikeFormValues, stored: EditableHike | null, today: CalendarDate): HikeForm {
    return useForm({ defaultValues, resolver: zodResolver(createHikeFormSchema(stored, today)) })
}

/** Sets fields that have no text input. After a failed submit it revalidates all, since their rules are related. */
export function updateForm(form: HikeForm, changes: Partial<HikeFormValues>): void {
    for (const name of Object.keys(changes) as (keyof HikeFormValues)[]) {
        const value = changes[name]
        if (value !== undefined) form.setValue(name, value)
    }
    if (form.formState.isSubmitted) void form.trigger()
}
