import { useTranslation } from 'react-i18next'
import { TRAIL_CATALOG } from '@/domain/trailCatalog'
import { SelectSheet } from '@/modules/core/components/SelectSheet'
import type { SelectOption } from '@/modules/core/components/selectOptions'
import { joinDetails } from '@/modules/core/formatting/joinDetails'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'
import { findCatalogTrail } from './catalogSections'

type Props = { isOpen: boolean; trailName: string; onSelect: (trailName: string) => void; onClose: () => void }

export function TrailSheet({ trailName, ...props }: Props) {
    const { t } = useTranslation('hikes')
    const { formatWholeDistance } = useDistanceFormat()
    const description = t('editor.customTrailDescription')

    const options: SelectOption<string>[] = TRAIL_CATALOG.map(({ name, miles, sections }) => ({
        value: name,
        label: name,
        description: joinDetails(
            formatWholeDistance(miles),
            sections.length > 0 && t('editor.sectionCount', { count: sections.length })
        ),
        // Hikers search by initials, such as "PCT".
        keywords: name.replace(/[^A-Z]/g, ''),
    }))
    if (trailName !== '') {
        if (!findCatalogTrail(trailName)) options.unshift({ value: trailName, label: trailName, description })
        options.push({ value: '', label: t('editor.noTrail') })
    }

    return (
        <SelectSheet
            {...props}
            title={t('editor.trailSheetTitle')}
            searchLabel={t('editor.trailSearch')}
            footer={t('editor.catalogFootnote')}
            options={options}
            value={trailName}
            createOption={(name) => ({ value: name, label: t('editor.customTrail', { name }), description })}
        />
    )
}
