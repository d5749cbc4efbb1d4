import { useKeepAwake } from 'expo-keep-awake'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import type { SyncStatus } from '@/data/sync/status'
import { Card } from '@/modules/core/components/Card'
import { IconTile } from '@/modules/core/components/IconTile'
import { ProgressBar } from '@/modules/core/components/ProgressBar'
import { Text } from '@/modules/core/components/Text'
import { formatTimestamp } from '@/modules/core/formatting/dates'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { useSyncStatus } from '@/modules/core/session/useSyncStatus'
import { useSyncSummary } from '@/modules/core/session/useSyncSummary'

export function SyncStatusCard() {
    const { t } = useTranslation('sync')
    const { lastFailure, lastSyncedAt, photoCount, photoUpload } = useSyncStatus()
    const { phase, icon, tone } = useSyncSummary()
    const isOnline = useIsOnline()
    const interruption = isOnline ? lastFailure : 'offline'
    const isInterruptionShown = interruption !== null && phase !== 'failed' && photoUpload === null

    return (
        <Card style={styles.card}>
            <IconTile name={icon} tone={tone} size={64} />
            <View role="status" aria-live="polite" style={styles.text}>
                <Text variant="title" role="heading" align="center">
                    {t(`headline.${phase}`)}
                </Text>
                <Text variant="callout" color="textSecondary" align="center">
                    {t(`explanation.${isInterruptionShown ? interruption : phase}`)}
                </Text>
            </View>
            {photoUpload && photoCount > 0 && <PhotoProgress upload={photoUpload} remainingCount={photoCount} />}
            <Text variant="caption" color="textSecondary" align="center">
                {lastSyncedAt ? t('lastSynced', { time: formatTimestamp(lastSyncedAt) }) : t('neverSynced')}
            </Text>
        </Card>
    )
}

type PhotoProgressProps = { upload: NonNullable<SyncStatus['photoUpload']>; remainingCount: number }

/** Keeps the display on while mounted, because the operating system suspends uploads when the phone locks. */
function PhotoProgress({ upload, remainingCount }: PhotoProgressProps) {
    const { t } = useTranslation('sync')
    useKeepAwake(undefined, { suppressDeactivateWarnings: true })
    const total = upload.uploadedCount + remainingCount
    const label = t('photoProgress', { current: upload.uploadedCount + 1, total })
    return (
        <View style={styles.progress}>
            <Text variant="label" isTabular>
                {label}
            </Text>
            <ProgressBar label={label} progress={(upload.uploadedCount + upload.fraction) / total} />
            <Text variant="caption" color="textSecondary">
                {t('screenStaysOn')}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', padding: spacing.xl, paddingTop: spacing.xxl },
    text: { gap: spacing.xs },
    progress: { alignSelf: 'stretch', gap: spacing.sm, paddingVertical: spacing.xs },
})
