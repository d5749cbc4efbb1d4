import { useTranslation } from 'react-i18next'
import { EmptyState } from './EmptyState'

export function OfflineState({ message }: { message?: string }) {
    const { t } = useTranslation()
    return (
        <EmptyState
            icon="cloud-off-outline"
            tone="neutral"
            title={t('offline.title')}
            message={message ?? t('offline.message')}
        />
    )
}
