import { Stack, useLocalSearchParams } from 'expo-router'
import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { Screen } from '@/modules/core/components/Screen'
import { SearchField } from '@/modules/core/components/SearchField'
import { SegmentedControl } from '@/modules/core/components/SegmentedControl'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { SearchResults } from '../components/SearchResults'

const SCOPES = ['thisHike', 'allHikes'] as const
const MAX_QUERY_LENGTH = 100

export function SearchScreen() {
    const { t } = useTranslation('history')
    const { hikeId } = useLocalSearchParams<{ hikeId?: string }>()
    const contentStyle = useContentStyle()
    const [query, setQuery] = useState('')
    const [scope, setScope] = useState<(typeof SCOPES)[number]>('thisHike')
    const deferredQuery = useDeferredValue(query)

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
            <SearchResults text={deferredQuery} hikeId={hikeId && scope === 'thisHike' ? hikeId : null} />
        </Screen>
    )
}

const styles = StyleSheet.create({
    controls: { flexGrow: 0, gap: spacing.sm, paddingBottom: spacing.md },
})
