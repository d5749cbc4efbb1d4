import type { PropsWithChildren } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { radii, spacing } from '@/constants/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Overlay } from './Overlay'
import { Reveal } from './Reveal'
import { Text } from './Text'

type Props = PropsWithChildren<{ title: string; message?: string; onDismiss: () => void }>

/** A centered dialog, open while mounted. Its children are its buttons. */
export function Dialog({ title, message, onDismiss, children }: Props) {
    const { colors } = useTheme()
    return (
        <Overlay onDismiss={onDismiss}>
            <View style={styles.container}>
                <Reveal
                    role="alertdialog"
                    aria-label={title}
                    fromScale={0.95}
                    style={[styles.dialog, { backgroundColor: colors.surface }]}
                >
                    <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
                        <Text variant="title" role="heading">
                            {title}
                        </Text>
                        {message ? (
                            <Text variant="callout" color="textSecondary">
                                {message}
                            </Text>
                        ) : null}
                        <View style={styles.buttons}>{children}</View>
                    </ScrollView>
                </Reveal>
            </View>
        </Overlay>
    )
}

const styles = StyleSheet.create({
    container: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: spacing.xxl,
        pointerEvents: 'box-none',
    },
    dialog: { width: '100%', maxWidth: 380, maxHeight: '88%', borderRadius: radii.lg },
    content: { padding: spacing.xxl, gap: spacing.sm },
    buttons: { gap: spacing.sm, paddingTop: spacing.md },
})
