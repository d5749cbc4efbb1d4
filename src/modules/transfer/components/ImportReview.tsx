import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { detectImportSettings, planImport } from '@/domain/csv/planImport'
import type { ImportSettings } from '@/domain/csv/types'
import { FormScreen } from '@/modules/core/components/FormScreen'
import { describeError } from '@/modules/core/formatting/describeError'
import { useProfile } from '@/modules/core/session/useProfile'
import { useToday } from '@/modules/core/session/useToday'
import type { CsvFile } from '../hooks/useCsvFile'
import { useImportDays } from '../hooks/useImportDays'
import { ColumnMappingGroup } from './ColumnMappingGroup'
import { ImportProgress } from './ImportProgress'
import { ImportQuestions } from './ImportQuestions'
import { ImportSummary } from './ImportSummary'
import { PreviewRows, ProblemRows, SkippedRows } from './PlanRows'

type ImportTarget = { hikeId: string; startDate: string | null; loggedDates: readonly string[] }

type Props = { file: CsvFile; target: ImportTarget; onPickFile: () => void }

export function ImportReview({ file, target, onPickFile }: Props) {
    const { t } = useTranslation('transfer')
    const { distanceUnit } = useProfile()
    const today = useToday()
    const [settings, setSettings] = useState(() =>
        detectImportSettings(file.table, { unit: distanceUnit, startDate: target.startDate, today })
    )
    const [skipsProblems, setSkipsProblems] = useState(false)
    const dayImport = useImportDays(target.hikeId)
    const plan = useMemo(
        () => planImport(file.table, settings, new Set(target.loggedDates)),
        [file.table, settings, target.loggedDates]
    )
    const count = plan.dayLogs.length

    function changeSettings(changes: Partial<ImportSettings>) {
        setSettings({ ...settings, ...changes })
        // Other settings can make other rows fail, which the hiker has not agreed to skip.
        setSkipsProblems(false)
    }

    if (dayImport.status === 'pending' || dayImport.status === 'success') return <ImportProgress {...dayImport} />

    return (
        <FormScreen
            title={t('title')}
            error={dayImport.error && t('failed', { reason: describeError(dayImport.error) })}
            primaryAction={{
                label: count > 0 ? t('import', { count }) : t('importDisabled'),
                disabled: count === 0 || (plan.problems.length > 0 && !skipsProblems),
                onPress: () => dayImport.start(plan.dayLogs),
            }}
        >
            <ImportSummary fileName={file.name} plan={plan} onPickFile={onPickFile} />
            <ImportQuestions plan={plan} settings={settings} onChange={changeSettings} />
            <ProblemRows problems={plan.problems} isSkipped={skipsProblems} onSkipChange={setSkipsProblems} />
            <PreviewRows dayLogs={plan.dayLogs} />
            <SkippedRows rows={plan.skippedRows} />
            <ColumnMappingGroup
                table={file.table}
                mapping={settings.mapping}
                onChange={(mapping) => changeSettings({ mapping })}
            />
        </FormScreen>
    )
}
