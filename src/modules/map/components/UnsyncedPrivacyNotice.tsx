import { useTranslation } from 'react-i18next'
import { hasOutboxItem } from '@/db/outbox/items'
import { Notice } from '@/modules/core/components/Notice'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { useLocalQuery } from '@/modules/core/session/useLocalQuery'
import { useSyncStatus } from '@/modules/core/session/useSyncStatus'

/** Says that others still see the previous settings while a change cannot reach the server. */
export function UnsyncedPrivacyNotice() {
    const { t } = useTranslation('map')
    const isOnline = useIsOnline()
    const { lastSyncedAt, lastFailure } = useSyncStatus()
    const { data: isUnsynced } = useLocalQuery(['isPrivacyUnsynced', lastSyncedAt], (database) =>
        hasOutboxItem(database, 'privacy', database.userId)
    )
    if (!isUnsynced || (isOnline && lastFailure === null)) return null
    return <Notice tone="pending" icon="cloud-off-outline" message={t('sharing.unsyncedChange')} />
}
