import { useTranslation } from 'react-i18next'
import { describeError } from '../formatting/describeError'
import { useMessageDialog } from './useMessageDialog'

/** Returns a function that reports a failed action in a dialog, for a control that has no inline error message. */
export function useErrorDialog(): (error: unknown) => void {
    const { t } = useTranslation('navigation')
    const showMessage = useMessageDialog()
    return (error) => showMessage(t('actionError.title'), describeError(error))
}
