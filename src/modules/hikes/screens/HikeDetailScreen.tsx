import { useLocalSearchParams } from 'expo-router'
import { findHikeDetail } from '@/db/queries/hikes'
import { QueryState } from '@/modules/core/components/QueryState'
import { Screen } from '@/modules/core/components/Screen'
import { HeroSkeleton } from '@/modules/core/components/Skeleton'
import { useLocalQuery } from '@/modules/core/session/useLocalQuery'
import { useToday } from '@/modules/core/session/useToday'
import { HikeDetailContent } from '../components/HikeDetailContent'
import { MissingHike } from '../components/MissingHike'

export function HikeDetailScreen() {
    const { hikeId } = useLocalSearchParams<{ hikeId: string }>()
    const today = useToday()
    const query = useLocalQuery(['hikeDetail', hikeId, today], (database) => findHikeDetail(database, hikeId, today))

    return (
        <Screen>
            <QueryState query={query} skeleton={<HeroSkeleton />}>
                {(detail) => (detail ? <HikeDetailContent detail={detail} today={today} /> : <MissingHike />)}
            </QueryState>
        </Screen>
    )
}
