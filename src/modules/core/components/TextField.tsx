import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii, sizes, spacing } from '@/constants/layout'
import { useTheme } from '../theme/ThemeProvider'
import { FieldError } from './FieldError'
import { GroupFooter } from './GroupLabels'
import { Input, type InputProps } from './Input'
import { Text } from './Text'

export type TextFieldProps = InputProps & {
    label: string
    error?: string
    hint?: string
    /** Shown in the bottom corner of a multiline field, such as "80 / 5,000". */
    counter?: string
    trailing?: ReactNode
}

/** A standalone field with its label above and its error or hint below. */
export function TextField({ label, error, hint, counter, trailing, onFocus, onBlur, style, ...props }: TextFieldProps) {
    const { colors } = useTheme()
    const [isFocused, setIsFocused] = useState(false)
    const validBorderColor = isFocused ? colors.accent : colors.surface
    const frameStyle = { backgroundColor: colors.surface, borderColor: error ? colors.danger : validBorderColor }

    return (
        <View>
            <Text variant="label" color="textSecondary" aria-hidden style={styles.label}>
                {label}
            </Text>
            <View style={[styles.frame, frameStyle]}>
                <View style={styles.line}>
                    <Input
                        aria-label={label}
                        onFocus={(event) => {
                            setIsFocused(true)
                            onFocus?.(event)
                        }}
                        onBlur={(event) => {
                            setIsFocused(false)
                            onBlur?.(event)
                        }}
                        style={[styles.input, props.multiline && styles.multiline, style]}
                        {...props}
                    />
                    {trailing}
                </View>
                {counter ? (
                    <Text variant="caption" color="textSecondary" align="right" isTabular style={styles.counter}>
                        {counter}
                    </Text>
                ) : null}
            </View>
            <FieldError message={error} />
            {hint && !error ? <GroupFooter>{hint}</GroupFooter> : null}
        </View>
    )
}

const BORDER_WIDTH = 1.5

const styles = StyleSheet.create({
    label: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    frame: { borderRadius: radii.md, borderWidth: BORDER_WIDTH },
    line: { flexDirection: 'row', alignItems: 'center' },
    input: { flex: 1, minHeight: sizes.row - 2 * BORDER_WIDTH, paddingHorizontal: spacing.lg - BORDER_WIDTH },
    multiline: { minHeight: 104, paddingTop: 14, paddingBottom: spacing.sm },
    counter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
