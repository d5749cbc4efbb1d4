import { router } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sizes, spacing } from '@/constants/layout'
import { Button } from '@/modules/core/components/Button'
import { Icon } from '@/modules/core/components/Icon'
import { Reveal } from '@/modules/core/components/Reveal'
import { Text } from '@/modules/core/components/Text'
import { useAccountState } from '@/modules/core/session/useAccountManager'
import { useTheme } from '@/modules/core/theme/ThemeProvider'
import { TrailScene } from '../components/TrailScene'
import { Wordmark } from '../components/Wordmark'

const FEATURES = [
    { key: 'offline', icon: 'notebook-edit-outline' },
    { key: 'backup', icon: 'cloud-check-outline' },
    { key: 'sharing', icon: 'campfire' },
] as const

export function WelcomeScreen() {
    const { t } = useTranslation('auth')
    const { colors } = useTheme()
    const insets = useSafeAreaInsets()
    const state = useAccountState()
    const hasJustSignedOut = state.status === 'signedOut' && state.reason !== undefined

    useEffect(() => {
        if (hasJustSignedOut) router.navigate('/sign-in')
    }, [hasJustSignedOut])

    return (
        <ScrollView style={{ backgroundColor: colors.hero }} contentContainerStyle={styles.screen} bounces={false}>
            <View style={[styles.scene, { paddingTop: insets.top + spacing.xl, minHeight: insets.top + 220 }]}>
                <TrailScene />
                <Wordmark />
            </View>
            <Reveal fromOffsetY={12} style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
                <Text variant="largeTitle" color="onHero" role="heading">
                    {t('welcome.headline')}
                </Text>
                <View style={styles.features}>
                    {FEATURES.map(({ key, icon }) => (
                        <View key={key} style={styles.feature}>
                            <Icon name={icon} color="onHeroSecondary" />
                            <Text variant="callout" color="onHeroSecondary" style={styles.featureText}>
                                {t(`welcome.${key}`)}
                            </Text>
                        </View>
                    ))}
                </View>
                <View style={styles.actions}>
                    <Button variant="hero" label={t('welcome.signUp')} onPress={() => router.navigate('/sign-up')} />
                    <Button
                        variant="plainHero"
                        label={t('welcome.signIn')}
                        onPress={() => router.navigate('/sign-in')}
                    />
                </View>
            </Reveal>
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    screen: { flexGrow: 1 },
    scene: { flexGrow: 1, paddingHorizontal: spacing.xxl },
    content: {
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        alignSelf: 'center',
        gap: spacing.xl,
        paddingHorizontal: spacing.xxl,
    },
    features: { gap: spacing.md },
    feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    featureText: { flex: 1 },
    actions: { gap: spacing.xs, paddingTop: spacing.sm },
})
