import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import type { HikeProgress } from '@/db/queries/hikes'
import type { CalendarDate } from '@/domain/calendarDate'
import { Hero } from '@/modules/core/components/Hero'
import { Icon } from '@/modules/core/components/Icon'
import { Text } from '@/modules/core/components/Text'
import { Touchable } from '@/modules/core/components/Touchable'
import { openHike } from '../routes'
import { HikeOverline } from './HikeOverline'
import { LogButtons } from './LogButtons'
import { ProgressSummary } from './ProgressSummary'

type Props = { progress: HikeProgress; today: CalendarDate }

export function ActiveHikeHero({ progress, today }: Props) {
    const { hike } = progress
    return (
        <Hero style={styles.hero}>
            <Touchable onPress={() => openHike(hike.id)} style={styles.summary}>
                <HikeOverline progress={progress} color="onHeroSecondary" />
                <View style={styles.title}>
                    <Text variant="title" color="onHero" numberOfLines={2} style={styles.name}>
                        {hike.name}
                    </Text>
                    <Icon name="chevron-right" size={24} color="onHeroSecondary" />
                </View>
                <ProgressSummary progress={progress} isOnHero />
            </Touchable>
            <LogButtons progress={progress} today={today} isOnHero />
        </Hero>
    )
}

const styles = StyleSheet.create({
    hero: { gap: spacing.lg },
    summary: { gap: 6 },
    title: { flexDirection: 'row', alignItems: 'center', marginRight: -6 },
    name: { flex: 1 },
})
