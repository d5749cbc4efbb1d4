import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { searchDayLogs } from '@/db/queries/search'
import { splitTerms } from '@/domain/searchTerms'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { GroupItem } from '@/modules/core/components/GroupItem'
import { QueryState } from '@/modules/core/components/QueryState'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useToday } from '@/modules/core/session/useToday'
import { usePagedList } from '../hooks/usePagedList'
import { SearchResultRow } from './SearchResultRow'

type Props = {
    text: string
    /** Null searches all hikes. */
    hikeId: string | null
}

/** Memoized, so that a keystroke renders the search field before its deferred results. */
export const SearchResults = memo(function SearchResults({ text, hikeId }: Props) {
    const { t } = useTranslation(['history', 'common'])
    const today = useToday()
    const contentStyle = useContentStyle()
    const terms = splitTerms(text)
    const { query, loadNextPage } = usePagedList(['search', terms, hikeId], (database, page) =>
        searchDayLogs(database, { terms, hikeId, ...page })
    )

    function renderEmptyState() {
        if (terms.length === 0)
            return <EmptyState icon="text-search" title={t('search.promptTitle')} message={t('search.promptMessage')} />
        if (query.isPlaceholderData) return null
        return (
            <EmptyState
                icon="magnify"
                tone="neutral"
                title={t('common:noMatches', { query: text.trim() })}
                message={t('search.noMatchesMessage')}
            />
        )
    }

    return (
        <QueryState query={query}>
            {(results) => (
                <FlatList
                    data={results}
                    keyExtractor={(result) => result.id}
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode="on-drag"
                    windowSize={5}
                    onEndReached={loadNextPage}
                    // Without flexGrow an empty state stays at the top, above the keyboard.
                    contentContainerStyle={[contentStyle, { flexGrow: 0 }]}
                    ListEmptyComponent={renderEmptyState()}
                    renderItem={({ item, index }) => (
                        <GroupItem index={index} count={results.length}>
                            <SearchResultRow
                                result={item}
                                terms={terms}
                                today={today}
                                showsHikeName={hikeId === null}
                            />
                        </GroupItem>
                    )}
                />
            )}
        </QueryState>
    )
})
