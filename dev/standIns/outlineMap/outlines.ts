// Outlines: Natural Earth (world-atlas) and the U.S. Census Bureau (us-atlas), both in the public domain.
import { type GeoProjection, geoMercator, geoPath } from 'd3-geo'
import type { FeatureCollection } from 'geojson'
import { feature, mesh } from 'topojson-client'
import type { GeometryCollection, Topology } from 'topojson-specification'
import statesAtlas from 'us-atlas/states-10m.json'
import worldAtlas from 'world-atlas/countries-50m.json'
import type { MapViewProps } from '@/adapters/mapView'
import type { Region } from '@/domain/geo'

type Atlas<Layer extends string> = Topology<Record<Layer, GeometryCollection>>

const MIN_LABELED_AREA_PX2 = 16_000

const world = worldAtlas as unknown as Atlas<'countries' | 'land'>
const states = statesAtlas as unknown as Atlas<'states'>

export interface Size {
    width: number
    height: number
}

/** Fits `region` between the insets. The rotation keeps a region that crosses the antimeridian in one piece. */
export function createProjection(region: Region, size: Size, insets: MapViewProps['insets']): GeoProjection {
    const corners = [-0.5, 0.5].map((offset) => [
        region.longitude + offset * region.longitudeDelta,
        region.latitude + offset * region.latitudeDelta,
    ])
    return geoMercator()
        .rotate([-region.longitude, 0])
        .fitExtent(
            [
                [0, insets.top],
                [size.width, size.height - insets.bottom],
            ],
            { type: 'MultiPoint', coordinates: corners }
        )
        .clipExtent([
            [-2, -2],
            [size.width + 2, size.height + 2],
        ])
}

export function projectOutlines(projection: GeoProjection) {
    const createPath = geoPath(projection)
    const stateFeatures: FeatureCollection = feature(states, states.objects.states)
    const labeledStates = stateFeatures.features.filter((state) => createPath.area(state) > MIN_LABELED_AREA_PX2)
    return {
        landPath: createPath(feature(world, world.objects.land)) ?? '',
        borderPath: [
            createPath(mesh(world, world.objects.countries, (a, b) => a !== b)),
            createPath(mesh(states, states.objects.states, (a, b) => a !== b)),
        ].join(''),
        labels: labeledStates.map((state) => {
            const [x, y] = createPath.centroid(state)
            return { name: String(state.properties?.name).toUpperCase(), x, y }
        }),
    }
}
