import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { assignColumn, type ColumnMapping } from '@/domain/csv/columns'
import type { CsvTable } from '@/domain/csv/readTable'
import { Group } from '@/modules/core/components/Group'
import { Row } from '@/modules/core/components/Row'
import { SelectSheet } from '@/modules/core/components/SelectSheet'
import { joinDetails } from '@/modules/core/formatting/joinDetails'
import { truncateCell } from '../truncateCell'

const EDITABLE_FIELDS = ['date', 'distance', 'startMarker', 'endMarker', 'campName', 'notes'] as const
const NO_COLUMN = 'none'
const EXAMPLE_ROW_COUNT = 3

type Props = { table: CsvTable; mapping: ColumnMapping; onChange: (mapping: ColumnMapping) => void }

export function ColumnMappingGroup({ table, mapping, onChange }: Props) {
    const { t } = useTranslation('transfer')
    const [openField, setOpenField] = useState<(typeof EDITABLE_FIELDS)[number] | null>(null)
    const columnOptions = table.headers.map((header, index) => ({
        value: String(index),
        label: truncateCell(header) || t('columns.numbered', { number: index + 1 }),
        description: joinDetails(
            ...table.rows.slice(0, EXAMPLE_ROW_COUNT).map(({ cells }) => truncateCell(cells[index] ?? ''))
        ),
    }))

    return (
        <>
            <Group title={t('columns.title')} footer={t('columns.footer')}>
                {EDITABLE_FIELDS.map((field) => (
                    <Row
                        key={field}
                        title={t(`columns.${field}`)}
                        value={columnOptions[mapping[field] ?? -1]?.label ?? t('columns.none')}
                        hasChevron
                        onPress={() => setOpenField(field)}
                    />
                ))}
            </Group>
            {openField && (
                <SelectSheet
                    isOpen
                    title={t(`columns.${openField}`)}
                    searchLabel={t('columns.search')}
                    options={[...columnOptions, { value: NO_COLUMN, label: t('columns.none') }]}
                    value={String(mapping[openField] ?? NO_COLUMN)}
                    onSelect={(value) =>
                        onChange(assignColumn(mapping, openField, value === NO_COLUMN ? undefined : Number(value)))
                    }
                    onClose={() => setOpenField(null)}
                />
            )}
        </>
    )
}
