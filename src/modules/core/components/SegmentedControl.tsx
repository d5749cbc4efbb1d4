import { StyleSheet, View } from 'react-native'
import { radii, shadows, sizes, spacing } from '@/constants/layout'
import { playHaptic } from '../haptics'
import { useIsLargeText } from '../hooks/useIsLargeText'
import { useTheme } from '../theme/ThemeProvider'
import { Text } from './Text'
import { Touchable } from './Touchable'

type Props<Value> = {
    label: string
    options: readonly { value: Value; label: string }[]
    value: Value
    onChange: (value: Value) => void
    /** Draws a shadow and an accent selection, for use above the map. */
    isFloating?: boolean
}

export function SegmentedControl<Value extends string>({ label, options, value, onChange, isFloating }: Props<Value>) {
    const { colors } = useTheme()
    const hasEqualWidths = !useIsLargeText() && options.length <= 3
    const trackStyle = isFloating
        ? { backgroundColor: colors.surface, boxShadow: shadows.floating }
        : { backgroundColor: colors.fill }
    const selectionStyle = isFloating
        ? { backgroundColor: colors.accent }
        : { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised }
    const selectedColor = isFloating ? 'onAccent' : 'text'

    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, trackStyle]}>
            {options.map((option) => {
                const isSelected = option.value === value
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => {
                            if (isSelected) return
                            playHaptic('selection')
                            onChange(option.value)
                        }}
                        style={[styles.target, hasEqualWidths && styles.equalWidth]}
                    >
                        <View style={[styles.segment, isSelected && selectionStyle]}>
                            <Text variant="label" color={isSelected ? selectedColor : 'textSecondary'} align="center">
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.md, paddingHorizontal: spacing.xs },
    target: { flexGrow: 1, minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
    equalWidth: { flexBasis: 0 },
    segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.sm },
})
