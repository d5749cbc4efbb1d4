import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { HikeDirection } from '@/domain/records'
import { HIKE_DIRECTIONS } from '@/domain/schemas'
import { useConfirm } from '@/modules/core/components/ConfirmProvider'
import { FormFieldRow } from '@/modules/core/components/FormFieldRow'
import { Group } from '@/modules/core/components/Group'
import { GroupTitle } from '@/modules/core/components/GroupLabels'
import { Row } from '@/modules/core/components/Row'
import { SegmentedControl } from '@/modules/core/components/SegmentedControl'
import { describeValidationMessage } from '@/modules/core/formatting/describeValidationMessage'
import {
    createCatalogSections,
    findCatalogTrail,
    hasOnlyCatalogSections,
    shouldReverseSections,
} from './catalogSections'
import { type HikeFormValues, toDistanceInput, toMiles } from './formValues'
import { TrailSheet } from './TrailSheet'
import { type HikeForm, updateForm } from './useHikeForm'

export function TrailFields({ form, values }: { form: HikeForm; values: HikeFormValues }) {
    const { t } = useTranslation('hikes')
    const confirm = useConfirm()
    const [isSheetOpen, setIsSheetOpen] = useState(false)
    const { control } = form

    function confirmSectionReplacement(trailName: string) {
        return confirm({
            title: t('editor.replaceSections.title'),
            message: t('editor.replaceSections.message', { trailName }),
            confirmLabel: t('editor.replaceSections.confirm'),
            cancelLabel: t('editor.replaceSections.cancel'),
        })
    }

    async function selectTrail(trailName: string) {
        if (trailName === values.trailName) return
        const trail = findCatalogTrail(trailName)
        const sections = trail ? createCatalogSections(trail, values) : []
        const hasDefaultName = values.name.trim() === '' || values.name === values.trailName
        const hasDefaultLength =
            toMiles(values.plannedDistance, values.unit) === findCatalogTrail(values.trailName)?.miles
        const replacesSections =
            hasOnlyCatalogSections(values) || (sections.length > 0 && (await confirmSectionReplacement(trailName)))
        updateForm(form, {
            trailName,
            name: hasDefaultName && trailName !== '' ? trailName : undefined,
            plannedDistance: trail || hasDefaultLength ? toDistanceInput(trail?.miles ?? null, values.unit) : undefined,
            sections: replacesSections ? sections : undefined,
        })
    }

    function selectDirection(direction: HikeDirection) {
        const sections = shouldReverseSections(values, direction) ? [...values.sections].reverse() : undefined
        updateForm(form, { direction, sections })
    }

    return (
        <>
            <Group>
                <Row
                    title={t('editor.trail')}
                    value={values.trailName || t('editor.chooseTrail')}
                    valueColor={values.trailName ? 'text' : 'textSecondary'}
                    error={describeValidationMessage(form.formState.errors.trailName?.message)}
                    hasChevron
                    onPress={() => setIsSheetOpen(true)}
                />
                <FormFieldRow
                    control={control}
                    name="name"
                    wrapsText
                    label={t('editor.name')}
                    placeholder={t('editor.namePlaceholder')}
                    autoCapitalize="words"
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => form.setFocus('plannedDistance.text')}
                />
                <FormFieldRow
                    control={control}
                    name="plannedDistance.text"
                    label={t(`editor.plannedDistance.${values.unit}`)}
                    placeholder={t('editor.optional')}
                    suffix={values.plannedDistance.text && values.unit}
                    inputMode="decimal"
                    returnKeyType="done"
                />
            </Group>
            <View>
                <GroupTitle>{t('editor.direction')}</GroupTitle>
                <SegmentedControl
                    label={t('editor.direction')}
                    options={HIKE_DIRECTIONS.map((value) => ({ value, label: t(`directions.${value}`) }))}
                    value={values.direction}
                    onChange={selectDirection}
                />
                <TrailSheet
                    isOpen={isSheetOpen}
                    trailName={values.trailName}
                    onSelect={selectTrail}
                    onClose={() => setIsSheetOpen(false)}
                />
            </View>
        </>
    )
}
