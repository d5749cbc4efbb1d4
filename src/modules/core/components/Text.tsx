import { Text as NativeText, type TextProps, type TextStyle } from 'react-native'
import type { ColorName } from '@/constants/colors'
import { maxFontScales, type TextVariant, textStyles } from '@/constants/typography'
import { useTheme } from '../theme/ThemeProvider'

type Props = TextProps & {
    variant?: TextVariant
    color?: ColorName
    align?: TextStyle['textAlign']
    isTabular?: boolean
}

const tabularStyle: TextStyle = { fontVariant: ['tabular-nums'] }

export function Text({ variant = 'body', color = 'text', align, isTabular, style, ...props }: Props) {
    const { colors } = useTheme()
    return (
        <NativeText
            // Unlike View, the native Text does not map aria-live itself.
            accessibilityLiveRegion={props['aria-live'] === 'off' ? 'none' : props['aria-live']}
            maxFontSizeMultiplier={maxFontScales[variant] ?? 2}
            style={[textStyles[variant], { color: colors[color], textAlign: align }, isTabular && tabularStyle, style]}
            {...props}
        />
    )
}
