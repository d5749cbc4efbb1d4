import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useConfirm } from '@/modules/core/components/ConfirmProvider'
import { OverflowMenu } from '@/modules/core/components/OverflowMenu'
import { useErrorDialog } from '@/modules/core/hooks/useErrorDialog'
import { useAccount } from '@/modules/core/session/useAccount'

export function SyncMenu() {
    const { t } = useTranslation('sync')
    const { sync } = useAccount()
    const confirm = useConfirm()
    const showError = useErrorDialog()

    async function confirmRepair() {
        const isConfirmed = await confirm({
            title: t('repair.confirmTitle'),
            message: t('repair.confirmMessage'),
            confirmLabel: t('repair.confirm'),
        })
        if (isConfirmed) await sync.repair().catch(showError)
    }

    return (
        <OverflowMenu
            title={t('title')}
            items={[
                {
                    label: t('recentlyDeleted.title'),
                    description: t('recentlyDeleted.description'),
                    icon: 'delete-restore',
                    onPress: () => router.navigate('/recently-deleted'),
                },
                {
                    label: t('repair.label'),
                    description: t('repair.description'),
                    icon: 'wrench-outline',
                    onPress: confirmRepair,
                },
            ]}
        />
    )
}
