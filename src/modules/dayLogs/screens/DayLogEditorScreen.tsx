import { Stack, useLocalSearchParams, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { HeaderButton } from '@/modules/core/components/HeaderButton'
import { QueryState } from '@/modules/core/components/QueryState'
import { Screen } from '@/modules/core/components/Screen'
import { SkeletonBlock } from '@/modules/core/components/Skeleton'
import { useEditorSource } from '@/modules/core/editing/useEditorSource'
import { useProfile } from '@/modules/core/session/useProfile'
import { DayLogEditor } from '../components/DayLogEditor'
import { type EditorParams, loadEditorSource } from '../loadEditorSource'

export function DayLogEditorScreen() {
    const { t } = useTranslation(['dayLogs', 'common'])
    const router = useRouter()
    const { hikeId, date, dayLogId } = useLocalSearchParams<EditorParams>()
    const params = { hikeId, date, dayLogId }
    const { distanceUnit } = useProfile()
    const query = useEditorSource(['dayLog', params], (database) => loadEditorSource(database, params, distanceUnit))

    if (query.data) return <DayLogEditor key={query.data.dayLogId} source={query.data} />

    const skeleton = (
        <>
            <SkeletonBlock height={118} />
            <SkeletonBlock height={210} />
            <SkeletonBlock height={136} />
        </>
    )
    return (
        <Screen>
            <Stack.Screen
                options={{
                    title: query.isPending ? '' : t('editor.fallbackTitle'),
                    headerLeft: () => <HeaderButton label={t('common:actions.cancel')} onPress={router.back} />,
                }}
            />
            <QueryState query={query} skeleton={skeleton}>
                {() => (
                    <EmptyState
                        icon="calendar-remove-outline"
                        title={t('editor.notFound')}
                        message={t('editor.notFoundMessage')}
                        action={{
                            label: t('editor.openRecentlyDeleted'),
                            onPress: () => router.replace('/recently-deleted'),
                        }}
                    />
                )}
            </QueryState>
        </Screen>
    )
}
