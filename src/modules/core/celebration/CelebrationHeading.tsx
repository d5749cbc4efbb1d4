import type { PropsWithChildren } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { spacing } from '@/constants/layout'
import { durationsMs } from '@/constants/motion'
import { Reveal } from '../components/Reveal'
import { Text } from '../components/Text'
import { useTheme } from '../theme/ThemeProvider'

type Props = PropsWithChildren<{ overline: string; title: string; message: string }>

export const MEDAL_SIZE = 128
const BURST_SIZE = 208
const RAY_COUNT = 20
const MIN_HEIGHT_FOR_THREE_LINES = 760

/** The text of a celebration, below its medal (`children`) in a burst of trail blazes. */
export function CelebrationHeading({ overline, title, message, children }: Props) {
    const { colors } = useTheme()
    const titleLineCount = useWindowDimensions().height < MIN_HEIGHT_FOR_THREE_LINES ? 2 : 3
    const center = BURST_SIZE / 2
    return (
        <View style={styles.heading}>
            <View aria-hidden style={styles.emblem}>
                <Reveal
                    fromScale={0.6}
                    delayMs={durationsMs.standard}
                    durationMs={durationsMs.slow}
                    style={StyleSheet.absoluteFill}
                >
                    <Svg width={BURST_SIZE} height={BURST_SIZE}>
                        {[...Array(RAY_COUNT).keys()].map((rayIndex) => (
                            <Rect
                                key={rayIndex}
                                x={center - 3}
                                y={rayIndex % 2 === 0 ? 4 : 16}
                                width={6}
                                height={rayIndex % 2 === 0 ? 22 : 10}
                                rx={2}
                                fill={colors.heroAction}
                                opacity={rayIndex % 2 === 0 ? 0.85 : 0.4}
                                transform={`rotate(${(rayIndex * 360) / RAY_COUNT} ${center} ${center})`}
                            />
                        ))}
                    </Svg>
                </Reveal>
                <Reveal fromScale={0.7} durationMs={durationsMs.slow}>
                    {children}
                </Reveal>
            </View>
            <Text variant="overline" color="onHeroSecondary" align="center">
                {overline}
            </Text>
            <Text variant="largeTitle" color="onHero" role="heading" align="center" numberOfLines={titleLineCount}>
                {title}
            </Text>
            <Text color="onHeroSecondary" align="center">
                {message}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    heading: { gap: spacing.sm },
    emblem: {
        width: BURST_SIZE,
        height: BURST_SIZE,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: spacing.lg,
    },
})
