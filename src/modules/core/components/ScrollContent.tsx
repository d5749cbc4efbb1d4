import { ScrollView, type ScrollViewProps } from 'react-native'
import { spacing } from '@/constants/layout'
import { useContentStyle } from '../hooks/useContentStyle'

type Props = Pick<ScrollViewProps, 'children' | 'refreshControl'> & { hasBottomBar?: boolean }

/** Scrolls a short, fixed set of groups with the standard gutter and gap. */
export function ScrollContent({ hasBottomBar, ...props }: Props) {
    const contentStyle = useContentStyle({ hasBottomBar })
    return (
        <ScrollView
            contentContainerStyle={[contentStyle, { gap: spacing.xl }]}
            keyboardShouldPersistTaps="handled"
            {...props}
        />
    )
}
