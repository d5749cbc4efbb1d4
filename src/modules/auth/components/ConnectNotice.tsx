import { useTranslation } from 'react-i18next'
import { Notice } from '@/modules/core/components/Notice'

export function ConnectNotice() {
    const { t } = useTranslation('auth')
    return <Notice tone="pending" icon="cloud-off-outline" title={t('offline.title')} message={t('offline.message')} />
}
