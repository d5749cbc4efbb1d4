import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const APPLICATION_ID = 'app.blazebook'
const BRAND_COLOR = '#1F4D38'

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY

const config: ExpoConfig = {
    name: 'Blazebook',
    slug: 'blazebook',
    scheme: 'blazebook',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: APPLICATION_ID,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon-monochrome.png',
            backgroundColor: BRAND_COLOR,
        },
        blockedPermissions: ['android.permission.ACCESS_BACKGROUND_LOCATION'],
    },
    plugins: [
        ['expo-router', { sitemap: false }],
        'expo-background-task',
        'expo-font',
        'expo-sqlite',
        '@react-native-community/datetimepicker',
        ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR }],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-image-picker',
            {
                cameraPermission: 'Blazebook uses the camera to add photos to your days and Trail Ghosts.',
                photosPermission: 'Blazebook adds the photos that you choose to your days and your profile.',
                microphonePermission: false,
            },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission:
                    'Blazebook shares your location with the people you choose, only while the app is open.',
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                motionUsagePermission: false,
            },
        ],
        ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
    extra: {
        hasGoogleMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
    },
}

export default config
