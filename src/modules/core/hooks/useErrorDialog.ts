import { useTranslation } from 'react-i18next'
import { useConfirm } from '../components/ConfirmProvider'
import { describeError } from '../formatting/describeError'

/** Returns a function that reports a failed action in a dialog, for a control that has no place to show an error. */
export function useErrorDialog(): (error: unknown) => void {
    const { t } = useTranslation(['navigation', 'common'])
    const confirm = useConfirm()
    return (error) =>
        void confirm({
            title: t('actionError.title'),
            message: describeError(error),
            confirmLabel: t('common:actions.ok'),
            cancelLabel: null,
        })
}
