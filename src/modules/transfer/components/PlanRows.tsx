import { useTranslation } from 'react-i18next'
import type { CsvDayLog, RowProblem, SkippedRow } from '@/domain/csv/types'
import { formatDailyLimit } from '@/domain/distance'
import { toWalkingOrder } from '@/domain/markers'
import { Icon } from '@/modules/core/components/Icon'
import { Row } from '@/modules/core/components/Row'
import { SwitchRow } from '@/modules/core/components/SwitchRow'
import { formatWeekdayDate } from '@/modules/core/formatting/dates'
import { joinDetails } from '@/modules/core/formatting/joinDetails'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'
import { truncateCell } from '../truncateCell'
import { ExpandableGroup } from './ExpandableGroup'

type ProblemProps = { problems: readonly RowProblem[]; isSkipped: boolean; onSkipChange: (isSkipped: boolean) => void }

export function ProblemRows({ problems, isSkipped, onSkipChange }: ProblemProps) {
    const { t } = useTranslation('transfer')
    const { unit, formatDistance } = useDistanceFormat()
    const count = problems.length

    function describeProblem({ code, value }: RowProblem): string {
        if (code !== 'overDailyLimit') return t(`problems.${code}`, { value: truncateCell(value) })
        return t('problems.overDailyLimit', {
            distance: formatDistance(Number(value)),
            limit: formatDailyLimit(unit),
        })
    }

    return (
        <ExpandableGroup
            title={t('problems.title', { count })}
            items={problems}
            renderItem={(problem) => (
                <Row
                    key={problem.rowNumber}
                    leading={<Icon name="alert-outline" color="pending" />}
                    title={t('row', problem)}
                    subtitle={describeProblem(problem)}
                />
            )}
            lastRow={
                <SwitchRow
                    title={t('problems.skip', { count })}
                    subtitle={t('problems.skipHint')}
                    value={isSkipped}
                    onChange={onSkipChange}
                />
            }
        />
    )
}

export function PreviewRows({ dayLogs }: { dayLogs: readonly CsvDayLog[] }) {
    const { t } = useTranslation('transfer')
    const { formatDistance, formatDistanceValue } = useDistanceFormat()

    function describeMarkers(dayLog: CsvDayLog): string | null {
        const { startMarker, endMarker } = toWalkingOrder(dayLog)
        if (startMarker === null || endMarker === null) return null
        return t('preview.markers', { start: formatDistanceValue(startMarker), end: formatDistanceValue(endMarker) })
    }

    return (
        <ExpandableGroup
            title={t('preview.title')}
            items={dayLogs}
            renderItem={(dayLog, index) => (
                <Row
                    key={index}
                    title={formatWeekdayDate(dayLog.date)}
                    subtitle={joinDetails(describeMarkers(dayLog), dayLog.campName, dayLog.notes)}
                    numberOfLines={2}
                    value={formatDistance(dayLog.miles)}
                />
            )}
        />
    )
}

export function SkippedRows({ rows }: { rows: readonly SkippedRow[] }) {
    const { t } = useTranslation('transfer')
    // ImportSummary reports the rows on logged dates as one count.
    const items = rows.flatMap(({ rowNumber, reason }) => (reason === 'alreadyLogged' ? [] : { rowNumber, reason }))
    return (
        <ExpandableGroup
            title={t('skipped.title')}
            items={items}
            renderItem={(row) => <Row key={row.rowNumber} title={t('row', row)} value={t(`skipped.${row.reason}`)} />}
        />
    )
}
