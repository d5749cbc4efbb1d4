import { imagePicker } from '../imagePicker'

jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(),
}))
const library = jest.requireMock('expo-image-picker')

function buildResult(...uris: string[]) {
    return { canceled: false, assets: uris.map((uri) => ({ uri })) }
}

it('returns the camera photo', async () => {
    library.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
    library.launchCameraAsync.mockResolvedValue(buildResult('file:///a.jpg'))
    expect(await imagePicker.takePhoto()).toEqual({ status: 'picked', uris: ['file:///a.jpg'] })
})

it('reports a denied permission without opening the camera', async () => {
    library.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
    expect(await imagePicker.takePhoto()).toEqual({ status: 'denied' })
    expect(library.launchCameraAsync).not.toHaveBeenCalled()
})

it('reports a canceled library picker', async () => {
    library.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null })
    expect(await imagePicker.pickFromLibrary(6)).toEqual({ status: 'canceled' })
})

it('applies selectionLimit when the system picker ignores it', async () => {
    library.launchImageLibraryAsync.mockResolvedValue(buildResult('a', 'b', 'c'))
    expect(await imagePicker.pickFromLibrary(2)).toEqual({ status: 'picked', uris: ['a', 'b'] })
})

it.each([
    ['a photo', buildResult('file:///a.jpg'), ['file:///a.jpg']],
    ['an error', { code: 'E_FAILED', message: 'Failed' }, []],
    ['absent', null, []],
])('returns the pending URIs when the pending result is %s', async (_description, result, expected) => {
    library.getPendingResultAsync.mockResolvedValue(result)
    expect(await imagePicker.getPendingUris()).toEqual(expected)
})
