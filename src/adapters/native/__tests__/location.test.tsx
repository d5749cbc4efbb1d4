import * as Location from 'expo-location'
import { Linking, Platform } from 'react-native'
import { location } from '../location'

jest.mock('expo-location', () => ({
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(),
    watchPositionAsync: jest.fn(),
}))

const COORDINATE = { latitude: 36.6, longitude: -81.8 }

async function startWatch() {
    const remove = jest.fn()
    const listener = jest.fn()
    jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove })
    const stop = await location.watchPosition(listener)
    const [options, callback] = jest.mocked(Location.watchPositionAsync).mock.calls[0]
    const emitUpdate = ({ ageMs = 0, accuracy = 5 } = {}) =>
        callback({ coords: { ...COORDINATE, accuracy }, timestamp: Date.now() - ageMs })
    return { remove, listener, stop, options, emitUpdate }
}

it.each([
    ['granted', true, 'granted'],
    ['denied', true, 'denied'],
    ['undetermined', true, 'undetermined'],
    ['granted', false, 'servicesDisabled'],
])('maps the permission %s with services enabled %s to %s', async (status, areServicesEnabled, expected) => {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ status, granted: status === 'granted' })
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(areServicesEnabled)

    expect(await location.getAccess()).toBe(expected)
})

it('requests the foreground permission', async () => {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ status: 'granted', granted: true })
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true)

    expect(await location.requestAccess()).toBe('granted')
})

it('opens the settings of the app while the location service is on', async () => {
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true)

    await location.openSettings()

    expect(Linking.openSettings).toHaveBeenCalled()
})

it('opens the settings of the location service, where the platform can, while it is off', async () => {
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false)

    await location.openSettings()

    expect(Platform.select({ android: Linking.sendIntent, ios: Linking.openSettings })).toHaveBeenCalled()
})

it('asks for GPS accuracy', async () => {
    const { options } = await startWatch()

    expect(options.accuracy).toBe(Location.Accuracy.High)
})

it('reports a current position', async () => {
    const { emitUpdate, listener } = await startWatch()

    emitUpdate()

    expect(listener).toHaveBeenCalledWith({ ...COORDINATE, accuracyM: 5 })
})

it.each([
    ['a stale first update', { ageMs: 3_600_000 }],
    ['an invalid coordinate', { accuracy: -1 }],
])('discards %s', async (_, update) => {
    const { emitUpdate, listener } = await startWatch()

    emitUpdate(update)

    expect(listener).not.toHaveBeenCalled()
})

it('reports later updates when the device clock is ahead of GPS time', async () => {
    const { emitUpdate, listener } = await startWatch()

    emitUpdate({ ageMs: 3_600_000 })
    emitUpdate({ ageMs: 3_600_000 })

    expect(listener).toHaveBeenCalledTimes(1)
})

it('stops the receiver', async () => {
    const { stop, remove } = await startWatch()

    stop()

    expect(remove).toHaveBeenCalled()
})
