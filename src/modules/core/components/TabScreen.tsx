import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sizes, spacing } from '@/constants/layout'
import { Screen } from './Screen'
import { Text } from './Text'

type Props = PropsWithChildren<{ title: string; actions?: ReactNode }>

/** The frame of a tab: a large title with actions, above a list or ScrollContent. */
export function TabScreen({ title, actions, children }: Props) {
    const insets = useSafeAreaInsets()
    return (
        <Screen>
            <View style={[styles.header, { marginTop: insets.top }]}>
                <Text variant="largeTitle" role="heading">
                    {title}
                </Text>
                <View style={styles.actions}>{actions}</View>
            </View>
            {children}
        </Screen>
    )
}

const styles = StyleSheet.create({
    header: {
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        alignSelf: 'center',
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: sizes.gutter,
        paddingVertical: spacing.sm,
    },
    actions: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
