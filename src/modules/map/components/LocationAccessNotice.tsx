import { useTranslation } from 'react-i18next'
import type { LocationAccess } from '@/adapters/location'
import { Notice } from '@/modules/core/components/Notice'
import { useAdapters } from '@/modules/core/session/useAdapters'

type Props = { access: LocationAccess; onRequestAccess: () => void }

/** Explains missing location access, and renders nothing once it is granted. */
export function LocationAccessNotice({ access, onRequestAccess }: Props) {
    const { t } = useTranslation(['map', 'common'])
    const { location } = useAdapters()
    if (access === 'granted') return null

    const action =
        access === 'undetermined'
            ? { label: t('sharing.allowAccess'), onPress: onRequestAccess }
            : { label: t('common:actions.openSettings'), onPress: () => location.openSettings() }
    return (
        <Notice
            tone="pending"
            icon="map-marker-off-outline"
            title={t(`sharing.access.${access}.title`)}
            message={t(`sharing.access.${access}.message`)}
            action={action}
        />
    )
}
