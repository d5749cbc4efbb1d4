import { Stack, useLocalSearchParams } from 'expo-router'
import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { listJournalEntries } from '@/db/queries/history'
import { QueryState } from '@/modules/core/components/QueryState'
import { Screen } from '@/modules/core/components/Screen'
import { SearchField } from '@/modules/core/components/SearchField'
import { SegmentedControl } from '@/modules/core/components/SegmentedControl'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useLocalQuery } from '@/modules/core/session/useLocalQuery'
import { SearchResults } from '../components/SearchResults'
import { indexEntries } from '../journalSearch'

const SCOPES = ['thisHike', 'allHikes'] as const
const MAX_QUERY_LENGTH = 100

export function SearchScreen() {
    const { t } = useTranslation('history')
    const { hikeId } = useLocalSearchParams<{ hikeId?: string }>()
    const contentStyle = useContentStyle()
    const [query, setQuery] = useState('')
    const [scope, setScope] = useState<(typeof SCOPES)[number]>('thisHike')
    const deferredQuery = useDeferredValue(query)
    const entries = useLocalQuery(['journalIndex'], (database) => listJournalEntries(database).then(indexEntries), {
        gcTime: 0,
    })

    return (
        <Screen>
            <Stack.Screen options={{ title: t('search.title') }} />
            <View style={[contentStyle, styles.controls]}>
                <SearchField
                    label={t('search.label')}
                    value={query}
                    onChangeText={setQuery}
                    maxLength={MAX_QUERY_LENGTH}
                    autoFocus
                />
                {hikeId ? (
                    <SegmentedControl
                        label={t('search.scope')}
                        options={SCOPES.map((value) => ({ value, label: t(`search.${value}`) }))}
                        value={scope}
                        onChange={setScope}
                    />
                ) : null}
            </View>
            <QueryState query={entries}>
                {(data) => (
                    <SearchResults
                        entries={data}
                        query={deferredQuery}
                        hikeId={hikeId && scope === 'thisHike' ? hikeId : null}
                    />
                )}
            </QueryState>
        </Screen>
    )
}

const styles = StyleSheet.create({
    controls: { flexGrow: 0, gap: spacing.sm, paddingBottom: spacing.md },
})
