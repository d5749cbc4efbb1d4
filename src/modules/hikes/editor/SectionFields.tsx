import { useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/constants/layout'
import { type DistanceUnit, formatDistance, sumMiles } from '@/domain/distance'
import { createId } from '@/domain/ids'
import { FieldError } from '@/modules/core/components/FieldError'
import { Group } from '@/modules/core/components/Group'
import { Icon } from '@/modules/core/components/Icon'
import { IconButton } from '@/modules/core/components/IconButton'
import { Input } from '@/modules/core/components/Input'
import { NameInput } from '@/modules/core/components/NameInput'
import { Row } from '@/modules/core/components/Row'
import { Text } from '@/modules/core/components/Text'
import { useFieldProps } from '@/modules/core/hooks/useFieldProps'
import { useIsLargeText } from '@/modules/core/hooks/useIsLargeText'
import { type HikeFormValues, toDistanceInput, toMiles } from './formValues'
import type { HikeForm } from './useHikeForm'

export function SectionFields({ form, values: { sections, unit } }: { form: HikeForm; values: HikeFormValues }) {
    const { t } = useTranslation('hikes')
    const { fields, append, remove } = useFieldArray({ control: form.control, name: 'sections' })
    const totalMiles = sumMiles(sections.map(({ distance }) => toMiles(distance, unit) || 0))
    const footer = t('editor.sectionsTotal', { distance: formatDistance(totalMiles, unit) })

    function addSection() {
        const section = { sectionId: createId(), name: '', distance: toDistanceInput(null, unit) }
        append(section, { focusName: `sections.${fields.length}.name` })
    }

    return (
        <Group title={t('editor.sections')} footer={sections.length > 1 ? footer : undefined}>
            {fields.map((field, index) => (
                <SectionRow key={field.id} form={form} index={index} unit={unit} onRemove={() => remove(index)} />
            ))}
            <Row
                title={t('editor.addSection')}
                titleColor="accent"
                leading={<Icon name="plus" color="accent" />}
                onPress={addSection}
            />
        </Group>
    )
}

type RowProps = { form: HikeForm; index: number; unit: DistanceUnit; onRemove: () => void }

function SectionRow({ form: { control, setFocus }, index, unit, onRemove }: RowProps) {
    const { t } = useTranslation('hikes')
    const isLargeText = useIsLargeText()
    const distancePath = `sections.${index}.distance.text` as const
    const { error: nameError, ...nameProps } = useFieldProps({ control, name: `sections.${index}.name` })
    const { error: distanceError, ...distanceProps } = useFieldProps({ control, name: distancePath })
    const number = index + 1

    return (
        <View>
            <View style={[styles.row, isLargeText && styles.wrappingRow]}>
                <NameInput
                    {...nameProps}
                    aria-label={t('editor.sectionName', { number })}
                    placeholder={t('editor.sectionNamePlaceholder')}
                    autoCapitalize="words"
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => setFocus(distancePath)}
                    style={[styles.input, isLargeText ? styles.fullWidth : styles.flexible]}
                />
                <Input
                    {...distanceProps}
                    aria-label={t('editor.sectionDistance', { number })}
                    placeholder="0"
                    inputMode="decimal"
                    returnKeyType="done"
                    style={[styles.input, styles.distance, isLargeText && styles.flexible]}
                />
                <Text color="textSecondary">{unit}</Text>
                <IconButton
                    icon="minus-circle-outline"
                    color="textSecondary"
                    label={t('editor.removeSection', { number })}
                    onPress={onRemove}
                />
            </View>
            <FieldError message={nameError ?? distanceError} isInRow />
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs, paddingLeft: spacing.lg },
    wrappingRow: { flexWrap: 'wrap' },
    input: { minHeight: sizes.row, paddingHorizontal: 0 },
    flexible: { flex: 1 },
    fullWidth: { width: '100%' },
    distance: { width: 64, textAlign: 'right' },
})
