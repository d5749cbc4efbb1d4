import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '@/constants/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { type Tone, tones } from './tones'

type Props = { label: string; tone?: Tone; icon?: IconName }

/** A non-interactive status label. */
export function Pill({ label, tone = 'neutral', icon }: Props) {
    const { colors } = useTheme()
    const { foreground, background } = tones[tone]
    return (
        <View style={[styles.pill, { backgroundColor: colors[background] }]}>
            {icon && <Icon name={icon} size={16} color={foreground} />}
            <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.5}>
                {label}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: spacing.md,
        paddingVertical: 6,
        borderRadius: radii.full,
    },
})
