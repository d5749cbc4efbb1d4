import type { ReactElement } from 'react'
import type { RefreshControlProps } from 'react-native'
import { useAccount } from '../session/useAccount'
import { useRefreshControl } from './useRefreshControl'

/** Returns the `refreshControl` of a list of local records: a pull runs a sync. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
    const { sync } = useAccount()
    return useRefreshControl(() => sync.syncNow())
}
