import { Fragment, useEffect, useMemo, useRef, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import ClusteredMapView from 'react-native-map-clustering'
import { type default as MapView, Polyline, PROVIDER_GOOGLE } from 'react-native-maps'
import type { MapMarker, MapViewProps } from '../../mapView'
import { createMapStyle } from './createMapStyle'
import { SnapshotMarker } from './SnapshotMarker'

const CAMERA_DURATION_MS = 320
const CLUSTER_RADIUS = 30
const CLUSTER_Z_INDEX = 2
/** Google Maps for iOS measures a dash pattern in meters, so only Android draws dots. */
const ROUTE_DASH_PATTERN = Platform.select({ android: [2, 14] })

interface Cluster {
    id: number
    geometry: { coordinates: [longitude: number, latitude: number] }
}

interface ClusterIndex {
    getLeaves(clusterId: number, limit: number): { properties: { id: string } }[]
}

export function GoogleMapView(props: MapViewProps) {
    const { cameraRegion, insets, palette, markers, routes, onMarkerPress } = props
    const mapRef = useRef<MapView & ClusteredMapView>(null)
    const clusterIndexRef = useRef<ClusterIndex>(null)
    const [initialRegion] = useState(cameraRegion)
    const [isReady, setIsReady] = useState(false)
    const mapStyle = useMemo(() => createMapStyle(palette), [palette])

    useEffect(() => {
        if (isReady) mapRef.current?.animateToRegion(cameraRegion, CAMERA_DURATION_MS)
    }, [isReady, cameraRegion])

    // The clustering component rebuilds its index whenever `children` changes, and holds child indexes for one render
    // afterwards. All unclustered overlays share index 0, so that a stale index never mounts one of them twice.
    const children = useMemo(() => {
        const renderMarker = (marker: MapMarker) => (
            <SnapshotMarker
                key={marker.id}
                id={marker.id}
                coordinate={marker.coordinate}
                appearance={marker}
                zIndex={marker.zIndex}
                onPress={() => onMarkerPress(marker.id)}
            />
        )
        return [
            <Fragment key="unclustered">
                {routes.map((route) => (
                    <Polyline
                        key={route.id}
                        coordinates={route.coordinates}
                        strokeColor={route.color}
                        strokeWidth={2.5}
                        lineCap="round"
                        lineDashPattern={ROUTE_DASH_PATTERN}
                    />
                ))}
                {markers.filter((marker) => !marker.isClusterable).map(renderMarker)}
            </Fragment>,
            ...markers.filter((marker) => marker.isClusterable).map(renderMarker),
        ]
    }, [markers, routes, onMarkerPress])

    function renderCluster({ id, geometry, properties }: Cluster & { properties: { point_count: number } }) {
        const [longitude, latitude] = geometry.coordinates
        const listMarkerIds = () => clusterIndexRef.current?.getLeaves(id, Infinity).map((leaf) => leaf.properties.id)
        return (
            <SnapshotMarker
                key={`cluster-${id}`}
                id={`cluster-${id}`}
                coordinate={{ latitude, longitude }}
                appearance={props.getClusterAppearance(properties.point_count)}
                zIndex={CLUSTER_Z_INDEX}
                onPress={() => props.onClusterPress(listMarkerIds() ?? [])}
            />
        )
    }

    return (
        <ClusteredMapView
            ref={mapRef}
            superClusterRef={clusterIndexRef}
            style={StyleSheet.absoluteFill}
            provider={PROVIDER_GOOGLE}
            initialRegion={initialRegion}
            // Android applies the padding to a native map that does not exist before `onMapReady`.
            mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
            customMapStyle={mapStyle}
            radius={CLUSTER_RADIUS}
            minZoom={2}
            spiralEnabled={false}
            animationEnabled={false}
            renderCluster={renderCluster}
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            moveOnMarkerPress={false}
            onMapReady={() => setIsReady(true)}
            onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && props.onBackgroundPress()}
            onRegionChangeComplete={(region, details) =>
                props.onVisibleRegionChange(region, details?.isGesture === true)
            }
        >
            {children}
        </ClusteredMapView>
    )
}
