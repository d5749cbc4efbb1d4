import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { Appearance } from 'react-native'
import { AppRoot } from '@/AppRoot'
import type { Adapters } from '@/adapters/adapters'
import { expoSqlite } from '@/adapters/expoSqlite'
import { createAccountManager } from '@/data/account/accountManager'
import { DatePicker } from './standIns/DatePicker'
import { documents, imagePicker } from './standIns/filePickers'
import { location } from './standIns/geolocation'
import { OutlineMap } from './standIns/outlineMap/OutlineMap'
import { appState, backgroundTask, connectivity, secureStorage } from './standIns/pageState'
import { photoFiles } from './standIns/photoFiles'

const adapters: Adapters = {
    apiUrl:
        localStorage.getItem('preview.apiUrl') ??
        process.env.EXPO_PUBLIC_API_URL ??
        `http://${window.location.hostname}:8000`,
    fetch: (input, init) => fetch(input, init),
    appState,
    backgroundTask,
    connectivity,
    DatePicker,
    documents,
    imagePicker,
    location,
    // Set localStorage `preview.mapsKey` to `missing` to see a build without a Google Maps key.
    MapView: localStorage.getItem('preview.mapsKey') === 'missing' ? null : OutlineMap,
    photoFiles,
    secureStorage,
    sqlite: expoSqlite,
}

// react-native-web lacks this method, which sets the color scheme of native views.
Appearance.setColorScheme = () => undefined

const accountManager = createAccountManager(adapters)

registerRootComponent(() => <AppRoot adapters={adapters} accountManager={accountManager} />)
