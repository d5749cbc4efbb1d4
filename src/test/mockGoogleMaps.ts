// Import this file first: react-native-maps looks for the Google provider once, when it is loaded.
import { UIManager } from 'react-native'

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}))
jest.spyOn(UIManager, 'hasViewManagerConfig').mockImplementation((name) => name === 'AIRGoogleMap')
