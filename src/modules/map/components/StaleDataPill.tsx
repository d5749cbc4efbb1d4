import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radii, shadows } from '@/constants/layout'
import { Pill } from '@/modules/core/components/Pill'
import { formatTimestamp } from '@/modules/core/formatting/dates'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import type { TracksQuery } from '../hooks/useTracks'

/** Dates the pins while they cannot be refreshed, and renders nothing otherwise. */
export function StaleDataPill({ query }: { query: TracksQuery }) {
    const { t } = useTranslation('map')
    const isOnline = useIsOnline()
    if (query.data === undefined || (isOnline && !query.error)) return null
    return (
        <View role="status" style={styles.frame}>
            <Pill
                tone="pending"
                icon="cloud-off-outline"
                label={t('lastUpdated', { time: formatTimestamp(query.dataUpdatedAt) })}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    frame: { alignSelf: 'center', borderRadius: radii.full, boxShadow: shadows.raised },
})
