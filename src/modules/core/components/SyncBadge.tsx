import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { sizes } from '@/constants/layout'
import { useSyncSummary } from '../session/useSyncSummary'
import { Pill } from './Pill'
import { Touchable } from './Touchable'

/** Shows the sync phase and the count of unsynced items, and opens the Sync screen. */
export function SyncBadge() {
    const { t } = useTranslation('sync')
    const { label, icon, tone } = useSyncSummary()
    return (
        <Touchable
            aria-label={t('badge.label', { label })}
            onPress={() => router.navigate('/sync')}
            style={styles.target}
        >
            <Pill label={label} icon={icon} tone={tone} />
        </Touchable>
    )
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
})
