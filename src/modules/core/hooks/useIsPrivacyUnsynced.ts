import { keepPreviousData } from '@tanstack/react-query'
import { hasOutboxItem } from '@/db/outbox/items'
import { useLocalQuery } from '../session/useLocalQuery'
import { useSyncStatus } from '../session/useSyncStatus'

/** Whether the server has yet to receive a change of the privacy settings, so that others see the previous ones. */
export function useIsPrivacyUnsynced(): boolean {
    // A push empties the outbox without invalidating local queries, so the count is part of the key.
    const changeCount = useSyncStatus((status) => status.changeCount)
    const { data } = useLocalQuery(
        ['isPrivacyUnsynced', changeCount],
        (database) => hasOutboxItem(database, 'privacy', database.userId),
        { placeholderData: keepPreviousData, staleTime: 0 }
    )
    return data === true
}
