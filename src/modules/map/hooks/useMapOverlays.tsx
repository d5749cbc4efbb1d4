import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import type { MapMarker, MapViewProps } from '@/adapters/mapView'
import type { MapPing } from '@/data/api/socialTypes'
import type { Region } from '@/domain/geo'
import { useTheme } from '@/modules/core/theme/ThemeProvider'
import { ClusterPin, HikerPin, WaypointPin } from '../components/Pins'
import { findMarkedPing, getMarkerId, selectWaypoints, splitIntoRoutes, type Track, toCoordinate } from '../tracks'
import { usePingDescriber } from './usePingDescriber'

const Z_INDEXES = { waypoint: 1, hiker: 2, selected: 3 }

/** Hikers share a trail, so only one track gets a line: the selected hiker's, else the user's, else the most recent. */
export function useMapOverlays(
    tracks: Track[],
    visibleRegion: Region,
    selectedMarkerId: string | null
): Pick<MapViewProps, 'markers' | 'routes' | 'getClusterAppearance'> {
    const { t } = useTranslation('map')
    const { accent } = useTheme().colors
    const describePing = usePingDescriber()

    return useMemo(() => {
        const selection = findMarkedPing(tracks, selectedMarkerId)
        const routeTrack = selection?.track ?? tracks.find((track) => track.isMine) ?? tracks[0]
        const tracksByPriority = routeTrack ? [routeTrack, ...tracks.filter((track) => track !== routeTrack)] : []
        const waypoints = new Set([...selectWaypoints(tracksByPriority, visibleRegion), selection?.ping])

        function createMarker(track: Track, ping: MapPing): MapMarker {
            const isLatest = ping === track.latestPing
            const isSelected = ping === selection?.ping
            const kind = isLatest ? 'hiker' : 'waypoint'
            return {
                id: getMarkerId(track, ping),
                coordinate: toCoordinate(ping),
                accessibilityLabel: t('pinLabel', describePing(track, ping)),
                isClusterable: isLatest && !isSelected,
                zIndex: Z_INDEXES[isSelected ? 'selected' : kind],
                renderContent: (requestRedraw) =>
                    isLatest ? (
                        <HikerPin
                            hiker={track.hiker}
                            color={track.color}
                            isSelected={isSelected}
                            onPhotoLoad={requestRedraw}
                        />
                    ) : (
                        <WaypointPin color={track.color} isSelected={isSelected} />
                    ),
            }
        }

        return {
            markers: tracks.flatMap((track) => {
                const earlierPings = track.earlierPings.filter((ping) => waypoints.has(ping))
                return [track.latestPing, ...earlierPings].map((ping) => createMarker(track, ping))
            }),
            routes: (routeTrack ? splitIntoRoutes(routeTrack) : []).map((coordinates, index) => ({
                id: `route-${index}`,
                color: accent,
                coordinates,
            })),
            getClusterAppearance: (count) => ({
                accessibilityLabel: t('hikerCount', { count }),
                renderContent: () => <ClusterPin hikerCount={count} />,
            }),
        }
    }, [tracks, visibleRegion, selectedMarkerId, describePing, accent, t])
}
