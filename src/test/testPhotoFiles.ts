import type { PhotoDirectory, PhotoFilesAdapter } from '@/adapters/photoFiles'

const BOUNDARY = 'photo-boundary'

/** An 8 by 6 pixel JPEG, which the real server accepts. */
const JPEG_BYTES = Buffer.from(
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAGAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AN//Z',
    'base64'
)

function encodeMultipart(path: string, file: Uint8Array): Uint8Array<ArrayBuffer> {
    const header = `Content-Disposition: form-data; name="file"; filename="${path}"\r\nContent-Type: image/jpeg`
    const parts = [Buffer.from(`--${BOUNDARY}\r\n${header}\r\n\r\n`), file, Buffer.from(`\r\n--${BOUNDARY}--\r\n`)]
    return new Uint8Array(Buffer.concat(parts))
}

/** Photo directories in memory, which transfer their files through `fetch`. */
export class TestPhotoFiles implements PhotoFilesAdapter {
    /** The document directory, which an operating system update can move. */
    rootUri = 'file:///documents'
    private readonly filesByAccount = new Map<string, Map<string, Uint8Array>>()

    constructor(private readonly sendRequest: typeof fetch) {}

    getFiles(accountId: string): Map<string, Uint8Array> {
        const files = this.filesByAccount.get(accountId) ?? new Map()
        this.filesByAccount.set(accountId, files)
        return files
    }

    openDirectory(accountId: string): PhotoDirectory {
        const files = this.getFiles(accountId)
        return {
            importImage: async (_sourceUri, path) => {
                files.set(path, JPEG_BYTES)
                return { width: 8, height: 6 }
            },
            upload: async (path, { url, headers, signal, onProgress }) => {
                const file = files.get(path)
                if (file === undefined) throw new Error(`File ${path} does not exist`)
                onProgress?.(file.length, file.length)
                const response = await this.sendRequest(url, {
                    method: 'PUT',
                    headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
                    body: encodeMultipart(path, file),
                    signal,
                })
                return { status: response.status, body: await response.text() }
            },
            download: async (path, { url, headers, signal }) => {
                const response = await this.sendRequest(url, { headers, signal })
                if (response.headers.get('Content-Type') !== 'image/jpeg') throw new Error(`${url} is not a JPEG`)
                files.set(path, new Uint8Array(await response.arrayBuffer()))
            },
            getDisplayUri: async (path) => (files.has(path) ? `${this.rootUri}/${accountId}/${path}` : null),
            list: async () => [...files.keys()],
            remove: async (path) => void files.delete(path),
            removeAll: async () => files.clear(),
        }
    }
}
