import { useCallback, useMemo, useState } from 'react'
import { fitRegion, type Region } from '@/domain/geo'
import { listRecentPings, listTrackPings, type Track, toCoordinate } from '../tracks'

/** The camera follows the pins of `hikerIds` (all pins if there are none), until a gesture fixes it at `region`. */
type CameraTarget = { hikerIds: string[] } | { region: Region }

export interface MapCamera {
    cameraRegion: Region
    visibleRegion: Region
    /** Whether the camera follows all pins. */
    isFitted: boolean
    fitAll: () => void
    fitHikers: (hikerIds: string[]) => void
    handleRegionChange: (region: Region, isGesture: boolean) => void
}

function calculateCameraRegion(tracks: Track[], hikerIds: string[]): Region {
    const targetTracks = tracks.filter((track) => hikerIds.includes(track.hiker.userId))
    if (targetTracks.length === 0) return fitRegion(tracks.flatMap(listTrackPings).map(toCoordinate))
    if (targetTracks.length === 1) return fitRegion(targetTracks.flatMap(listRecentPings).map(toCoordinate))
    return fitRegion(targetTracks.map((track) => toCoordinate(track.latestPing)))
}

export function useMapCamera(tracks: Track[]): MapCamera {
    const [target, setTarget] = useState<CameraTarget>({ hikerIds: [] })
    const [visibleRegion, setVisibleRegion] = useState<Region | null>(null)
    const cameraRegion = useMemo(
        () => ('region' in target ? target.region : calculateCameraRegion(tracks, target.hikerIds)),
        [target, tracks]
    )

    const handleRegionChange = useCallback(
        (region: Region, isGesture: boolean) => {
            setVisibleRegion(region)
            // The same object as before, so that the map does not move the camera back.
            if (isGesture) setTarget({ region: cameraRegion })
        },
        [cameraRegion]
    )

    return {
        cameraRegion,
        visibleRegion: visibleRegion ?? cameraRegion,
        isFitted: 'hikerIds' in target && target.hikerIds.length === 0,
        fitAll: useCallback(() => setTarget({ hikerIds: [] }), []),
        fitHikers: useCallback((hikerIds) => setTarget({ hikerIds }), []),
        handleRegionChange,
    }
}
