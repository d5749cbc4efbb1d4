import { useRouter } from 'expo-router'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { LoggedDate } from '@/db/queries/history'
import type { CalendarDate } from '@/domain/calendarDate'
import type { Hike } from '@/domain/records'
import { Card } from '@/modules/core/components/Card'
import { FigureRow } from '@/modules/core/components/Figures'
import { Group } from '@/modules/core/components/Group'
import { Notice } from '@/modules/core/components/Notice'
import { Pill } from '@/modules/core/components/Pill'
import { Row } from '@/modules/core/components/Row'
import { formatRelativeDate } from '@/modules/core/formatting/dates'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'
import { useToday } from '@/modules/core/session/useToday'
import { createHikeCalendar, summarizeMonth } from '../calendarDays'
import { CalendarCellContext } from './CalendarDayCell'
import { MonthCalendar } from './MonthCalendar'

type Props = { hike: Hike; loggedDates: readonly LoggedDate[] }

export function HikeCalendarView({ hike, loggedDates }: Props) {
    const { t } = useTranslation('history')
    const router = useRouter()
    const today = useToday()
    const { unit, formatDistanceValue } = useDistanceFormat()
    const calendar = useMemo(() => createHikeCalendar(hike, loggedDates, today), [hike, loggedDates, today])
    const [monthDate, setMonthDate] = useState(calendar.initialDate)
    const { miles, loggedDayCount, zeroCount, missedDates } = summarizeMonth(calendar, monthDate)
    const openDate = (date: CalendarDate) =>
        router.navigate({ pathname: '/day-editor', params: { hikeId: hike.id, date } })

    return (
        <>
            <CalendarCellContext value={{ calendar, today, onOpenDate: openDate }}>
                <MonthCalendar
                    monthDate={monthDate}
                    onMonthChange={setMonthDate}
                    hasEstimatedDays={loggedDates.some((logged) => logged.isEstimated)}
                />
            </CalendarCellContext>
            {loggedDayCount > 0 ? (
                <Card>
                    <FigureRow
                        figures={[
                            { value: formatDistanceValue(miles), label: t('calendar.monthDistance', { unit }) },
                            {
                                value: String(loggedDayCount),
                                label: t('calendar.loggedDays', { count: loggedDayCount }),
                            },
                            { value: String(zeroCount), label: t('calendar.zeros', { count: zeroCount }) },
                        ]}
                    />
                </Card>
            ) : (
                <Notice message={t('calendar.emptyMonth')} />
            )}
            {missedDates.length > 0 && (
                <Group title={t('calendar.missedTitle')}>
                    {missedDates.map((date) => (
                        <Row
                            key={date}
                            title={formatRelativeDate(date, today)}
                            aria-label={t('calendar.logDate', { date: formatRelativeDate(date, today) })}
                            trailing={<Pill tone="accent" icon="pencil-outline" label={t('calendar.logDay')} />}
                            onPress={() => openDate(date)}
                        />
                    ))}
                </Group>
            )}
        </>
    )
}
