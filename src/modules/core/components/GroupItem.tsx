import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '@/constants/layout'
import { useTheme } from '../theme/ThemeProvider'

type Props = PropsWithChildren<{ index: number; count: number }>

/** The surface, corners and separator of row `index` in a group of `count` rows; usable in `renderItem`. */
export function GroupItem({ index, count, children }: Props) {
    const { colors } = useTheme()
    return (
        <View
            style={[
                styles.item,
                { backgroundColor: colors.surface },
                index === 0 && styles.first,
                index === count - 1 && styles.last,
            ]}
        >
            {index > 0 && <View style={[styles.separator, { backgroundColor: colors.separator }]} />}
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    item: { overflow: 'hidden' },
    first: { borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
    last: { borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md },
    separator: { height: StyleSheet.hairlineWidth, marginLeft: spacing.lg },
})
