import { useTranslation } from 'react-i18next'
import { useDistanceFormat } from '../hooks/useDistanceFormat'
import { Medal } from '../resume/Medal'
import type { Achievement } from './achievement'
import { CelebrationHeading, MEDAL_SIZE } from './CelebrationHeading'

export function MileageCelebration({ threshold }: Extract<Achievement, { type: 'mileage' }>) {
    const { t } = useTranslation()
    const { unit, formatWholeValue } = useDistanceFormat()
    const value = formatWholeValue(threshold.miles)
    return (
        <CelebrationHeading
            overline={t('celebration.mileage.overline')}
            title={t(`celebration.mileage.title.${unit}`, { value })}
            message={t(`celebration.mileage.message.${threshold.kind}`)}
        >
            <Medal variant="hero" size={MEDAL_SIZE} label={value} />
        </CelebrationHeading>
    )
}
