import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { listLoggedDates } from '@/db/queries/history'
import { findRecord } from '@/db/readRecords'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { QueryState } from '@/modules/core/components/QueryState'
import { ScrollScreen } from '@/modules/core/components/ScrollScreen'
import { SkeletonBlock } from '@/modules/core/components/Skeleton'
import { useLocalQuery } from '@/modules/core/session/useLocalQuery'
import { HikeCalendarView } from '../components/HikeCalendarView'

export function CalendarScreen() {
    const { t } = useTranslation('history')
    const { hikeId } = useLocalSearchParams<{ hikeId: string }>()
    const query = useLocalQuery(['calendar', hikeId], async (database) => ({
        hike: await findRecord(database, 'hike', hikeId),
        loggedDates: await listLoggedDates(database, hikeId),
    }))

    return (
        <ScrollScreen title={t('calendar.title')}>
            <QueryState query={query} skeleton={<SkeletonBlock height={400} />} isInline>
                {({ hike, loggedDates }) =>
                    hike?.deletedAt === null ? (
                        <HikeCalendarView hike={hike} loggedDates={loggedDates} />
                    ) : (
                        <EmptyState icon="calendar-remove-outline" title={t('calendar.hikeMissing')} />
                    )
                }
            </QueryState>
        </ScrollScreen>
    )
}
