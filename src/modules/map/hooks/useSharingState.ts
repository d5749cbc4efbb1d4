import { useQuery } from '@tanstack/react-query'
import type { LocationAccess } from '@/adapters/location'
import { getRecordingStatus, type RecordingStatus } from '@/data/locations/pingQueue'
import { LOCAL_QUERY_KEY } from '@/modules/core/session/queryClient'
import { useAdapters } from '@/modules/core/session/useAdapters'
import { useLocalQuery } from '@/modules/core/session/useLocalQuery'
import { usePrivacy } from '@/modules/core/session/usePrivacy'

export const LOCATION_ACCESS_QUERY_KEY = ['locationAccess'] as const
const RECORDING_STATUS_KEY = 'recordingStatus'
export const RECORDING_STATUS_QUERY_KEY = [...LOCAL_QUERY_KEY, RECORDING_STATUS_KEY] as const

export interface SharingState {
    /** `blocked` means that sharing is on, but this phone has no access to its location. */
    mode: 'off' | 'paused' | 'blocked' | 'recording'
    access: LocationAccess | undefined
    status: RecordingStatus | undefined
}

export function useSharingState(): SharingState {
    const { location } = useAdapters()
    const { sharingEnabled } = usePrivacy()
    const { data: status } = useLocalQuery([RECORDING_STATUS_KEY], getRecordingStatus)
    // Refetched on foreground, which picks up a change made in the system settings.
    const { data: access } = useQuery({
        queryKey: LOCATION_ACCESS_QUERY_KEY,
        queryFn: () => location.getAccess(),
        networkMode: 'always',
    })

    if (!sharingEnabled) return { mode: 'off', access, status }
    if (status?.isPaused) return { mode: 'paused', access, status }
    return { mode: access === undefined || access === 'granted' ? 'recording' : 'blocked', access, status }
}
