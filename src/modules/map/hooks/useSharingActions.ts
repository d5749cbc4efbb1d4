import { useMutation, useQueryClient } from '@tanstack/react-query'
import type { Database } from '@/db/database'
import { setDeviceSetting } from '@/db/repositories/deviceSettings'
import { updatePrivacy } from '@/db/repositories/privacy'
import type { Privacy } from '@/domain/records'
import { useAccount } from '@/modules/core/session/useAccount'
import { useAdapters } from '@/modules/core/session/useAdapters'
import { useLocalMutation } from '@/modules/core/session/useLocalMutation'
import { LOCATION_ACCESS_QUERY_KEY } from './useSharingState'

export interface SharingActions {
    /** Turning sharing on asks for location access first, and leaves it off if access is not granted. */
    setSharingEnabled: (isEnabled: boolean) => void
    setVisibility: (visibility: Privacy['locationVisibility']) => void
    setPaused: (isPaused: boolean) => void
    requestAccess: () => void
    hasRequestedAccess: boolean
    error: Error | null
}

export function useSharingActions(): SharingActions {
    const { location } = useAdapters()
    const { sync } = useAccount()
    const queryClient = useQueryClient()

    const write = useLocalMutation(
        (database, operation: (database: Database) => Promise<void>) => operation(database),
        {
            // A privacy change does not wait for the delay that batches logbook edits.
            onSuccess: () => void sync.syncNow(),
        }
    )
    const accessRequest = useMutation({
        mutationFn: () => location.requestAccess(),
        onSuccess: (access) => queryClient.setQueryData(LOCATION_ACCESS_QUERY_KEY, access),
    })

    function enableSharing(): void {
        write.mutate(async (database) => {
            if ((await accessRequest.mutateAsync()) !== 'granted') return
            await setDeviceSetting(database, 'isLocationPaused', false)
            await updatePrivacy(database, { sharingEnabled: true })
        })
    }

    return {
        setSharingEnabled: (isEnabled) =>
            isEnabled
                ? enableSharing()
                : write.mutate((database) => updatePrivacy(database, { sharingEnabled: false })),
        setVisibility: (locationVisibility) =>
            write.mutate((database) => updatePrivacy(database, { locationVisibility })),
        setPaused: (isPaused) => write.mutate((database) => setDeviceSetting(database, 'isLocationPaused', isPaused)),
        requestAccess: () => accessRequest.mutate(),
        hasRequestedAccess: accessRequest.isSuccess,
        error: write.error ?? accessRequest.error,
    }
}
