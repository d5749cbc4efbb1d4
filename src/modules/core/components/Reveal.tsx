import { useEffect } from 'react'
import type { ViewProps } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated'
import { durationsMs } from '@/constants/motion'

type Props = ViewProps & { fromOffsetY?: number; fromScale?: number; delayMs?: number; durationMs?: number }

/** Fades its children in on mount. Reanimated skips the animation when Reduce Motion is on. */
export function Reveal({
    fromOffsetY = 0,
    fromScale = 1,
    delayMs = 0,
    durationMs = durationsMs.standard,
    style,
    ...props
}: Props) {
    const progress = useSharedValue(0)

    useEffect(() => {
        progress.set(withDelay(delayMs, withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) })))
    }, [progress, delayMs, durationMs])

    const animatedStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [
            { translateY: fromOffsetY * (1 - progress.get()) },
            { scale: fromScale + (1 - fromScale) * progress.get() },
        ],
    }))

    return <Animated.View style={[style, animatedStyle]} {...props} />
}
