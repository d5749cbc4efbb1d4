import { StyleSheet, View } from 'react-native'
import type { ColorName } from '@/constants/colors'
import { radii } from '@/constants/layout'
import { Icon, type IconName } from '../components/Icon'
import { Text } from '../components/Text'
import { useTheme } from '../theme/ThemeProvider'

const variants = {
    reached: { foreground: 'onAccent', background: 'accent', ring: 'onAccent' },
    unreached: { foreground: 'textSecondary', background: 'surface', ring: 'outline' },
    hero: { foreground: 'hero', background: 'heroAction', ring: 'hero' },
} as const satisfies Record<string, Record<string, ColorName>>

type Props = { variant: keyof typeof variants; size: number; label?: string; icon?: IconName }

export function Medal({ variant, size, label, icon }: Props) {
    const { colors } = useTheme()
    const { foreground, background, ring } = variants[variant]
    const padding = variant === 'unreached' ? 0 : size * 0.055
    return (
        <View style={[styles.disc, { width: size, height: size, padding, backgroundColor: colors[background] }]}>
            <View style={[styles.ring, { borderColor: colors[ring] }]}>
                {icon && <Icon name={icon} size={size * 0.42} color={foreground} />}
                {label ? (
                    <Text
                        variant="numeral"
                        color={foreground}
                        allowFontScaling={false}
                        style={{ fontSize: size * (label.length > 3 ? 0.245 : 0.3), lineHeight: size * 0.4 }}
                    >
                        {label}
                    </Text>
                ) : null}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    disc: { borderRadius: radii.full },
    ring: { flex: 1, alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, borderRadius: radii.full },
})
