import { useTranslation } from 'react-i18next'
import { useConfirm } from '../components/ConfirmProvider'

/** Returns a function that opens a dialog whose only button is OK. */
export function useMessageDialog(): (title: string, message: string) => void {
    const { t } = useTranslation()
    const confirm = useConfirm()
    return (title, message) => void confirm({ title, message, confirmLabel: t('actions.ok'), cancelLabel: null })
}
