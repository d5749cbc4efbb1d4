import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

/** Whether the phone has a network connection. A request can still fail while this is true. */
export function useIsOnline(): boolean {
    return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
}
