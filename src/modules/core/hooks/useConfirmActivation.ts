import { useTranslation } from 'react-i18next'
import type { Hike } from '@/domain/records'
import { useConfirm } from '../components/ConfirmProvider'

/** Returns a function that asks whether `activeHike` may move back to planned, so that another hike can be active. */
export function useConfirmActivation(): (activeHike: Hike) => Promise<boolean> {
    const { t } = useTranslation()
    const confirm = useConfirm()
    return (activeHike) =>
        confirm({
            title: t('activation.title'),
            message: t('activation.message', { name: activeHike.name }),
            confirmLabel: t('activation.confirm'),
            cancelLabel: t('activation.cancel'),
        })
}
