import { useTranslation } from 'react-i18next'
import { Notice } from '@/modules/core/components/Notice'
import { useIsOnline } from '@/modules/core/session/useIsOnline'

/** Explains, while the phone is offline, why the screen's action is disabled. */
export function ConnectionNotice({ message }: { message?: string }) {
    const { t } = useTranslation('settings')
    if (useIsOnline()) return null
    return <Notice icon="cloud-off-outline" message={message ?? t('needsConnection')} />
}
