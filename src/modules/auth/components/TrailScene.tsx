import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { useTheme } from '@/modules/core/theme/ThemeProvider'

const SKY_COLORS = {
    light: { zenith: '#F6E7CB', horizon: '#F0B97C', sun: '#FFF6E2' },
    dark: { zenith: '#17222C', horizon: '#6B5A52', sun: '#EDE4CF' },
}
const RIDGE_COLORS = {
    light: ['#B3AE8C', '#7B9678', '#467259'],
    dark: ['#46504A', '#334A3E', '#254333'],
}
const RIDGE_PATHS = [
    'M0 262l44-34 30 16 62-70 38 40 22-14 54 52 44-44 36 22 60-48v218H0z',
    'M0 286l38 12 58-46 46 34 40-16 50 30 62-52 42 36 54-20v136H0z',
    'M0 336l62-30 56 22 70-16 58 22 64-34 80 30v70H0z',
]
const FOREGROUND_PATH = 'M0 372c70-24 128-20 196-6s132 12 194-10v46H0z'
const TRAIL_PATH = 'M150 358c36-8 78-10 74-24s-22-22 6-30 44-22 62-52'

/** Decorative: ridges at dusk that end in the hero color. It is anchored to the bottom edge and crops the sky. */
export function TrailScene() {
    const { colors, scheme } = useTheme()
    const sky = SKY_COLORS[scheme]
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox="0 0 390 400" preserveAspectRatio="xMidYMax slice">
                <Defs>
                    <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
                        <Stop offset="0" stopColor={sky.zenith} />
                        <Stop offset="0.7" stopColor={sky.horizon} />
                    </LinearGradient>
                </Defs>
                <Rect width={390} height={390} fill="url(#sky)" />
                <Circle cx={262} cy={204} r={38} fill={sky.sun} />
                {RIDGE_PATHS.map((path, index) => (
                    <Path key={path} d={path} fill={RIDGE_COLORS[scheme][index]} />
                ))}
                <Path
                    d={TRAIL_PATH}
                    fill="none"
                    stroke={colors.heroAction}
                    strokeWidth={3}
                    strokeLinecap="round"
                    strokeDasharray="0.1 8"
                />
                <Path d={FOREGROUND_PATH} fill={colors.hero} />
            </Svg>
        </View>
    )
}
