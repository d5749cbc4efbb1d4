import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import type { MapMarker, MapViewProps } from '@/adapters/mapView'
import type { MapPing } from '@/data/api/socialTypes'
import type { Region } from '@/domain/geo'
import { getAvatarColor } from '@/modules/core/components/avatarStyle'
import { useTheme } from '@/modules/core/theme/ThemeProvider'
import { ClusterPin, HikerPin, WaypointPin } from '../components/Pins'
import { selectWaypoints, splitIntoRoutes, type Track, toCoordinate } from '../tracks'
import { usePingDescriber } from './usePingDescriber'

const Z_INDEXES = { waypoint: 1, hiker: 2, selected: 3 }

/** A hiker's latest ping is identified by the hiker, so that its marker and the selection move with a new ping. */
export function getMarkerId(track: Track, ping: MapPing): string {
    return ping.id === track.latestPing.id ? track.hiker.userId : ping.id
}

export function useMapOverlays(
    tracks: Track[],
    visibleRegion: Region,
    selectedMarkerId: string | null
): Pick<MapViewProps, 'markers' | 'routes' | 'getClusterAppearance'> {
    const { t } = useTranslation('map')
    const { colors, scheme } = useTheme()
    const describePing = usePingDescriber()

    return useMemo(() => {
        const waypoints = new Set(selectWaypoints(tracks, visibleRegion))
        // The avatar colors are too dark for a line on the dark map.
        const getTrackColor = (track: Track) =>
            scheme === 'dark' ? colors.accent : getAvatarColor(track.hiker.trailName)

        function createMarker(track: Track, ping: MapPing): MapMarker {
            const id = getMarkerId(track, ping)
            const isLatest = ping === track.latestPing
            const isSelected = id === selectedMarkerId
            const kind = isLatest ? 'hiker' : 'waypoint'
            return {
                id,
                coordinate: toCoordinate(ping),
                accessibilityLabel: t('pinLabel', describePing(track, ping)),
                isClusterable: isLatest && !isSelected,
                zIndex: Z_INDEXES[isSelected ? 'selected' : kind],
                renderContent: (requestRedraw) =>
                    isLatest ? (
                        <HikerPin hiker={track.hiker} isSelected={isSelected} onPhotoLoad={requestRedraw} />
                    ) : (
                        <WaypointPin color={getTrackColor(track)} isSelected={isSelected} />
                    ),
            }
        }

        return {
            markers: tracks.flatMap((track) => {
                const earlierPings = track.earlierPings.filter(
                    (ping) => waypoints.has(ping) || ping.id === selectedMarkerId
                )
                return [track.latestPing, ...earlierPings].map((ping) => createMarker(track, ping))
            }),
            routes: tracks.flatMap((track) =>
                splitIntoRoutes(track).map((coordinates, index) => ({
                    id: `${track.hiker.userId}-${index}`,
                    color: getTrackColor(track),
                    coordinates,
                }))
            ),
            getClusterAppearance: (count) => ({
                accessibilityLabel: t('hikerCount', { count }),
                renderContent: () => <ClusterPin hikerCount={count} />,
            }),
        }
    }, [tracks, visibleRegion, selectedMarkerId, describePing, colors, scheme, t])
}
