import { useSyncExternalStore } from 'react'
import type { SyncStatus } from '@/data/sync/status'
import { useAccount } from './useAccount'

/** The status changes with every upload progress event: pass `select` to re-render only when a primitive changes. */
export function useSyncStatus(): SyncStatus
export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value
export function useSyncStatus(select = (status: SyncStatus): unknown => status): unknown {
    const { sync } = useAccount()
    return useSyncExternalStore(sync.subscribe, () => select(sync.getStatus()))
}
