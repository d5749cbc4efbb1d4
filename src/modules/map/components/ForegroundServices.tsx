import { useLiveUpdates } from '../hooks/useLiveUpdates'
import { useLocationRecording } from '../hooks/useLocationRecording'

/** Runs location sharing and live updates for the signed-in account. Mount it once. */
export function ForegroundServices() {
    useLocationRecording()
    useLiveUpdates()
    return null
}
