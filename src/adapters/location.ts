import type { Position } from '@/domain/locationSharing'

/** `undetermined` means that `requestAccess` can still show the system prompt. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'servicesDisabled'

/** Foreground ("while using") positioning at GPS accuracy. */
export interface LocationAdapter {
    getAccess(): Promise<LocationAccess>
    requestAccess(): Promise<LocationAccess>
    /** Opens the system screen where the user can grant access. */
    openSettings(): Promise<void>
    /** Starts the receiver and resolves to the function that stops it. Rejects without access. */
    watchPosition(listener: (position: Position) => void): Promise<() => void>
}
