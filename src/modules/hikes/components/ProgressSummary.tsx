import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import type { HikeProgress } from '@/db/queries/hikes'
import { toHundredths } from '@/domain/distance'
import { HeadlineFigure } from '@/modules/core/components/Figures'
import { ProgressBar } from '@/modules/core/components/ProgressBar'
import { Text } from '@/modules/core/components/Text'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'

type Props = { progress: HikeProgress; isOnHero?: boolean }

export function ProgressSummary({ progress: { hike, statistics }, isOnHero }: Props) {
    const { t } = useTranslation(['hikes', 'common'])
    const { unit, formatDistance, formatDistanceValue } = useDistanceFormat()
    const { totalMiles, remainingMiles, progress } = statistics
    const total = formatDistanceValue(totalMiles)
    if (!hike.plannedMiles || progress === null) {
        return <HeadlineFigure value={total} label={t('progress.logged', { unit })} isOnHero={isOnHero} />
    }

    const captionColor = isOnHero ? 'onHeroSecondary' : 'textSecondary'
    const percent = Math.min(100, Math.floor((toHundredths(totalMiles) * 100) / toHundredths(hike.plannedMiles)))
    return (
        <View style={styles.summary}>
            <HeadlineFigure
                value={total}
                label={t('progress.ofPlanned', { distance: formatDistance(hike.plannedMiles) })}
                isOnHero={isOnHero}
            />
            <ProgressBar progress={progress} label={t('progress.label')} isOnHero={isOnHero} />
            <View style={styles.captions}>
                <Text variant="caption" color={captionColor}>
                    {t('progress.percentDone', { percent })}
                </Text>
                {remainingMiles && hike.status !== 'completed' ? (
                    <Text variant="caption" color={captionColor}>
                        {t('common:distanceToGo', { distance: formatDistance(remainingMiles) })}
                    </Text>
                ) : null}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    summary: { gap: spacing.xs },
    captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingTop: spacing.xs },
})
