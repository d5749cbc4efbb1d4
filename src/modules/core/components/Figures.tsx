import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { Text } from './Text'

export type Figure = { value: string; label: string }

/** A large number followed by its unit or context, such as "470.6 of 2,197.4 mi". */
export function HeadlineFigure({ value, label, isOnHero }: Figure & { isOnHero?: boolean }) {
    return (
        <View accessible role="group" aria-label={`${value} ${label}`} style={styles.headline}>
            <Text variant="display" color={isOnHero ? 'onHero' : 'text'}>
                {value}
            </Text>
            <Text variant="callout" color={isOnHero ? 'onHeroSecondary' : 'textSecondary'}>
                {label}
            </Text>
        </View>
    )
}

/** Small figures, each above its label, spread over one line that wraps. */
export function FigureRow({ figures, isOnHero }: { figures: readonly Figure[]; isOnHero?: boolean }) {
    return (
        <View style={[styles.row, figures.length < 3 && styles.shortRow]}>
            {figures.map(({ value, label }) => (
                <View key={label} accessible role="group" aria-label={`${value} ${label}`}>
                    <Text variant="headline" color={isOnHero ? 'onHero' : 'text'} isTabular>
                        {value}
                    </Text>
                    <Text variant="caption" color={isOnHero ? 'onHeroSecondary' : 'textSecondary'}>
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
    shortRow: { justifyContent: 'flex-start', columnGap: spacing.xxxl },
})
