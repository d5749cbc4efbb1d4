import { StyleSheet } from 'react-native'
import { spacing } from '@/constants/layout'
import { Text } from './Text'

export function GroupTitle({ children }: { children: string }) {
    return (
        <Text variant="label" color="textSecondary" role="heading" style={styles.title}>
            {children}
        </Text>
    )
}

export function GroupFooter({ children }: { children: string }) {
    return (
        <Text variant="caption" color="textSecondary" style={styles.footer}>
            {children}
        </Text>
    )
}

const styles = StyleSheet.create({
    title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
