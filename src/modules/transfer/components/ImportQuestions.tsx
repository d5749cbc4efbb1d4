import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ImportPlan } from '@/domain/csv/planImport'
import type { ImportSettings } from '@/domain/csv/types'
import { DISTANCE_UNITS } from '@/domain/distance'
import { Group } from '@/modules/core/components/Group'
import { GroupTitle } from '@/modules/core/components/GroupLabels'
import { Icon } from '@/modules/core/components/Icon'
import { IconButton } from '@/modules/core/components/IconButton'
import { Row } from '@/modules/core/components/Row'
import { SegmentedControl } from '@/modules/core/components/SegmentedControl'
import { formatDate } from '@/modules/core/formatting/dates'

const DATE_ORDERS = ['monthFirst', 'dayFirst'] as const

type Props = { plan: ImportPlan; settings: ImportSettings; onChange: (changes: Partial<ImportSettings>) => void }

/** Asks for the settings that the file does not determine: the order of day and month, the year and the unit. */
export function ImportQuestions({ plan, settings, onChange }: Props) {
    const { t } = useTranslation('transfer')
    const { ambiguousDate } = plan
    const { firstYear } = settings
    return (
        <>
            {ambiguousDate && (
                <Group title={t('dateOrder.title', ambiguousDate)} footer={t('dateOrder.footer')}>
                    {DATE_ORDERS.map((dateOrder) => {
                        const isSelected = dateOrder === settings.dateOrder
                        return (
                            <Row
                                key={dateOrder}
                                role="radio"
                                aria-checked={isSelected}
                                title={formatDate(ambiguousDate[dateOrder])}
                                leading={
                                    <Icon
                                        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                                        color={isSelected ? 'accent' : 'outline'}
                                    />
                                }
                                onPress={() => onChange({ dateOrder })}
                            />
                        )
                    })}
                </Group>
            )}
            {plan.isYearMissing && (
                <Group footer={t('year.footer')}>
                    <Row
                        title={t('year.label')}
                        value={String(firstYear)}
                        action={
                            <>
                                <IconButton
                                    icon="minus"
                                    label={t('year.earlier')}
                                    onPress={() => onChange({ firstYear: firstYear - 1 })}
                                />
                                <IconButton
                                    icon="plus"
                                    label={t('year.later')}
                                    onPress={() => onChange({ firstYear: firstYear + 1 })}
                                />
                            </>
                        }
                    />
                </Group>
            )}
            {plan.isUnitMissing && (
                <View>
                    <GroupTitle>{t('unit.title')}</GroupTitle>
                    <SegmentedControl
                        label={t('unit.title')}
                        options={DISTANCE_UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))}
                        value={settings.unit}
                        onChange={(unit) => onChange({ unit })}
                    />
                </View>
            )}
        </>
    )
}
