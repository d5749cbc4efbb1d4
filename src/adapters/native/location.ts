import * as Location from 'expo-location'
import { Linking, Platform } from 'react-native'
import type { LocationAccess, LocationAdapter } from '../location'

const ANDROID_LOCATION_SETTINGS_ACTION = 'android.settings.LOCATION_SOURCE_SETTINGS'
const MAX_CACHED_POSITION_AGE_MS = 60_000
/** Reported when the platform gives no accuracy. */
const UNKNOWN_ACCURACY_M = 100

const WATCH_OPTIONS: Location.LocationOptions = {
    accuracy: Location.Accuracy.High,
    // With a distance filter, a stationary device reports nothing after a discarded cached position.
    distanceInterval: 0,
    timeInterval: 15_000,
    // The Android dialog asks for Wi-Fi and cell positioning, and takes the app out of the foreground.
    mayShowUserSettingsDialog: false,
}

async function resolveAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesDisabled'
    if (permission.granted) return 'granted'
    return permission.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied'
}

export const location: LocationAdapter = {
    getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
    requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),

    async openSettings() {
        // The app's own settings page has no switch for the location service, and iOS offers no link to one.
        const isServiceScreenNeeded = Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())
        await (isServiceScreenNeeded ? Linking.sendIntent(ANDROID_LOCATION_SETTINGS_ACTION) : Linking.openSettings())
    },

    async watchPosition(listener) {
        let isFirstUpdate = true
        const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, ({ coords, timestamp }) => {
            // The first update can be the last known position, from hours and miles away.
            const isStale = isFirstUpdate && Date.now() - timestamp > MAX_CACHED_POSITION_AGE_MS
            isFirstUpdate = false
            // iOS marks an invalid coordinate with a negative accuracy.
            const accuracyM = coords.accuracy ?? UNKNOWN_ACCURACY_M
            if (isStale || accuracyM < 0) return
            listener({ latitude: coords.latitude, longitude: coords.longitude, accuracyM })
        })
        return () => subscription.remove()
    },
}
