import { StyleSheet } from 'react-native'
import { sizes, spacing } from '@/constants/layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

type Props = { label: string; onPress: () => void; isPrimary?: boolean; disabled?: boolean }

/** A text button for `headerLeft` or `headerRight` of the native stack header. */
export function HeaderButton({ label, onPress, isPrimary, disabled }: Props) {
    return (
        <Touchable disabled={disabled} onPress={() => onPress()} style={styles.button}>
            <Text
                variant={isPrimary ? 'bodyStrong' : 'body'}
                color={isPrimary ? 'accent' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
            >
                {label}
            </Text>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
})
