import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import type { ScrollViewProps } from 'react-native'
import { ActionBar } from './ActionBar'
import { Screen } from './Screen'
import { ScrollContent } from './ScrollContent'

type Props = Pick<ScrollViewProps, 'children' | 'refreshControl'> & {
    title: string
    headerRight?: () => ReactNode
    footer?: ReactNode
}

/** A scrolling screen below the native stack header, with an optional fixed footer. */
export function ScrollScreen({ title, headerRight, footer, ...props }: Props) {
    return (
        <Screen>
            <Stack.Screen options={{ title, headerRight }} />
            <ScrollContent hasBottomBar={Boolean(footer)} {...props} />
            {footer ? <ActionBar>{footer}</ActionBar> : null}
        </Screen>
    )
}
