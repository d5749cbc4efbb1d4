import { Directory, File, Paths, UploadType } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import type { ImageSize } from '../../photoFiles'
import { photoFiles } from '../photoFiles'

jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}))

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9])
const request = {
    url: 'https://api.example.com/media/1',
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
}
const directory = photoFiles.openDirectory('account-1')

function mockSourceImage(sourceSize: ImageSize) {
    let size = sourceSize
    const saveAsync = jest.fn(async () => {
        const file = new File(Paths.cache, 'manipulated.jpg')
        file.write(JPEG_BYTES)
        return { uri: file.uri, ...size }
    })
    const context = {
        resize(newSize: ImageSize) {
            size = newSize
            return context
        },
        renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
        release: jest.fn(),
    }
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never)
    return { saveAsync }
}

async function importPhoto(path: string, sourceSize = { width: 4000, height: 3000 }) {
    const { saveAsync } = mockSourceImage(sourceSize)
    return { size: await directory.importImage('file:///camera.heic', path), saveAsync }
}

function mockDownload(content: string | Uint8Array, error?: Error) {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
        const file = new File(destination.uri)
        file.write(content)
        if (error) throw error
        return file
    })
}

afterEach(async () => {
    jest.restoreAllMocks()
    await directory.removeAll()
})

describe('importImage', () => {
    it.each([
        [
            { width: 4000, height: 3000 },
            { width: 1600, height: 1200 },
        ],
        [
            { width: 3000, height: 4000 },
            { width: 1200, height: 1600 },
        ],
        [
            { width: 800, height: 600 },
            { width: 800, height: 600 },
        ],
    ])('stores %j as %j', async (sourceSize, expected) => {
        expect((await importPhoto('a.jpg', sourceSize)).size).toEqual(expected)
    })

    it('encodes a JPEG at quality 0.7 without base64', async () => {
        const { saveAsync } = await importPhoto('a.jpg')
        expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 })
    })

    it.each([
        ['deletes', 'cache', false],
        ['keeps', 'document', true],
    ] as const)('%s a source in the %s directory', async (_outcome, directoryName, expectedToExist) => {
        const source = new File(Paths[directoryName], 'original.jpg')
        source.write(JPEG_BYTES)
        mockSourceImage({ width: 800, height: 600 })
        await directory.importImage(source.uri, 'a.jpg')
        expect(source.exists).toBe(expectedToExist)
    })

    it('moves the result from the cache to the document directory', async () => {
        await importPhoto('a.jpg')
        expect(await directory.getDisplayUri('a.jpg')).toBe(`${Paths.document.uri}photos/account-1/a.jpg`)
        expect(new File(Paths.cache, 'manipulated.jpg').exists).toBe(false)
    })
})

describe('upload', () => {
    it('sends the file as a multipart PUT in a foreground session', async () => {
        const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200, body: '', headers: {} })
        await directory.upload('a.jpg', request)
        expect(upload.mock.lastCall).toMatchObject([
            request.url,
            {
                httpMethod: 'PUT',
                uploadType: UploadType.MULTIPART,
                fieldName: 'file',
                sessionType: 'foreground',
                headers: request.headers,
                signal: request.signal,
            },
        ])
    })

    it('reports progress in bytes', async () => {
        jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
            options?.onProgress?.({ bytesSent: 10, totalBytes: 40 })
            return { status: 200, body: '', headers: {} }
        })
        const onProgress = jest.fn()
        await directory.upload('a.jpg', { ...request, onProgress })
        expect(onProgress).toHaveBeenCalledWith(10, 40)
    })

    it('rejects when the signal is aborted', async () => {
        const controller = new AbortController()
        controller.abort()
        await expect(directory.upload('a.jpg', { ...request, signal: controller.signal })).rejects.toThrow('aborted')
    })
})

describe('download', () => {
    it('stores a JPEG response', async () => {
        mockDownload(JPEG_BYTES)
        await directory.download('a.jpg', request)
        expect(await directory.list()).toEqual(['a.jpg'])
    })

    it('stores nothing when a captive portal responds with HTML', async () => {
        mockDownload('<html>')
        await expect(directory.download('a.jpg', request)).rejects.toThrow('not a JPEG')
        expect(await directory.list()).toEqual([])
    })

    it('stores nothing when the transfer is interrupted', async () => {
        mockDownload(JPEG_BYTES.slice(0, 2), new Error('Connection reset'))
        await expect(directory.download('a.jpg', request)).rejects.toThrow('Connection reset')
        expect(await directory.list()).toEqual([])
    })
})

it('finds a photo after the document directory moves', async () => {
    await importPhoto('a.jpg')
    const movedDocument = new Directory(Paths.cache, 'moved')
    movedDocument.create()
    await new Directory(Paths.document, 'photos').move(movedDocument)
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDocument)
    const uri = await photoFiles.openDirectory('account-1').getDisplayUri('a.jpg')
    expect(uri).toContain('/moved/photos/account-1/a.jpg')
})

it("does not list another account's photos", async () => {
    await importPhoto('a.jpg')
    expect(await photoFiles.openDirectory('account-2').list()).toEqual([])
})

it('has no display URI for a removed photo', async () => {
    await importPhoto('a.jpg')
    await directory.remove('a.jpg')
    expect(await directory.getDisplayUri('a.jpg')).toBeNull()
})

it('ignores the removal of a missing file', async () => {
    await expect(directory.remove('missing.jpg')).resolves.toBeUndefined()
})
