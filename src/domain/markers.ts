import { subtractMiles } from './distance'

/** Markers as stored: `startMile <= endMile`, whichever way the hiker walked. */
type StoredMarkers = { startMile: number | null; endMile: number | null; isDescending: boolean }

/** Markers as the hiker passed them. */
type WalkedMarkers = { startMarker: number | null; endMarker: number | null }

export function toWalkingOrder({ startMile, endMile, isDescending }: StoredMarkers): WalkedMarkers {
    return isDescending
        ? { startMarker: endMile, endMarker: startMile }
        : { startMarker: startMile, endMarker: endMile }
}

export function toStoredOrder({ startMarker, endMarker }: WalkedMarkers, isDescending: boolean): StoredMarkers {
    return isDescending
        ? { startMile: endMarker, endMile: startMarker, isDescending }
        : { startMile: startMarker, endMile: endMarker, isDescending }
}

/** Returns the distance between the markers in either direction, or null unless both are set. */
export function calculateMarkerDistance({ startMarker, endMarker }: WalkedMarkers): number | null {
    return startMarker === null || endMarker === null ? null : Math.abs(subtractMiles(endMarker, startMarker))
}
