import { useTranslation } from 'react-i18next'
import { getUnsyncedSummary } from '@/db/outbox/summary'
import { useConfirm } from '@/modules/core/components/ConfirmProvider'
import { useErrorDialog } from '@/modules/core/hooks/useErrorDialog'
import { useAccount } from '@/modules/core/session/useAccount'
import { useAccountManager } from '@/modules/core/session/useAccountManager'
import { useIsOnline } from '@/modules/core/session/useIsOnline'

/** Returns a function that signs out after a confirmation, which lists what is only on this phone. */
export function useSignOut(): () => void {
    const { t } = useTranslation('settings')
    const accountManager = useAccountManager()
    const { database } = useAccount()
    const isOnline = useIsOnline()
    const confirm = useConfirm()
    const showError = useErrorDialog()

    async function confirmAndSignOut() {
        const { changeCount, photoCount, draftCount } = await getUnsyncedSummary(database)
        const items = [
            changeCount > 0 && t('signOut.changes', { count: changeCount }),
            photoCount > 0 && t('signOut.photos', { count: photoCount }),
            draftCount > 0 && t('signOut.drafts', { count: draftCount }),
        ]
            .filter(Boolean)
            .join(', ')
        const hasUnsyncedData = items !== ''
        const message = hasUnsyncedData ? t('signOut.unsynced', { items }) : t('signOut.backedUp')
        const isConfirmed = await confirm({
            title: t(hasUnsyncedData ? 'signOut.unsyncedTitle' : 'signOut.title'),
            message: isOnline ? message : `${message}\n\n${t('signOut.offline')}`,
            confirmLabel: t(hasUnsyncedData ? 'signOut.confirmUnsynced' : 'signOut.label'),
            isDestructive: hasUnsyncedData || !isOnline,
        })
        if (isConfirmed) await accountManager.signOut()
    }

    return () => void confirmAndSignOut().catch(showError)
}
