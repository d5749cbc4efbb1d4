import { type PropsWithChildren, useEffect } from 'react'
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'
import { durationsMs } from '@/constants/motion'
import { useTheme } from '../theme/ThemeProvider'
import { Reveal } from './Reveal'

type Props = PropsWithChildren<{ onDismiss: () => void }>

/** Covers the whole window with a scrim while mounted. */
export function Overlay({ onDismiss, children }: Props) {
    const { colors } = useTheme()

    useEffect(() => Keyboard.dismiss(), [])

    const content = (
        <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onDismiss}>
            <Reveal durationMs={durationsMs.fast} style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
                <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
            </Reveal>
            {children}
        </View>
    )

    // UIKit does not present a Modal while another view controller is presented or is being dismissed.
    if (Platform.OS === 'ios') {
        return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    }
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
            {content}
        </Modal>
    )
}
