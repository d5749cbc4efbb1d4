import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import type { MapPing } from '@/data/api/socialTypes'
import { formatTimeAgo, formatTimestamp } from '@/modules/core/formatting/dates'
import { joinDetails } from '@/modules/core/formatting/joinDetails'
import { useCurrentTime } from '@/modules/core/hooks/useCurrentTime'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'
import type { Track } from '../tracks'

type DescribePing = (track: Track, ping: MapPing) => { name: string; details: string }

export function usePingDescriber(): DescribePing {
    const { t } = useTranslation('map')
    const { formatDistance } = useDistanceFormat()
    const now = useCurrentTime()

    return useCallback(
        ({ hiker, isMine, latestPing }, ping) => {
            const name = isMine ? t('you') : hiker.trailName
            if (ping.id !== latestPing.id) return { name, details: formatTimestamp(ping.recordedAt, now) }
            const todayDistance =
                hiker.todayMiles !== null && t('today', { distance: formatDistance(hiker.todayMiles) })
            return { name, details: joinDetails(formatTimeAgo(ping.recordedAt, now), todayDistance) }
        },
        [t, formatDistance, now]
    )
}
