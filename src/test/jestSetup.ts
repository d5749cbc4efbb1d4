import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'))
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'))
// expo-router's testing library installs this mock too, so the hook that it lacks is added at the source.
jest.mock('react-native-reanimated/mock', () => ({
    ...jest.requireActual('react-native-reanimated/mock'),
    useReducedMotion: () => true,
}))
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'))
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock('socket.io-client', () => jest.requireActual('@/test/fakeSocket'))

afterEach(() => jest.clearAllMocks())
