import { StyleSheet } from 'react-native'
import type { ColorName } from '@/constants/colors'
import { radii, sizes } from '@/constants/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'

type Props = {
    icon: IconName
    label: string
    onPress: () => void
    /** Draws the round surface used beside a large title. */
    isFilled?: boolean
    color?: ColorName
    disabled?: boolean
}

export function IconButton({ icon, label, onPress, isFilled, color, disabled }: Props) {
    const { colors } = useTheme()
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={[styles.button, isFilled && { backgroundColor: colors.surface }]}
        >
            <Icon name={icon} size={24} color={color} />
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
    },
})
