import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../components/EmptyState'
import { Screen } from '../components/Screen'
import { useAccountState } from '../session/useAccountManager'

export function NotFoundScreen() {
    const { t } = useTranslation('navigation')
    const homePath = useAccountState().status === 'signedIn' ? '/' : '/welcome'
    return (
        <Screen>
            <EmptyState
                icon="sign-direction"
                title={t('notFound.title')}
                message={t('notFound.message')}
                action={{ label: t('notFound.action'), onPress: () => router.dismissTo(homePath) }}
            />
        </Screen>
    )
}
