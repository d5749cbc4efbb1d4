import type { ReactNode } from 'react'
import { type PressableProps, StyleSheet, View } from 'react-native'
import type { ColorName } from '@/constants/colors'
import { sizes, spacing } from '@/constants/layout'
import { useIsLargeText } from '../hooks/useIsLargeText'
import { FieldError } from './FieldError'
import { Icon, type IconName } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'
import { Touchable } from './Touchable'

type Props = Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> & {
    title: string
    titleColor?: ColorName
    subtitle?: string | null
    /** Maximum line count of the title and of the subtitle; unlimited by default and with large text. */
    numberOfLines?: number
    value?: string | null
    valueColor?: ColorName
    error?: string
    icon?: IconName
    leading?: ReactNode
    /** Shown between the labels and the value. */
    thumbnail?: ReactNode
    /** Non-interactive content at the end of the row. */
    trailing?: ReactNode
    /** A separate control at the end of the row, outside its pressable area. */
    action?: ReactNode
    hasChevron?: boolean
    onPress?: () => void
}

export function Row({
    title,
    titleColor = 'text',
    subtitle,
    numberOfLines,
    value,
    valueColor = 'textSecondary',
    error,
    icon,
    leading,
    thumbnail,
    trailing,
    action,
    hasChevron,
    onPress,
    ...pressableProps
}: Props) {
    const isLargeText = useIsLargeText()
    const lineLimit = isLargeText ? undefined : numberOfLines
    const valueText = value ? (
        <Text variant="callout" color={valueColor} isTabular style={!isLargeText && styles.value}>
            {value}
        </Text>
    ) : null

    const content = (
        <>
            {icon ? <IconTile name={icon} tone={titleColor === 'danger' ? 'danger' : 'accent'} /> : leading}
            <View style={styles.labels}>
                <Text variant="bodyMedium" color={titleColor} numberOfLines={lineLimit}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="caption" color="textSecondary" numberOfLines={lineLimit}>
                        {subtitle}
                    </Text>
                ) : null}
                {isLargeText && valueText}
            </View>
            {thumbnail}
            {!isLargeText && valueText}
            {trailing}
            {hasChevron && (
                <View style={styles.chevron}>
                    <Icon name="chevron-right" size={20} color="outline" />
                </View>
            )}
        </>
    )

    return (
        <View>
            <View style={styles.container}>
                {onPress ? (
                    <Touchable feedback="highlight" onPress={() => onPress()} style={styles.row} {...pressableProps}>
                        {content}
                    </Touchable>
                ) : (
                    <View style={styles.row}>{content}</View>
                )}
                {action ? <View style={styles.action}>{action}</View> : null}
            </View>
            <FieldError message={error} isInRow />
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flexDirection: 'row', alignItems: 'center' },
    row: {
        flex: 1,
        minHeight: sizes.row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: 10,
    },
    labels: { flex: 1 },
    value: { maxWidth: '68%', textAlign: 'right' },
    chevron: { marginHorizontal: -spacing.xs },
    action: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm, paddingVertical: spacing.xxs },
})
