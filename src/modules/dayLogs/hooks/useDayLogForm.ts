import { zodResolver } from '@hookform/resolvers/zod'
import { useRef, useState } from 'react'
import { type UseFormReturn, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'
import { formatDailyLimit, formatDistance } from '@/domain/distance'
import type { Payload } from '@/domain/records'
import { describeValidationMessage } from '@/modules/core/formatting/describeValidationMessage'
import { playHaptic } from '@/modules/core/haptics'
import { createDayLogFormSchema, type DayLogFormValues, type FormDistances, readDistances } from '../dayLogForm'
import type { EditorSource } from '../loadEditorSource'

const TEXT_FIELDS = ['distance', 'startMarker', 'endMarker', 'campName', 'notes'] as const

type TextField = (typeof TEXT_FIELDS)[number]
type Field = keyof DayLogFormValues
type Form = UseFormReturn<DayLogFormValues, unknown, Payload<'dayLog'>>

export type DayLogForm = Pick<Form, 'trigger'> & {
    /** Returns the `ref` of the field's input. */
    registerInput: (field: TextField) => (input: TextInput | null) => void
    focusInput: (field: TextField) => void
    /** Calls `onValid` with the record, or focuses the first invalid field, which scrolls it into view. */
    submit: (onValid: (values: Payload<'dayLog'>) => Promise<void>) => void
    values: DayLogFormValues
    distances: FormDistances
    updateValues: (changes: Partial<DayLogFormValues>) => void
    getError: (field: Field) => string | undefined
    /** Shows that the date's other logs, which total `loggedMiles`, leave no room for this distance. */
    setDateLimitError: (loggedMiles: number) => void
}

export function useDayLogForm({ original, saved, draft }: EditorSource): DayLogForm {
    const { t } = useTranslation('dayLogs')
    const [resolver] = useState(() => zodResolver(createDayLogFormSchema(original)))
    const form = useForm({ defaultValues: (draft ?? saved).values, resolver })
    const inputsRef = useRef<Partial<Record<TextField, TextInput | null>>>({})
    const values = useWatch({ control: form.control }) as DayLogFormValues
    const { errors } = form.formState
    const { unit } = values
    const limit = formatDailyLimit(unit)

    function updateValues(changes: Partial<DayLogFormValues>): void {
        for (const [field, value] of Object.entries(changes)) form.setValue(field as Field, value)
        // The markers and the distance depend on each other, so a change can resolve another field's error.
        const invalidFields = Object.keys(errors) as Field[]
        if (invalidFields.length > 0) void form.trigger(invalidFields)
    }

    function registerInput(field: TextField) {
        return (input: TextInput | null) => {
            inputsRef.current[field] = input
        }
    }

    function focusInput(field: TextField): void {
        inputsRef.current[field]?.focus()
    }

    function getError(field: Field): string | undefined {
        const message = errors[field]?.message
        if (message === 'required') return t('errors.distanceRequired')
        if (message === 'dailyMilesTooLarge') return t('errors.overDailyLimit', { limit })
        if (message === 'endMileBeforeStartMile' && values.isDescending) return t('errors.endAfterStart')
        return describeValidationMessage(message)
    }

    function setDateLimitError(loggedMiles: number): void {
        const message = t('errors.overDateLimit', { limit, logged: formatDistance(loggedMiles, unit) })
        form.setError('distance', { message })
        focusInput('distance')
    }

    function submit(onValid: (values: Payload<'dayLog'>) => Promise<void>): void {
        void form.handleSubmit(onValid, (fieldErrors) => {
            playHaptic('error')
            const invalidField = TEXT_FIELDS.find((field) => fieldErrors[field])
            if (invalidField) focusInput(invalidField)
        })()
    }

    const distances = readDistances(values, original)
    return {
        values,
        distances,
        updateValues,
        getError,
        setDateLimitError,
        registerInput,
        focusInput,
        submit,
        trigger: form.trigger,
    }
}
