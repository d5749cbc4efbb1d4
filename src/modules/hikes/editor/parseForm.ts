import { z } from 'zod'
import type { EditableHike } from '@/db/queries/hikes'
import type { SaveHikeInput } from '@/db/repositories/hikes'
import type { CalendarDate } from '@/domain/calendarDate'
import { formatDailyLimit } from '@/domain/distance'
import { findEstimateError, spreadEstimatedDays } from '@/domain/estimatedDays'
import { hikeSchema, sectionSchema } from '@/domain/schemas'
import { i18n } from '@/locales/i18n'
import { canEnterTotal, type HikeFormValues, toMiles } from './formValues'

export type ParsedHikeForm = Pick<
    SaveHikeInput,
    'values' | 'sections' | 'removedSectionIds' | 'dayLogs' | 'removedDayLogIds'
>

type AddIssue = (path: (string | number)[], message: string) => void

const t = i18n.getFixedT(null, 'hikes')
const sectionFieldsSchema = sectionSchema.pick({ name: true, miles: true })

function parseHike(form: HikeFormValues, today: CalendarDate, addIssue: AddIssue): ParsedHikeForm['values'] {
    const { name, trailName, direction, status, startDate, endDate } = form
    const plannedMiles = toMiles(form.plannedDistance, form.unit)
    const values = { name, trailName, direction, status, startDate, endDate, plannedMiles }
    for (const { path, message } of hikeSchema.safeParse(values).error?.issues ?? []) {
        const field = String(path[0])
        const isNameMissing = field === 'name' && message === 'required'
        addIssue(
            field === 'plannedMiles' ? ['plannedDistance', 'text'] : [field],
            isNameMissing ? t('editor.errors.nameRequired') : message
        )
    }
    if (status === 'completed' && endDate !== null && endDate > today) {
        addIssue(['endDate'], t('editor.errors.endInFuture'))
    }
    return values
}

function parseSections(
    form: HikeFormValues,
    addIssue: AddIssue
): Pick<ParsedHikeForm, 'sections' | 'removedSectionIds'> {
    const sections = form.sections.flatMap(({ sectionId, name, distance }, index) => {
        const miles = toMiles(distance, form.unit)
        if (name.trim() === '' && miles === null) return []
        const result = sectionFieldsSchema.safeParse({ name, miles })
        for (const { path, message } of result.error?.issues ?? []) {
            addIssue(
                ['sections', index, ...(path[0] === 'miles' ? ['distance', 'text'] : ['name'])],
                message === 'required' ? t('editor.errors.sectionNameRequired') : message
            )
        }
        return result.success ? { id: sectionId, ...result.data } : []
    })
    const removedSectionIds = form.initialSectionIds.filter((id) => !sections.some((section) => section.id === id))
    return { sections, removedSectionIds }
}

function parseTotal(
    form: HikeFormValues,
    stored: EditableHike | null,
    addIssue: AddIssue
): Pick<ParsedHikeForm, 'dayLogs' | 'removedDayLogIds'> {
    if (!canEnterTotal(form.status, stored)) return {}
    const { startDate, endDate, unit } = form
    const totalMiles = toMiles(form.hikedDistance, unit)
    const removedDayLogIds = stored?.replaceableDayLogIds ?? []
    if (totalMiles === null || totalMiles === 0) return { removedDayLogIds }

    const hike = stored?.hike
    if (hike?.totalMiles === totalMiles && hike.startDate === startDate && hike.endDate === endDate) return {}

    if (Number.isNaN(totalMiles)) addIssue(['hikedDistance', 'text'], 'numberInvalid')
    if (startDate === null) addIssue(['startDate'], t('editor.errors.dateRequired'))
    if (endDate === null) addIssue(['endDate'], t('editor.errors.dateRequired'))
    if (Number.isNaN(totalMiles) || startDate === null || endDate === null) return {}

    const pastHike = { startDate, endDate, totalMiles }
    const error = findEstimateError(pastHike)
    if (error === null) return { removedDayLogIds, dayLogs: spreadEstimatedDays(pastHike) }
    if (error === 'endBeforeStart') addIssue(['endDate'], 'endDateBeforeStartDate')
    else addIssue(['hikedDistance', 'text'], t(`editor.errors.${error}`, { distance: formatDailyLimit(unit) }))
    return {}
}

/** Converts the form's text to the input of `saveHike`, and reports each invalid field at its path in the form. */
export function createHikeFormSchema(
    stored: EditableHike | null,
    today: CalendarDate
): z.ZodType<ParsedHikeForm, HikeFormValues> {
    return z.custom<HikeFormValues>().transform((form, context) => {
        const addIssue: AddIssue = (path, message) => context.addIssue({ code: 'custom', path, message })
        return {
            values: parseHike(form, today, addIssue),
            ...parseSections(form, addIssue),
            ...parseTotal(form, stored, addIssue),
        }
    })
}
