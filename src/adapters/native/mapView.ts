import Constants from 'expo-constants'
import { Platform } from 'react-native'
import type { MapViewAdapter } from '../mapView'
import { GoogleMapView } from './googleMap/GoogleMapView'

/** Without an API key, mounting the map crashes on Android, and iOS is built without the Google provider. */
export function getMapView(): MapViewAdapter {
    return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] ? GoogleMapView : null
}
