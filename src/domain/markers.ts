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
