import { type Coordinate, calculateDistanceM } from './geo'

export const PING_INTERVAL_MS = 15 * 60_000
export const PING_DISTANCE_M = 500

export interface Position extends Coordinate {
    accuracyM: number
}

export interface RecordedPosition extends Coordinate {
    recordedAtMs: number
}

/** Returns 0 if a ping is due by time. A `lastPing` in the future means that the clock was set back, and is due. */
export function calculatePingDelayMs(lastPing: RecordedPosition | null, nowMs: number): number {
    if (lastPing === null || lastPing.recordedAtMs > nowMs) return 0
    return Math.max(0, lastPing.recordedAtMs + PING_INTERVAL_MS - nowMs)
}

/** A displacement smaller than `position.accuracyM` is measurement noise, not movement. */
export function isPingDue(lastPing: RecordedPosition | null, position: Position, nowMs: number): boolean {
    if (lastPing === null || calculatePingDelayMs(lastPing, nowMs) === 0) return true
    return calculateDistanceM(lastPing, position) >= Math.max(PING_DISTANCE_M, position.accuracyM)
}

interface AudienceSettings {
    sharingEnabled: boolean
    locationVisibility: 'tramily' | 'broad'
    profileVisibility: 'public' | 'private'
}

/** Holders of an active share link belong to every audience except `nobody`. */
export type Audience = 'nobody' | 'tramily' | 'tramilyUntilPublic' | 'everyone'

export function getAudience({ sharingEnabled, locationVisibility, profileVisibility }: AudienceSettings): Audience {
    if (!sharingEnabled) return 'nobody'
    if (locationVisibility === 'tramily') return 'tramily'
    return profileVisibility === 'public' ? 'everyone' : 'tramilyUntilPublic'
}
