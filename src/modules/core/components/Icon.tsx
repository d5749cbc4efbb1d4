import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ColorName } from '@/constants/colors'
import { useTheme } from '../theme/ThemeProvider'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

type Props = { name: IconName; size?: number; color?: ColorName }

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: Props) {
    const { colors } = useTheme()
    return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />
}
