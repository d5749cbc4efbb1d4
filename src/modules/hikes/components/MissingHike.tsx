import { router, Stack } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { ScrollContent } from '@/modules/core/components/ScrollContent'

export function MissingHike() {
    const { t } = useTranslation('hikes')
    return (
        <ScrollContent>
            <Stack.Screen options={{ title: '', headerRight: () => null }} />
            <EmptyState
                icon="map-marker-question-outline"
                tone="neutral"
                title={t('detail.missingTitle')}
                message={t('detail.missingMessage')}
                action={{ label: t('detail.openRecentlyDeleted'), onPress: () => router.replace('/recently-deleted') }}
            />
        </ScrollContent>
    )
}
