import { View } from 'react-native'
import { Bar } from 'react-native-progress'
import { useReducedMotion } from 'react-native-reanimated'
import { durationsMs } from '@/constants/motion'
import { useTheme } from '../theme/ThemeProvider'

type Props = {
    /** From 0 to 1; values outside the range are clamped. */
    progress: number
    label: string
    isOnHero?: boolean
}

const HEIGHT = 8

export function ProgressBar({ progress, label, isOnHero }: Props) {
    const { colors } = useTheme()
    const isMotionReduced = useReducedMotion()
    const fraction = Math.min(1, Math.max(0, progress))
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.floor(fraction * 100)}
        >
            <Bar
                progress={fraction}
                width={null}
                height={HEIGHT}
                borderWidth={0}
                borderRadius={HEIGHT / 2}
                color={isOnHero ? colors.heroAction : colors.accent}
                unfilledColor={isOnHero ? colors.heroTrack : colors.accentSoft}
                animated={!isMotionReduced}
                animationType="timing"
                animationConfig={{ duration: durationsMs.slow }}
            />
        </View>
    )
}
