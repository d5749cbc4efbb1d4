import { type PropsWithChildren, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { type DimensionValue, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'
import { radii, sizes, spacing } from '@/constants/layout'
import { durationsMs } from '@/constants/motion'
import { useTheme } from '../theme/ThemeProvider'
import { GroupItem } from './GroupItem'

/** Pulses its placeholder children and announces them as one loading indicator. */
export function Skeleton({ children }: PropsWithChildren) {
    const { t } = useTranslation()
    const opacity = useSharedValue(1)

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.55, { duration: durationsMs.pulse }), -1, true))
    }, [opacity])

    const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

    return (
        <Animated.View accessible role="progressbar" aria-label={t('loading')} style={[styles.skeleton, animatedStyle]}>
            {children}
        </Animated.View>
    )
}

type BlockProps = { height: number; width?: DimensionValue; radius?: number }

export function SkeletonBlock({ height, width = '100%', radius = radii.md }: BlockProps) {
    const { colors } = useTheme()
    return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.fill }} />
}

export function SkeletonRows({ count = 4 }: { count?: number }) {
    return (
        <View>
            {[...Array(count).keys()].map((rowIndex) => (
                <GroupItem key={rowIndex} index={rowIndex} count={count}>
                    <View style={styles.row}>
                        <SkeletonBlock height={sizes.iconTile} width={sizes.iconTile} radius={radii.sm} />
                        <View style={styles.lines}>
                            <SkeletonBlock height={14} width="55%" />
                            <SkeletonBlock height={10} width="80%" />
                        </View>
                    </View>
                </GroupItem>
            ))}
        </View>
    )
}

/** The shape of a screen with a large card above a list. */
export function HeroSkeleton() {
    return (
        <>
            <SkeletonBlock height={240} radius={radii.lg} />
            <SkeletonRows count={3} />
        </>
    )
}

const styles = StyleSheet.create({
    skeleton: { gap: spacing.xl },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10, paddingHorizontal: spacing.lg },
    lines: { flex: 1, gap: spacing.sm },
})
