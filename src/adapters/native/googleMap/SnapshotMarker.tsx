import { useCallback, useEffect, useState } from 'react'
import { View } from 'react-native'
import { type MapMarker, Marker } from 'react-native-maps'
import type { Coordinate } from '@/domain/geo'
import type { MarkerAppearance } from '../../mapView'

const CENTER_ANCHOR = { x: 0.5, y: 0.5 }

interface SnapshotMarkerProps {
    /** The clustering component reads `coordinate` from its direct children, and copies `id` to a cluster's leaves. */
    id: string
    coordinate: Coordinate
    appearance: MarkerAppearance
    zIndex: number
    onPress: () => void
}

/** A marker that is redrawn on demand: `tracksViewChanges` redraws every frame, and can crash iOS on a fast zoom. */
export function SnapshotMarker({ id, coordinate, appearance, zIndex, onPress }: SnapshotMarkerProps) {
    const [marker, setMarker] = useState<MapMarker | null>(null)
    const redraw = useCallback(() => marker?.redraw(), [marker])
    const content = appearance.renderContent(redraw)

    useEffect(() => {
        if (content) redraw()
    }, [content, redraw])

    return (
        <Marker
            ref={setMarker}
            identifier={id}
            coordinate={coordinate}
            anchor={CENTER_ANCHOR}
            zIndex={zIndex}
            tracksViewChanges={false}
            stopPropagation
            accessibilityRole="button"
            accessibilityLabel={appearance.accessibilityLabel}
            onPress={onPress}
        >
            <View collapsable={false} onLayout={redraw}>
                {content}
            </View>
        </Marker>
    )
}
