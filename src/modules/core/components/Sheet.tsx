import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { radii, sizes, spacing } from '@/constants/layout'
import { useTheme } from '../theme/ThemeProvider'
import { IconButton } from './IconButton'
import { Overlay } from './Overlay'
import { Reveal } from './Reveal'
import { Text } from './Text'

type Props = PropsWithChildren<{
    title: string
    isOpen: boolean
    onClose: () => void
    /** Fills the available height and leaves scrolling to the children. */
    isFullHeight?: boolean
}>

export function Sheet({ title, isOpen, onClose, isFullHeight, children }: Props) {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const insets = useSafeAreaInsets()
    if (!isOpen) return null

    return (
        <Overlay onDismiss={onClose}>
            <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + 56 }]}>
                <Reveal
                    fromOffsetY={80}
                    style={[
                        styles.sheet,
                        { backgroundColor: colors.background, paddingBottom: insets.bottom },
                        isFullHeight && styles.fullHeight,
                    ]}
                >
                    <View style={styles.header}>
                        <Text variant="headline" role="heading" numberOfLines={2} style={styles.title}>
                            {title}
                        </Text>
                        <IconButton icon="close" color="textSecondary" label={t('actions.close')} onPress={onClose} />
                    </View>
                    {isFullHeight ? (
                        children
                    ) : (
                        <ScrollView
                            contentContainerStyle={styles.content}
                            keyboardShouldPersistTaps="handled"
                            alwaysBounceVertical={false}
                        >
                            {children}
                        </ScrollView>
                    )}
                </Reveal>
            </KeyboardAvoidingView>
        </Overlay>
    )
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
    sheet: {
        flexShrink: 1,
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        borderTopLeftRadius: radii.lg,
        borderTopRightRadius: radii.lg,
    },
    fullHeight: { flex: 1 },
    header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: sizes.gutter },
    title: { flex: 1 },
    content: { gap: spacing.lg, paddingHorizontal: sizes.gutter, paddingBottom: spacing.xl },
})
