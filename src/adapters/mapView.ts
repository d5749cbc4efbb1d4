import type { ComponentType, ReactNode } from 'react'
import type { Coordinate, Region } from '@/domain/geo'

export interface MapPalette {
    land: string
    park: string
    water: string
    road: string
    border: string
    label: string
}

export interface MarkerAppearance {
    accessibilityLabel: string
    /** The map draws a snapshot of the content. Content that changes on its own calls `requestRedraw`. */
    renderContent: (requestRedraw: () => void) => ReactNode
}

export interface MapMarker extends MarkerAppearance {
    id: string
    /** The center of the marker. */
    coordinate: Coordinate
    isClusterable: boolean
    zIndex: number
}

export interface MapRoute {
    id: string
    color: string
    coordinates: Coordinate[]
}

export interface MapViewProps {
    /** The camera moves to `cameraRegion` whenever its identity changes. */
    cameraRegion: Region
    /** The heights that the screen's own controls cover. */
    insets: { top: number; bottom: number }
    palette: MapPalette
    markers: MapMarker[]
    routes: MapRoute[]
    getClusterAppearance: (markerCount: number) => MarkerAppearance
    onMarkerPress: (markerId: string) => void
    onClusterPress: (markerIds: string[]) => void
    onBackgroundPress: () => void
    /** Called when the camera stops. `isGesture` is true if the user moved it. */
    onVisibleRegionChange: (region: Region, isGesture: boolean) => void
}

/** Fills its parent. Null if the build has no Google Maps key. */
export type MapViewAdapter = ComponentType<MapViewProps> | null
