import { type ReactElement, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useIsOnline } from '../session/useIsOnline'
import { useTheme } from '../theme/ThemeProvider'

/** Returns the `refreshControl` of a list. Its spinner shows only for a pull, not for a background refetch. */
export function useRefreshControl(refresh: () => Promise<unknown>): ReactElement<RefreshControlProps> {
    const { colors } = useTheme()
    const isOnline = useIsOnline()
    const [isRefreshing, setIsRefreshing] = useState(false)

    function handleRefresh() {
        // Offline, react-query pauses a refetch, whose promise then stays pending until the reconnection.
        if (!isOnline) return
        setIsRefreshing(true)
        refresh()
            .catch(console.warn)
            .finally(() => setIsRefreshing(false))
    }

    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
        />
    )
}
