import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import type { MapPing } from '@/data/api/socialTypes'
import { deleteAllPings, deletePing } from '@/data/locations/deletePings'
import { useConfirm } from '@/modules/core/components/ConfirmProvider'
import { formatTimestamp } from '@/modules/core/formatting/dates'
import { playHaptic } from '@/modules/core/haptics'
import { useErrorDialog } from '@/modules/core/hooks/useErrorDialog'
import { useAccount } from '@/modules/core/session/useAccount'
import { useServerMutation } from '@/modules/core/session/useServerMutation'
import { RECORDING_STATUS_QUERY_KEY } from './useSharingState'

interface PingDeletion {
    /** Asks for confirmation, then deletes `target`. A failure opens a dialog. */
    requestDeletion: (target: MapPing | 'all') => Promise<void>
    isPending: boolean
}

export function usePingDeletion(): PingDeletion {
    const { t } = useTranslation(['map', 'common'])
    const account = useAccount()
    const queryClient = useQueryClient()
    const confirm = useConfirm()
    const showError = useErrorDialog()

    const mutation = useServerMutation(
        (_api, target: MapPing | 'all') =>
            target === 'all' ? deleteAllPings(account) : deletePing(account, target.id),
        {
            onSuccess: () => playHaptic('success'),
            onError: showError,
            onSettled: () => queryClient.invalidateQueries({ queryKey: RECORDING_STATUS_QUERY_KEY }),
        }
    )

    async function requestDeletion(target: MapPing | 'all'): Promise<void> {
        const text =
            target === 'all'
                ? { title: t('deletion.allTitle'), message: t('deletion.allMessage') }
                : {
                      title: t('deletion.oneTitle'),
                      message: t('deletion.oneMessage', { time: formatTimestamp(target.recordedAt) }),
                  }
        const isConfirmed = await confirm({ ...text, confirmLabel: t('common:actions.delete'), isDestructive: true })
        if (isConfirmed) mutation.mutate(target)
    }

    return { requestDeletion, isPending: mutation.isPending }
}
