import type { MapHiker, MapPing, PingList } from '@/data/api/socialTypes'
import { type Coordinate, calculateDistanceM, calculateRegionWidthM, isNearRegion, type Region } from '@/domain/geo'
import { type GroupFilter, isInTimeWindow, type TimeFilter } from '@/domain/mapFilters'
import { assignDistinctColors, getAvatarColor } from '@/modules/core/components/avatarStyle'

/** Consecutive pings that are farther apart belong to separate routes. */
const MAX_ROUTE_GAP_M = 400_000
const MAX_UNTHINNED_WAYPOINT_COUNT = 20
const WAYPOINTS_PER_REGION_WIDTH = 14
const RECENT_TRACK_DURATION_MS = 7 * 24 * 3_600_000

/** One hiker's pings in the current filters. */
export interface Track {
    hiker: MapHiker
    isMine: boolean
    color: string
    latestPing: MapPing
    /** Newest first. */
    earlierPings: MapPing[]
}

export interface MapFilters {
    group: GroupFilter
    time: TimeFilter
}

export function toCoordinate({ lat, lng }: MapPing): Coordinate {
    return { latitude: lat, longitude: lng }
}

export function listTrackPings(track: Track): MapPing[] {
    return [track.latestPing, ...track.earlierPings]
}

/** A hiker's latest ping is identified by the hiker, so that its marker and the selection move with a new ping. */
export function getMarkerId(track: Track, ping: MapPing): string {
    return ping.id === track.latestPing.id ? track.hiker.userId : ping.id
}

export function findMarkedPing(tracks: Track[], markerId: string | null): { track: Track; ping: MapPing } | null {
    for (const track of tracks) {
        const ping = listTrackPings(track).find((candidate) => getMarkerId(track, candidate) === markerId)
        if (ping) return { track, ping }
    }
    return null
}

/** The viewer comes first and so keeps their own color. The order is independent of pings, so colors are stable. */
function listNamesInColorOrder(hikers: MapHiker[], viewerId: string): string[] {
    const getSortKey = ({ userId }: MapHiker) => (userId === viewerId ? '' : userId)
    return [...hikers]
        .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
        .map(({ trailName }) => trailName)
}

/** Returns the most recently located hiker first. `pingList` can be a response for wider filters. */
export function buildTracks(pingList: PingList, filters: MapFilters, viewerId: string, nowMs: number): Track[] {
    const isInGroup = (hiker: MapHiker) =>
        filters.group === 'following' || hiker.userId === viewerId || hiker.isTramily || hiker.markedMeTramily
    const hikersById = new Map(pingList.hikers.filter(isInGroup).map((hiker) => [hiker.userId, hiker]))
    const colorsByName = assignDistinctColors(listNamesInColorOrder(pingList.hikers, viewerId))
    const tracksByHikerId = new Map<string, Track>()

    for (const ping of pingList.pings) {
        const hiker = hikersById.get(ping.userId)
        if (!hiker || !isInTimeWindow(ping.recordedAt, filters.time, nowMs)) continue
        const track = tracksByHikerId.get(hiker.userId)
        if (track) {
            track.earlierPings.push(ping)
        } else {
            const isMine = hiker.userId === viewerId
            const color = colorsByName.get(hiker.trailName) ?? getAvatarColor(hiker.trailName)
            tracksByHikerId.set(hiker.userId, { hiker, isMine, color, latestPing: ping, earlierPings: [] })
        }
    }
    return [...tracksByHikerId.values()]
}

/** Returns the pings of the week that ends with the track's latest ping. */
export function listRecentPings(track: Track): MapPing[] {
    const startMs = Date.parse(track.latestPing.recordedAt) - RECENT_TRACK_DURATION_MS
    return listTrackPings(track).filter((ping) => Date.parse(ping.recordedAt) >= startMs)
}

/** Returns the lines of a track, each with at least two points. */
export function splitIntoRoutes(track: Track): Coordinate[][] {
    const routes: Coordinate[][] = []
    for (const coordinate of listTrackPings(track).map(toCoordinate)) {
        const route = routes.at(-1)
        const previous = route?.at(-1)
        if (route && previous && calculateDistanceM(previous, coordinate) <= MAX_ROUTE_GAP_M) route.push(coordinate)
        else routes.push([coordinate])
    }
    return routes.filter((route) => route.length > 1)
}

/** Returns the earlier pings that get a small pin in `region`. Of many, it omits those that would overlap. */
export function selectWaypoints(tracks: Track[], region: Region): MapPing[] {
    const allPings = tracks.flatMap((track) => track.earlierPings)
    if (allPings.length <= MAX_UNTHINNED_WAYPOINT_COUNT) return allPings

    const minSpacingM = calculateRegionWidthM(region) / WAYPOINTS_PER_REGION_WIDTH
    const occupiedCoordinates = tracks.map((track) => toCoordinate(track.latestPing))
    const waypoints: MapPing[] = []
    for (const ping of allPings) {
        const coordinate = toCoordinate(ping)
        if (!isNearRegion(coordinate, region)) continue
        if (occupiedCoordinates.some((occupied) => calculateDistanceM(occupied, coordinate) < minSpacingM)) continue
        occupiedCoordinates.push(coordinate)
        waypoints.push(ping)
    }
    return waypoints
}
