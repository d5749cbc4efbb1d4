import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { startLocationRecorder } from '@/data/locations/recorder'
import { sendQueuedPings } from '@/data/locations/sendQueuedPings'
import { useAccount } from '@/modules/core/session/useAccount'
import { useAdapters } from '@/modules/core/session/useAdapters'
import { PINGS_KEY, refreshServerQueries } from '../serverCache'
import { RECORDING_STATUS_QUERY_KEY, useSharingState } from './useSharingState'

export function useLocationRecording(): void {
    const { appState, location } = useAdapters()
    const account = useAccount()
    const queryClient = useQueryClient()
    const isRecording = useSharingState().mode === 'recording'

    useEffect(
        () =>
            account.sync.registerStep(async () => {
                if (!(await sendQueuedPings(account, appState))) return
                void queryClient.invalidateQueries({ queryKey: RECORDING_STATUS_QUERY_KEY })
                void refreshServerQueries(queryClient, PINGS_KEY)
            }),
        [account, appState, queryClient]
    )

    useEffect(() => {
        if (!isRecording) return
        function onPingRecorded(): void {
            void queryClient.invalidateQueries({ queryKey: RECORDING_STATUS_QUERY_KEY })
            void account.sync.syncDueItems()
        }
        return startLocationRecorder({ database: account.database, appState, location, onPingRecorded })
    }, [account, appState, isRecording, location, queryClient])
}
