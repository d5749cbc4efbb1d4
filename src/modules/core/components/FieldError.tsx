import { StyleSheet } from 'react-native'
import { spacing } from '@/constants/layout'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { Text } from './Text'

type Props = { message?: string | null; isInRow?: boolean }

export function FieldError({ message, isInRow }: Props) {
    useAnnouncement(message)
    if (!message) return null
    return (
        <Text
            role="alert"
            aria-live="polite"
            variant="caption"
            color="danger"
            style={isInRow ? styles.inRow : styles.belowField}
        >
            {message}
        </Text>
    )
}

const styles = StyleSheet.create({
    inRow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, marginTop: -spacing.xs },
    belowField: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
