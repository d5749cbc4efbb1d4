import { router, useNavigation } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { deleteRecord } from '@/db/repositories/deletions'
import { setHikeStatus } from '@/db/repositories/hikes'
import type { Hike, HikeStatus } from '@/domain/records'
import { useConfirm } from '@/modules/core/components/ConfirmProvider'
import { useErrorDialog } from '@/modules/core/hooks/useErrorDialog'
import { useLocalMutation } from '@/modules/core/session/useLocalMutation'
import { useHikeWrite } from './useHikeWrite'

export type HikeActions = Record<'activateHike' | 'completeHike' | 'deleteHike', () => Promise<void>>

export function useHikeActions({ id, name }: Hike): HikeActions {
    const { t } = useTranslation(['hikes', 'common'])
    const navigation = useNavigation()
    const confirm = useConfirm()
    const showError = useErrorDialog()
    const writeHike = useHikeWrite(id)
    const deletion = useLocalMutation((database) => deleteRecord(database, 'hike', id))

    async function changeStatus(status: HikeStatus) {
        await writeHike((database, options) => setHikeStatus(database, id, status, options)).catch(showError)
    }

    async function completeHike() {
        const isConfirmed = await confirm({
            title: t('complete.title'),
            message: t('complete.message', { name }),
            confirmLabel: t('complete.confirm'),
        })
        if (isConfirmed) await changeStatus('completed')
    }

    async function deleteHike() {
        const isConfirmed = await confirm({
            title: t('delete.title'),
            message: t('delete.message', { name }),
            confirmLabel: t('common:actions.delete'),
            isDestructive: true,
        })
        if (isConfirmed) await deletion.mutateAsync().then(() => navigation.isFocused() && router.back(), showError)
    }

    return { activateHike: () => changeStatus('active'), completeHike, deleteHike }
}
