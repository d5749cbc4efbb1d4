import type { MapStyleElement } from 'react-native-maps'
import type { MapPalette } from '../../mapView'

/** Later rules override earlier ones. */
export function createMapStyle(palette: MapPalette): MapStyleElement[] {
    return [
        { elementType: 'geometry', stylers: [{ color: palette.land }] },
        { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
        { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
        { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: palette.border }] },
        { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
        { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
        { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.road }] },
        { featureType: 'road', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
        { featureType: 'transit', stylers: [{ visibility: 'off' }] },
        { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
    ]
}
