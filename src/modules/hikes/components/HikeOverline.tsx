import { useTranslation } from 'react-i18next'
import type { ColorName } from '@/constants/colors'
import type { HikeProgress } from '@/db/queries/hikes'
import { Text } from '@/modules/core/components/Text'
import { joinDetails } from '@/modules/core/formatting/joinDetails'

type Props = { progress: HikeProgress; color: ColorName }

/** The trail, the direction, and the day number or status. */
export function HikeOverline({ progress: { hike, statistics }, color }: Props) {
    const { t } = useTranslation(['hikes', 'common'])
    const { dayNumber } = statistics
    return (
        <Text variant="overline" color={color}>
            {joinDetails(
                hike.trailName !== hike.name && hike.trailName,
                hike.direction !== 'other' && t(`directions.${hike.direction}`),
                hike.status === 'active' && dayNumber !== null
                    ? t('common:day.numbered', { dayNumber })
                    : t(`statuses.${hike.status}`)
            )}
        </Text>
    )
}
