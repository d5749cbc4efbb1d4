import '@/test/mockGoogleMaps'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { GoogleMapView } from '../googleMap/GoogleMapView'
import { getMapView } from '../mapView'

jest.mock('expo-constants', () => ({ expoConfig: {} }))

it('returns the Google map when this platform has a key', () => {
    Constants.expoConfig.extra = { hasGoogleMapsKey: { [Platform.OS]: true } }

    expect(getMapView()).toBe(GoogleMapView)
})

it('returns null when only the other platform has a key', () => {
    Constants.expoConfig.extra = { hasGoogleMapsKey: { android: true, ios: true, [Platform.OS]: false } }

    expect(getMapView()).toBeNull()
})
