import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ResumeHike } from '@/domain/timeline'
import { Card } from '@/modules/core/components/Card'
import { GroupTitle } from '@/modules/core/components/GroupLabels'
import { ProgressBar } from '@/modules/core/components/ProgressBar'
import { Text } from '@/modules/core/components/Text'
import { joinDetails } from '@/modules/core/formatting/joinDetails'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'

type Props = { hike: ResumeHike; todayMiles: number | null }

export function ActiveHikeCard({ hike: { name, trailName, totalMiles, plannedMiles }, todayMiles }: Props) {
    const { t } = useTranslation('people')
    const { formatDistance, formatDistanceValue } = useDistanceFormat()
    const progressText = plannedMiles
        ? t('profile.progress', { logged: formatDistanceValue(totalMiles), planned: formatDistance(plannedMiles) })
        : formatDistance(totalMiles)

    return (
        <View>
            <GroupTitle>{t('profile.activeHike')}</GroupTitle>
            <Card>
                <View>
                    <Text variant="headline">{name}</Text>
                    {trailName !== '' && trailName !== name && (
                        <Text variant="caption" color="textSecondary">
                            {trailName}
                        </Text>
                    )}
                </View>
                {plannedMiles ? <ProgressBar progress={totalMiles / plannedMiles} label={progressText} /> : null}
                <Text variant="callout" color="textSecondary" isTabular>
                    {joinDetails(
                        progressText,
                        todayMiles !== null && t('profile.today', { distance: formatDistance(todayMiles) })
                    )}
                </Text>
            </Card>
        </View>
    )
}
