import { StyleSheet, View } from 'react-native'
import { radii, sizes, spacing } from '@/constants/layout'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { useTheme } from '../theme/ThemeProvider'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'
import { type Tone, tones } from './tones'

type Props = {
    message: string
    title?: string
    tone?: Tone
    icon?: IconName
    action?: { label: string; onPress: () => void }
}

const defaultIcons: Record<Tone, IconName> = {
    neutral: 'information-outline',
    accent: 'check-circle-outline',
    pending: 'information-outline',
    danger: 'alert-circle-outline',
}

/** Inline feedback. Being offline is a normal state and uses the neutral or pending tone. */
export function Notice({ message, title, tone = 'neutral', icon = defaultIcons[tone], action }: Props) {
    const { colors } = useTheme()
    const { foreground, background } = tones[tone]
    useAnnouncement(tone === 'danger' ? message : null)
    return (
        <View
            role={tone === 'danger' ? 'alert' : 'status'}
            aria-live="polite"
            style={[styles.notice, { backgroundColor: colors[background] }]}
        >
            <Icon name={icon} size={20} color={foreground} />
            <View style={styles.body}>
                {title ? <Text variant="bodyStrong">{title}</Text> : null}
                <Text variant="callout">{message}</Text>
                {action && (
                    <Touchable onPress={() => action.onPress()} style={styles.action}>
                        <Text variant="bodyStrong" color={tone === 'neutral' ? 'accent' : foreground}>
                            {action.label}
                        </Text>
                    </Touchable>
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    notice: { flexDirection: 'row', gap: spacing.md, padding: 14, borderRadius: radii.md },
    body: { flex: 1, gap: spacing.xxs },
    action: { minHeight: sizes.touchTarget, justifyContent: 'center', marginTop: -spacing.xs, marginBottom: -14 },
})
