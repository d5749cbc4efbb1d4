export interface Coordinate {
    latitude: number
    longitude: number
}

/** A rectangle on the map: its center and its full spans, in degrees. */
export interface Region extends Coordinate {
    latitudeDelta: number
    longitudeDelta: number
}

/** The contiguous United States, shown while there is no pin to fit. */
export const DEFAULT_REGION: Region = { latitude: 39, longitude: -97, latitudeDelta: 30, longitudeDelta: 58 }

const EARTH_RADIUS_M = 6_371_000
const FIT_MARGIN_FACTOR = 1.35
const MIN_FIT_SPAN_DEGREES = 0.05
const MAX_MERCATOR_LATITUDE = 85
/** Google Maps for iOS reads bounds wider than 180° as the opposite side of the globe. */
const MAX_FIT_LONGITUDE_SPAN = 175

function toRadians(degrees: number): number {
    return (degrees * Math.PI) / 180
}

/** Wraps `longitude` into [-180, 180). */
function normalizeLongitude(longitude: number): number {
    return ((((longitude + 180) % 360) + 360) % 360) - 180
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceM(from: Coordinate, to: Coordinate): number {
    const latitudeTerm = Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2
    const longitudeTerm = Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2
    const haversine =
        latitudeTerm + Math.cos(toRadians(from.latitude)) * Math.cos(toRadians(to.latitude)) * longitudeTerm
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

/** The shortest arc that covers all `longitudes` is the complement of the widest gap between two neighbors. */
function findLongitudeArc(longitudes: number[]): { west: number; span: number } {
    const sortedLongitudes = [...longitudes].sort((a, b) => a - b)
    let previousLongitude = Math.max(...longitudes) - 360
    let shortestArc = { west: 0, span: 360 }
    for (const longitude of sortedLongitudes) {
        const span = 360 - (longitude - previousLongitude)
        if (span < shortestArc.span) shortestArc = { west: longitude, span }
        previousLongitude = longitude
    }
    return shortestArc
}

/** Returns the smallest region that contains `coordinates`, which must not be empty. It can cross the antimeridian. */
export function calculateBounds(coordinates: Coordinate[]): Region {
    const latitudes = coordinates.map(({ latitude }) => latitude)
    const south = Math.min(...latitudes)
    const north = Math.max(...latitudes)
    const { west, span } = findLongitudeArc(coordinates.map(({ longitude }) => longitude))
    return {
        latitude: (south + north) / 2,
        longitude: normalizeLongitude(west + span / 2),
        latitudeDelta: north - south,
        longitudeDelta: span,
    }
}

/** Returns a region that a Mercator map can display and that shows `coordinates` with a margin. */
export function fitRegion(coordinates: Coordinate[]): Region {
    if (coordinates.length === 0) return DEFAULT_REGION
    const bounds = calculateBounds(coordinates)
    const addMargin = (span: number) => Math.max(span * FIT_MARGIN_FACTOR, MIN_FIT_SPAN_DEGREES)
    const clampLatitude = (latitude: number) =>
        Math.min(MAX_MERCATOR_LATITUDE, Math.max(-MAX_MERCATOR_LATITUDE, latitude))
    const south = clampLatitude(bounds.latitude - addMargin(bounds.latitudeDelta) / 2)
    const north = clampLatitude(bounds.latitude + addMargin(bounds.latitudeDelta) / 2)
    return {
        latitude: (south + north) / 2,
        longitude: bounds.longitude,
        latitudeDelta: north - south,
        longitudeDelta: Math.min(addMargin(bounds.longitudeDelta), MAX_FIT_LONGITUDE_SPAN),
    }
}

/** Includes a margin of half a span on each side, so that pins already exist when a pan reveals them. */
export function isNearRegion(coordinate: Coordinate, region: Region): boolean {
    return (
        Math.abs(coordinate.latitude - region.latitude) <= region.latitudeDelta &&
        Math.abs(normalizeLongitude(coordinate.longitude - region.longitude)) <= region.longitudeDelta
    )
}

/** Returns the east-west extent of `region` at its center. */
export function calculateRegionWidthM(region: Region): number {
    return toRadians(region.longitudeDelta) * EARTH_RADIUS_M * Math.cos(toRadians(region.latitude))
}
