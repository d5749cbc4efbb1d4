import { useTranslation } from 'react-i18next'
import type { Hike, HikeStatus } from '@/domain/records'
import { type MenuItem, OverflowMenu } from '@/modules/core/components/OverflowMenu'
import { useExportHike } from '@/modules/core/hooks/useExportHike'
import type { HikeActions } from '../hooks/useHikeActions'
import { openHike, openHikeEditor } from '../routes'

export function HikeMenu({ hike, actions }: { hike: Hike; actions: HikeActions }) {
    const { t } = useTranslation('hikes')
    const exportHike = useExportHike()
    const completeItem: MenuItem = { label: t('menu.complete'), icon: 'flag-checkered', onPress: actions.completeHike }
    const statusItems: Record<HikeStatus, MenuItem[]> = {
        planned: [{ label: t('menu.start'), icon: 'hiking', onPress: actions.activateHike }, completeItem],
        active: [completeItem],
        completed: [{ label: t('menu.reopen'), icon: 'restore', onPress: actions.activateHike }],
    }

    return (
        <OverflowMenu
            title={hike.name}
            items={[
                { label: t('menu.edit'), icon: 'pencil-outline', onPress: () => openHikeEditor(hike.id) },
                ...statusItems[hike.status],
                { label: t('menu.import'), icon: 'tray-arrow-down', onPress: () => openHike(hike.id, 'import') },
                { label: t('menu.export'), icon: 'tray-arrow-up', onPress: () => exportHike(hike) },
                {
                    label: t('menu.delete'),
                    icon: 'trash-can-outline',
                    isDestructive: true,
                    onPress: actions.deleteHike,
                },
            ]}
        />
    )
}
