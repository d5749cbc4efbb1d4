import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useTheme } from '../theme/ThemeProvider'

const RIDGE_PATHS = [
    'M0 104 52 62l34 24 58-56 52 52 66-78 54 62 44-26v120H0z',
    'M0 128l62-30 50 22 66-36 62 36 60-42 60 26v56H0z',
    'M0 150l78-14 70 12 86-20 66 14 60-12v30H0z',
]

/** Three translucent ridge lines along the bottom edge of the parent. */
export function Ridges({ height = 150 }: { height?: number }) {
    const { colors } = useTheme()
    return (
        <View aria-hidden style={[styles.container, { height }]}>
            <Svg width="100%" height="100%" viewBox="0 0 360 160" preserveAspectRatio="none">
                {RIDGE_PATHS.map((path) => (
                    <Path key={path} d={path} fill={colors.heroRidge} />
                ))}
            </Svg>
        </View>
    )
}

const styles = StyleSheet.create({
    container: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '90%', pointerEvents: 'none' },
})
