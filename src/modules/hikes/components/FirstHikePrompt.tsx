import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '@/constants/layout'
import { Button } from '@/modules/core/components/Button'
import { Hero } from '@/modules/core/components/Hero'
import { HeroSkeleton, Skeleton } from '@/modules/core/components/Skeleton'
import { Text } from '@/modules/core/components/Text'
import { useSyncStatus } from '@/modules/core/session/useSyncStatus'
import { useTheme } from '@/modules/core/theme/ThemeProvider'
import { openHikeEditor } from '../routes'

export function FirstHikePrompt() {
    const { t } = useTranslation('hikes')
    const { colors } = useTheme()
    const { lastSyncedAt, isSyncing } = useSyncStatus()

    // Until the first pull ends, an empty database does not mean an empty logbook.
    if (lastSyncedAt === null && isSyncing) {
        return (
            <Skeleton>
                <HeroSkeleton />
            </Skeleton>
        )
    }
    return (
        <View style={styles.container}>
            <Hero ridgeHeight={240} style={styles.hero}>
                <View style={styles.message}>
                    <View style={styles.blazes}>
                        <View style={[styles.blaze, styles.upperBlaze, { backgroundColor: colors.heroAction }]} />
                        <View style={[styles.blaze, { backgroundColor: colors.heroAction }]} />
                    </View>
                    <Text variant="title" color="onHero" role="heading" align="center">
                        {t('list.emptyTitle')}
                    </Text>
                    <Text variant="callout" color="onHeroSecondary" align="center">
                        {t('list.emptyMessage')}
                    </Text>
                </View>
                <Button variant="hero" icon="plus" label={t('list.addFirst')} onPress={openHikeEditor} />
            </Hero>
            <Text variant="caption" color="textSecondary" align="center">
                {t(lastSyncedAt === null ? 'list.notRestoredFootnote' : 'list.emptyFootnote')}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, gap: spacing.md },
    hero: { flexGrow: 1 },
    message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
    blazes: { gap: 6, marginBottom: spacing.lg },
    blaze: { width: 20, height: 44, borderRadius: radii.sm / 2 },
    upperBlaze: { marginLeft: 14 },
})
