import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { EditableHike } from '@/db/queries/hikes'
import type { CalendarDate } from '@/domain/calendarDate'
import { calculateCompletionDate, canChangeStatus } from '@/domain/hikeStatus'
import type { HikeStatus } from '@/domain/records'
import { HIKE_STATUSES } from '@/domain/schemas'
import { DateRow } from '@/modules/core/components/DateRow'
import { FormFieldRow } from '@/modules/core/components/FormFieldRow'
import { Group } from '@/modules/core/components/Group'
import { GroupTitle } from '@/modules/core/components/GroupLabels'
import { SegmentedControl } from '@/modules/core/components/SegmentedControl'
import { describeValidationMessage } from '@/modules/core/formatting/describeValidationMessage'
import { canEnterTotal, type HikeFormValues } from './formValues'
import { type HikeForm, updateForm } from './useHikeForm'

type Props = { form: HikeForm; values: HikeFormValues; stored: EditableHike | null; today: CalendarDate }

export function ScheduleFields({ form, values, stored, today }: Props) {
    const { t } = useTranslation('hikes')
    const statuses = HIKE_STATUSES.filter((status) => !stored || canChangeStatus(stored.hike.status, status))
    const hasTotal = canEnterTotal(values.status, stored)

    // The end date of an open hike is a target; that of a completed hike is its last day.
    function selectStatus(status: HikeStatus) {
        const hike = stored?.hike
        if (!hike?.lastLogDate || hike.status === 'completed') return updateForm(form, { status })
        if (status === 'completed') {
            return updateForm(form, { status, endDate: calculateCompletionDate(values, hike.lastLogDate, today) })
        }
        updateForm(form, { status, endDate: values.status === 'completed' ? hike.endDate : undefined })
    }

    function getFooter() {
        if (hasTotal) return t('editor.hikedDistanceFootnote')
        return values.status !== 'completed' && values.endDate === null ? t('editor.endDateFootnote') : undefined
    }

    return (
        <>
            <View>
                <GroupTitle>{t('editor.status')}</GroupTitle>
                <SegmentedControl
                    label={t('editor.status')}
                    options={statuses.map((value) => ({ value, label: t(`statuses.${value}`) }))}
                    value={values.status}
                    onChange={selectStatus}
                />
            </View>
            <Group footer={getFooter()}>
                {(['startDate', 'endDate'] as const).map((name) => (
                    <DateRow
                        key={name}
                        label={t(`editor.${name}`)}
                        value={values[name]}
                        today={today}
                        initialDate={name === 'endDate' ? values.startDate : values.endDate}
                        error={describeValidationMessage(form.formState.errors[name]?.message)}
                        onChange={(date) => updateForm(form, { [name]: date })}
                        onClear={() => updateForm(form, { [name]: null })}
                    />
                ))}
                {hasTotal && (
                    <FormFieldRow
                        control={form.control}
                        name="hikedDistance.text"
                        label={t('editor.hikedDistance')}
                        placeholder={t('editor.optional')}
                        suffix={values.hikedDistance.text && values.unit}
                        inputMode="decimal"
                        returnKeyType="done"
                    />
                )}
            </Group>
        </>
    )
}
