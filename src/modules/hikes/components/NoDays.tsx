import { useTranslation } from 'react-i18next'
import type { Hike } from '@/domain/records'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { openHike } from '../routes'

export function NoDays({ hike }: { hike: Hike }) {
    const { t } = useTranslation('hikes')
    return (
        <EmptyState
            icon="notebook-outline"
            title={t('detail.noDaysTitle')}
            message={t(hike.status === 'completed' ? 'detail.noDaysCompletedMessage' : 'detail.noDaysMessage')}
            action={{ label: t('menu.import'), variant: 'plain', onPress: () => openHike(hike.id, 'import') }}
        />
    )
}
