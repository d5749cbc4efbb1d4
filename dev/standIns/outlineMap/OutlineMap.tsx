import type { GeoProjection } from 'd3-geo'
import { useEffect, useMemo, useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import type { MapMarker, MapViewProps } from '@/adapters/mapView'
import type { Coordinate } from '@/domain/geo'
import { createProjection, projectOutlines, type Size } from './outlines'

const CLUSTER_RADIUS_PX = 40

interface MarkerGroup {
    x: number
    y: number
    markers: [MapMarker, ...MapMarker[]]
}

function projectCoordinate(projection: GeoProjection, { latitude, longitude }: Coordinate): [number, number] {
    return projection([longitude, latitude]) ?? [0, 0]
}

function groupMarkers(markers: MapMarker[], projection: GeoProjection): MarkerGroup[] {
    const groups: MarkerGroup[] = []
    for (const marker of markers) {
        const [x, y] = projectCoordinate(projection, marker.coordinate)
        const cluster = groups.find(
            (group) => group.markers[0].isClusterable && Math.hypot(group.x - x, group.y - y) < CLUSTER_RADIUS_PX
        )
        if (cluster && marker.isClusterable) cluster.markers.push(marker)
        else groups.push({ x, y, markers: [marker] })
    }
    return groups
}

function ProjectedMap({ size, cameraRegion, insets, palette, ...props }: MapViewProps & { size: Size }) {
    const projection = useMemo(() => createProjection(cameraRegion, size, insets), [cameraRegion, size, insets])
    const outlines = useMemo(() => projectOutlines(projection), [projection])

    return (
        <>
            <Pressable style={StyleSheet.absoluteFill} tabIndex={-1} onPress={props.onBackgroundPress}>
                <svg width={size.width} height={size.height} aria-hidden="true">
                    <path d={outlines.landPath} fill={palette.land} />
                    <path d={outlines.borderPath} fill="none" stroke={palette.border} />
                    <g fill={palette.label} fontFamily="Inter_400Regular" fontSize={10} letterSpacing={1.2}>
                        {outlines.labels.map(({ name, x, y }) => (
                            <text key={name} x={x} y={y} textAnchor="middle">
                                {name}
                            </text>
                        ))}
                    </g>
                    <g fill="none" strokeWidth={2.5} strokeDasharray="1 6" strokeLinecap="round">
                        {props.routes.map(({ id, color, coordinates }) => (
                            <polyline
                                key={id}
                                stroke={color}
                                points={coordinates.map((point) => projectCoordinate(projection, point)).join(' ')}
                            />
                        ))}
                    </g>
                </svg>
            </Pressable>
            {groupMarkers(props.markers, projection).map(({ x, y, markers }) => {
                const [marker] = markers
                const isCluster = markers.length > 1
                const appearance = isCluster ? props.getClusterAppearance(markers.length) : marker
                return (
                    <Pressable
                        key={marker.id}
                        role="button"
                        aria-label={appearance.accessibilityLabel}
                        style={[styles.marker, { left: x, top: y, zIndex: marker.zIndex }]}
                        onPress={() =>
                            isCluster
                                ? props.onClusterPress(markers.map(({ id }) => id))
                                : props.onMarkerPress(marker.id)
                        }
                    >
                        {appearance.renderContent(() => undefined)}
                    </Pressable>
                )
            })}
        </>
    )
}

/** State and country outlines, fitted to `cameraRegion`. It does not pan or zoom. */
export function OutlineMap(props: MapViewProps) {
    const { cameraRegion, onVisibleRegionChange } = props
    const [size, setSize] = useState<Size | null>(null)

    useEffect(() => onVisibleRegionChange(cameraRegion, false), [cameraRegion, onVisibleRegionChange])

    return (
        <View
            style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: props.palette.water }]}
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        >
            {size && <ProjectedMap {...props} size={size} />}
        </View>
    )
}

const styles = StyleSheet.create({
    map: { overflow: 'hidden' },
    marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
})
