import { useTranslation } from 'react-i18next'
import { hasOutboxItem } from '@/db/outbox/items'
import { Notice } from '@/modules/core/components/Notice'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { useLocalQuery } from '@/modules/core/session/useLocalQuery'
import { useSyncStatus } from '@/modules/core/session/useSyncStatus'

/** Says that others still see the previous settings, until the server has the change. */
export function UnsyncedPrivacyNotice() {
    const { t } = useTranslation('map')
    const isOnline = useIsOnline()
    const pendingCount = useSyncStatus((status) => status.pendingCount)
    const hasSyncFailed = useSyncStatus((status) => status.lastFailure !== null || status.failedCount > 0)
    const { data: isUnsynced } = useLocalQuery(['isPrivacyUnsynced', pendingCount], (database) =>
        hasOutboxItem(database, 'privacy', database.userId)
    )
    if (!isUnsynced || (isOnline && !hasSyncFailed)) return null
    return <Notice tone="pending" icon="cloud-off-outline" message={t('sharing.unsyncedChange')} />
}
