import { StyleSheet } from 'react-native'
import { sizes } from '@/constants/layout'
import { textStyles } from '@/constants/typography'
import { Input, type InputProps } from './Input'

/** An input in a row for one line of text, which wraps where a single-line input would clip it. */
export function NameInput({ onChangeText, style, ...props }: InputProps) {
    return (
        <Input
            multiline
            scrollEnabled={false}
            submitBehavior="blurAndSubmit"
            onChangeText={(text) => onChangeText?.(text.replace(/[\r\n]+/g, ' '))}
            style={[styles.input, style]}
            {...props}
        />
    )
}

const styles = StyleSheet.create({
    input: { paddingVertical: (sizes.row - textStyles.body.lineHeight) / 2 },
})
