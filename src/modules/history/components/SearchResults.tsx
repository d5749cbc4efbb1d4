import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { GroupItem } from '@/modules/core/components/GroupItem'
import { GroupTitle } from '@/modules/core/components/GroupLabels'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useToday } from '@/modules/core/session/useToday'
import { type IndexedEntry, searchEntries, splitTerms } from '../journalSearch'
import { SearchResultRow } from './SearchResultRow'

type Props = {
    entries: readonly IndexedEntry[]
    query: string
    /** Null searches all hikes. */
    hikeId: string | null
}

/** Memoized, so that a keystroke renders the search field before its deferred results. */
export const SearchResults = memo(function SearchResults({ entries, query, hikeId }: Props) {
    const { t } = useTranslation(['history', 'common'])
    const today = useToday()
    const contentStyle = useContentStyle()
    const terms = splitTerms(query)
    const matches = terms.length > 0 ? searchEntries(entries, terms, hikeId) : []
    const emptyState =
        terms.length > 0 ? (
            <EmptyState
                icon="magnify"
                tone="neutral"
                title={t('common:noMatches', { query: query.trim() })}
                message={t('search.noMatchesMessage')}
            />
        ) : (
            <EmptyState icon="text-search" title={t('search.promptTitle')} message={t('search.promptMessage')} />
        )

    return (
        <FlatList
            data={matches}
            keyExtractor={(entry) => entry.id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            windowSize={5}
            // Without flexGrow an empty state stays at the top, above the keyboard.
            contentContainerStyle={[contentStyle, { flexGrow: 0 }]}
            ListHeaderComponent={
                matches.length > 0 ? <GroupTitle>{t('common:dayCount', { count: matches.length })}</GroupTitle> : null
            }
            ListEmptyComponent={emptyState}
            renderItem={({ item, index }) => (
                <GroupItem index={index} count={matches.length}>
                    <SearchResultRow entry={item} terms={terms} today={today} showsHikeName={hikeId === null} />
                </GroupItem>
            )}
        />
    )
})
