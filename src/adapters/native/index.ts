import type { Adapters } from '../adapters'
import { expoSqlite } from '../expoSqlite'
import { resolveApiUrl } from './apiUrl'
import { appState } from './appState'
import { backgroundTask } from './backgroundTask'
import { connectivity } from './connectivity'
import { DatePicker } from './DatePicker'
import { documents } from './documents'
import { imagePicker } from './imagePicker'
import { location } from './location'
import { getMapView } from './mapView'
import { photoFiles } from './photoFiles'
import { secureStorage } from './secureStorage'

export function createNativeAdapters(): Adapters {
    return {
        apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL),
        fetch: (input, init) => fetch(input, init),
        appState,
        backgroundTask,
        connectivity,
        DatePicker,
        documents,
        imagePicker,
        location,
        MapView: getMapView(),
        photoFiles,
        secureStorage,
        sqlite: expoSqlite,
    }
}
