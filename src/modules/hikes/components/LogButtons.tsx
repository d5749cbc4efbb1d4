import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import type { HikeProgress } from '@/db/queries/hikes'
import { addDays, type CalendarDate } from '@/domain/calendarDate'
import { Button } from '@/modules/core/components/Button'
import { useClockValue } from '@/modules/core/session/useClockValue'
import { openDayEditor } from '../routes'

type Props = { progress: HikeProgress; today: CalendarDate; isOnHero?: boolean }

function isBeforeNoon(now: Date): boolean {
    return now.getHours() < 12
}

export function LogButtons({ progress, today, isOnHero }: Props) {
    const { t } = useTranslation('hikes')
    const { hike, firstDate, isYesterdayLogged } = progress
    const isMorning = useClockValue(isBeforeNoon)
    const yesterday = addDays(today, -1)
    const hadStartedYesterday = firstDate === null ? hike.status === 'active' : firstDate <= yesterday

    return (
        <View style={styles.buttons}>
            <Button
                variant={isOnHero ? 'hero' : 'primary'}
                icon="pencil-outline"
                label={t('log.today')}
                onPress={() => openDayEditor({ hikeId: hike.id, date: today })}
                style={styles.button}
            />
            {isMorning && hadStartedYesterday && !isYesterdayLogged && (
                <Button
                    variant={isOnHero ? 'plainHero' : 'neutral'}
                    label={t('log.yesterday')}
                    onPress={() => openDayEditor({ hikeId: hike.id, date: yesterday })}
                    style={styles.button}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, paddingHorizontal: spacing.md },
})
