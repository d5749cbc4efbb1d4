import { StatusBar } from 'expo-status-bar'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sizes, spacing } from '@/constants/layout'
import { durationsMs } from '@/constants/motion'
import { Button } from '../components/Button'
import { Notice } from '../components/Notice'
import { Overlay } from '../components/Overlay'
import { Reveal } from '../components/Reveal'
import { Ridges } from '../components/Ridges'
import { useIsLargeText } from '../hooks/useIsLargeText'
import { useTheme } from '../theme/ThemeProvider'
import type { Achievement } from './achievement'
import { HikeCelebration } from './HikeCelebration'
import { MileageCelebration } from './MileageCelebration'

type Props = { achievement: Achievement; onClose: () => void }

export function CelebrationOverlay({ achievement, onClose }: Props) {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const insets = useSafeAreaInsets()
    const isLargeText = useIsLargeText()
    const pauseNotice = achievement.type === 'hike' && achievement.didPauseLocationSharing && (
        <Notice
            tone="accent"
            icon="pause-circle-outline"
            title={t('celebration.hike.pausedTitle')}
            message={t('celebration.hike.pausedMessage')}
        />
    )
    const screenStyle = { backgroundColor: colors.hero, paddingTop: insets.top, paddingBottom: insets.bottom }

    return (
        <Overlay onDismiss={onClose}>
            <Reveal
                role="alertdialog"
                aria-label={t(`celebration.${achievement.type}.overline`)}
                style={[styles.screen, screenStyle]}
            >
                <StatusBar style="light" />
                <Ridges height={280} />
                <ScrollView contentContainerStyle={styles.scrollContent} alwaysBounceVertical={false}>
                    <Reveal fromOffsetY={16} durationMs={durationsMs.slow} style={styles.content}>
                        {achievement.type === 'hike' ? (
                            <HikeCelebration {...achievement} />
                        ) : (
                            <MileageCelebration {...achievement} />
                        )}
                        {isLargeText && pauseNotice}
                    </Reveal>
                </ScrollView>
                <View style={styles.footer}>
                    {!isLargeText && pauseNotice}
                    <Button variant="hero" label={t(`celebration.${achievement.type}.close`)} onPress={onClose} />
                </View>
            </Reveal>
        </Overlay>
    )
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
    content: { width: '100%', maxWidth: 340, gap: spacing.xxl },
    footer: {
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        alignSelf: 'center',
        gap: spacing.md,
        padding: spacing.xl,
    },
})
