import { StyleSheet, View } from 'react-native'
import { sizes } from '@/constants/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Icon, type IconName } from './Icon'
import { type Tone, tones } from './tones'

type Props = { name: IconName; tone?: Tone; size?: number }

export function IconTile({ name, tone = 'accent', size = sizes.iconTile }: Props) {
    const { colors } = useTheme()
    const { foreground, background } = tones[tone]
    const frame = { width: size, height: size, borderRadius: size / 4, backgroundColor: colors[background] }
    return (
        <View style={[styles.tile, frame]}>
            <Icon name={name} size={size / 2} color={foreground} />
        </View>
    )
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
})
