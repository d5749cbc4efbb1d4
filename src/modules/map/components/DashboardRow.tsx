import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import type { DashboardHiker } from '@/data/api/socialTypes'
import { HikerAvatar } from '@/modules/core/components/HikerAvatar'
import { Pill } from '@/modules/core/components/Pill'
import { Row } from '@/modules/core/components/Row'
import { Text } from '@/modules/core/components/Text'
import { formatTimeAgo } from '@/modules/core/formatting/dates'
import { joinDetails } from '@/modules/core/formatting/joinDetails'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'

function TodayDistance({ miles }: { miles: number }) {
    const { t } = useTranslation('map')
    const { formatDistance } = useDistanceFormat()
    if (miles === 0) return <Pill label={t('dashboard.zero')} />
    return (
        <Text variant="bodyStrong" isTabular maxFontSizeMultiplier={1.3}>
            {formatDistance(miles)}
        </Text>
    )
}

/** Opens the hiker on the map, or their profile if they have no location to show. */
export function DashboardRow({ hiker, now }: { hiker: DashboardHiker; now: Date }) {
    const { t } = useTranslation('map')
    const router = useRouter()
    const { userId, latestPing, activeHike, todayMiles } = hiker
    const location = latestPing ? formatTimeAgo(latestPing.recordedAt, now) : t('dashboard.notSharing')

    return (
        <Row
            leading={<HikerAvatar hiker={hiker} />}
            title={hiker.trailName}
            subtitle={joinDetails(location, activeHike?.trailName || activeHike?.name)}
            numberOfLines={1}
            trailing={todayMiles !== null && <TodayDistance miles={todayMiles} />}
            hasChevron
            onPress={() =>
                latestPing
                    ? router.navigate({ pathname: '/map', params: { userId } })
                    : router.navigate(`/hikers/${userId}`)
            }
        />
    )
}
