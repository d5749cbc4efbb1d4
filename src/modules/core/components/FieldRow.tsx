import { useImperativeHandle, useRef } from 'react'
import { Pressable, StyleSheet, type TextInput, View } from 'react-native'
import { sizes, spacing } from '@/constants/layout'
import { useIsLargeText } from '../hooks/useIsLargeText'
import { FieldError } from './FieldError'
import { Input, type InputProps } from './Input'
import { NameInput } from './NameInput'
import { Text } from './Text'

export type FieldRowProps = InputProps & { label: string; error?: string; suffix?: string; wrapsText?: boolean }

/** A row of a Group with its label on the left and its input on the right. */
export function FieldRow({ label, error, suffix, wrapsText, style, ref, ...props }: FieldRowProps) {
    const isLargeText = useIsLargeText()
    const inputRef = useRef<TextInput>(null)
    useImperativeHandle(ref, () => inputRef.current as TextInput)
    const ValueInput = wrapsText ? NameInput : Input

    return (
        <View>
            <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={() => inputRef.current?.focus()}
                style={[styles.row, isLargeText ? styles.stacked : styles.inline]}
            >
                <Text variant="bodyMedium" color={error ? 'danger' : 'text'} aria-hidden>
                    {label}
                </Text>
                <View style={[styles.value, !isLargeText && styles.inlineValue]}>
                    <ValueInput
                        ref={inputRef}
                        aria-label={label}
                        style={[styles.input, { textAlign: isLargeText ? 'left' : 'right' }, style]}
                        {...props}
                    />
                    {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
                </View>
            </Pressable>
            <FieldError message={error} isInRow />
        </View>
    )
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: spacing.lg },
    inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    stacked: { paddingTop: spacing.md },
    value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    inlineValue: { flex: 1 },
    input: { flex: 1, minHeight: sizes.row, paddingHorizontal: 0 },
})
