import { useTranslation } from 'react-i18next'
import { describeError } from '../formatting/describeError'
import { EmptyState } from './EmptyState'

type Props = { error: unknown; onRetry: () => void; title?: string }

export function ErrorState({ error, onRetry, title }: Props) {
    const { t } = useTranslation()
    return (
        <EmptyState
            icon="alert-circle-outline"
            tone="pending"
            title={title ?? t('errors.title')}
            message={describeError(error)}
            action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
        />
    )
}
