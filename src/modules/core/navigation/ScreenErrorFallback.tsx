import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ActionBar } from '../components/ActionBar'
import { Button } from '../components/Button'
import { EmptyState } from '../components/EmptyState'
import { Screen } from '../components/Screen'

/** Replaces a screen that threw while rendering. The tab bar and the other screens keep working. */
export function ScreenErrorFallback({ retry }: { retry: () => unknown }) {
    const { t } = useTranslation(['navigation', 'common'])
    return (
        <Screen>
            <EmptyState
                icon="alert-circle-outline"
                tone="pending"
                title={t('screenError.title')}
                message={t('screenError.message')}
                action={{ label: t('common:actions.retry'), icon: 'refresh', onPress: retry }}
            />
            {router.canGoBack() && (
                <ActionBar>
                    <Button variant="plain" label={t('screenError.goBack')} onPress={router.back} />
                </ActionBar>
            )}
        </Screen>
    )
}
