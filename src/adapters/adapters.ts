import type { AppStateAdapter } from './appState'
import type { BackgroundTaskAdapter } from './backgroundTask'
import type { ConnectivityAdapter } from './connectivity'
import type { DatePickerAdapter } from './datePicker'
import type { DocumentsAdapter } from './documents'
import type { ImagePickerAdapter } from './imagePicker'
import type { LocationAdapter } from './location'
import type { MapViewAdapter } from './mapView'
import type { PhotoFilesAdapter } from './photoFiles'
import type { SecureStorageAdapter } from './secureStorage'
import type { SqliteAdapter } from './sqlite'

/** The device capabilities that an entry point passes to `AppRoot`. */
export interface Adapters {
    /** Origin of the API server, without a trailing slash. */
    apiUrl: string
    fetch: typeof fetch
    appState: AppStateAdapter
    backgroundTask: BackgroundTaskAdapter
    connectivity: ConnectivityAdapter
    DatePicker: DatePickerAdapter
    documents: DocumentsAdapter
    imagePicker: ImagePickerAdapter
    location: LocationAdapter
    MapView: MapViewAdapter
    photoFiles: PhotoFilesAdapter
    secureStorage: SecureStorageAdapter
    sqlite: SqliteAdapter
}
