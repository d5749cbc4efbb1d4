import { Stack } from 'expo-router'
import { type PropsWithChildren, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '@/constants/layout'
import { useContentStyle } from '../hooks/useContentStyle'
import { ActionBar } from './ActionBar'
import { Button, type ButtonProps } from './Button'
import { HeaderButton } from './HeaderButton'
import { Notice } from './Notice'
import { Screen } from './Screen'

type Props = PropsWithChildren<{
    title: string
    primaryAction: ButtonProps
    /** Adds Cancel to the header, for a modal. */
    onCancel?: () => void
    headerRight?: () => ReactNode
    /** A failure of the primary action, shown directly above it. */
    error?: string | null
}>

/** A form below the native stack header. The keyboard covers neither the focused field nor the primary action. */
export function FormScreen({ title, primaryAction, onCancel, headerRight, error, children }: Props) {
    const { t } = useTranslation()
    const insets = useSafeAreaInsets()
    const contentStyle = useContentStyle({ hasBottomBar: true })
    const [barHeight, setBarHeight] = useState(0)
    const headerLeft = onCancel && (() => <HeaderButton label={t('actions.cancel')} onPress={onCancel} />)

    return (
        <Screen>
            <Stack.Screen options={{ title, headerRight, ...(headerLeft && { headerLeft }) }} />
            <KeyboardAwareScrollView
                bottomOffset={barHeight - insets.bottom + spacing.xxl}
                contentContainerStyle={[contentStyle, { gap: spacing.xl }]}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="interactive"
            >
                {children}
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: insets.bottom }}>
                <ActionBar onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}>
                    {error ? <Notice tone="danger" message={error} /> : null}
                    <Button {...primaryAction} />
                </ActionBar>
            </KeyboardStickyView>
        </Screen>
    )
}
