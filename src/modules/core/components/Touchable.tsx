import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { opacities } from '@/constants/layout'
import { useTheme } from '../theme/ThemeProvider'

type Props = Omit<PressableProps, 'style'> & {
    style?: StyleProp<ViewStyle>
    /** `highlight` tints the background, for rows; `fade` lowers the opacity, for everything else. */
    feedback?: 'fade' | 'highlight'
}

/** A Pressable with the button role and the app's pressed and disabled states. */
export function Touchable({ style, feedback = 'fade', disabled, ...props }: Props) {
    const { colors } = useTheme()
    const pressedStyle = feedback === 'fade' ? { opacity: opacities.pressed } : { backgroundColor: colors.pressed }
    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({ pressed }) => [style, pressed && pressedStyle, disabled && { opacity: opacities.disabled }]}
            {...props}
        />
    )
}
