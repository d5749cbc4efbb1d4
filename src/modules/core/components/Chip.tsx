import { StyleSheet, View } from 'react-native'
import { radii, shadows, sizes, spacing } from '@/constants/layout'
import { playHaptic } from '../haptics'
import { useTheme } from '../theme/ThemeProvider'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type Props = {
    label: string
    onPress: () => void
    icon?: IconName
    /** When defined, the chip has the radio role; otherwise it is a button. */
    isSelected?: boolean
    accessibilityLabel?: string
}

export function Chip({ label, onPress, icon, isSelected, accessibilityLabel = label }: Props) {
    const { colors } = useTheme()
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            aria-label={accessibilityLabel}
            onPress={() => {
                playHaptic('selection')
                onPress()
            }}
            style={styles.target}
        >
            <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}>
                {icon && <Icon name={icon} size={18} color={isSelected ? 'background' : 'accent'} />}
                <Text variant="label" color={isSelected ? 'background' : 'text'}>
                    {label}
                </Text>
            </View>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    chip: {
        minHeight: 38,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 14,
        paddingVertical: spacing.xs,
        borderRadius: radii.full,
        boxShadow: shadows.raised,
    },
})
