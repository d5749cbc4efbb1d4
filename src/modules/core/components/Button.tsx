import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import type { ColorName } from '@/constants/colors'
import { radii, sizes, spacing } from '@/constants/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const variants = {
    primary: { foreground: 'onAccent', background: 'accent' },
    secondary: { foreground: 'accent', background: 'accentSoft' },
    neutral: { foreground: 'text', background: 'fill' },
    surface: { foreground: 'accent', background: 'surface' },
    plain: { foreground: 'accent', background: null },
    danger: { foreground: 'onDanger', background: 'danger' },
    plainDanger: { foreground: 'danger', background: null },
    hero: { foreground: 'hero', background: 'heroAction' },
    plainHero: { foreground: 'onHero', background: null },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName | null }>

export type ButtonProps = {
    label: string
    onPress: () => void
    variant?: keyof typeof variants
    icon?: IconName
    isCompact?: boolean
    isLoading?: boolean
    disabled?: boolean
    accessibilityLabel?: string
    style?: StyleProp<ViewStyle>
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    isCompact,
    isLoading,
    disabled,
    accessibilityLabel = label,
    style,
}: ButtonProps) {
    const { colors } = useTheme()
    const { foreground, background } = variants[variant]
    return (
        <Touchable
            aria-label={accessibilityLabel}
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            onPress={() => onPress()}
            style={[
                styles.button,
                isCompact && styles.compact,
                background && { backgroundColor: colors[background] },
                style,
            ]}
        >
            {isLoading && <ActivityIndicator color={colors[foreground]} />}
            {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
            <Text variant={isCompact ? 'label' : 'bodyStrong'} color={foreground} align="center" style={styles.label}>
                {label}
            </Text>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.button,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.sm,
        borderRadius: radii.md,
    },
    compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
    label: { flexShrink: 1 },
})
