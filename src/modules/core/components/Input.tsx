import type { Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { maxFontScales, type TextVariant, textStyles } from '@/constants/typography'
import { useTheme } from '../theme/ThemeProvider'

export type InputProps = TextInputProps & { variant?: TextVariant; ref?: Ref<TextInput> }

/** A themed TextInput without a frame or label. */
export function Input({ variant = 'body', style, ...props }: InputProps) {
    const { colors, scheme } = useTheme()
    // A line height on a single-line input shifts its text down on iOS.
    const { fontFamily, fontSize, lineHeight } = textStyles[variant]
    return (
        <TextInput
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.accent}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={maxFontScales[variant] ?? 2}
            style={[
                { fontFamily, fontSize, color: colors.text, minWidth: 0 },
                props.multiline && { lineHeight, textAlignVertical: 'top' },
                style,
            ]}
            {...props}
        />
    )
}
