import { useTranslation } from 'react-i18next'
import { Notice } from '@/modules/core/components/Notice'
import { useIsPrivacyUnsynced } from '@/modules/core/hooks/useIsPrivacyUnsynced'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { useSyncStatus } from '@/modules/core/session/useSyncStatus'

/** Says that others still see the previous settings, while a change cannot reach the server. */
export function UnsyncedPrivacyNotice() {
    const { t } = useTranslation('map')
    const isOnline = useIsOnline()
    const isUnsynced = useIsPrivacyUnsynced()
    const hasSyncFailed = useSyncStatus((status) => status.lastFailure !== null || status.failedCount > 0)
    if (!isUnsynced || (isOnline && !hasSyncFailed)) return null
    return <Notice tone="pending" icon="cloud-off-outline" message={t('sharing.unsyncedChange')} />
}
