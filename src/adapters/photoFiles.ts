const PHOTO_LONG_EDGE_PX = 1600
export const PHOTO_JPEG_QUALITY = 0.7

export interface ImageSize {
    width: number
    height: number
}

export interface TransferRequest {
    url: string
    headers: Record<string, string>
    /** Transfers have no timeout of their own: aborting `signal` rejects the transfer. */
    signal: AbortSignal
    onProgress?: (transferredBytes: number, totalBytes: number) => void
}

/** The photos of one account. Each `path` is a file name relative to the directory, whose location can change. */
export interface PhotoDirectory {
    /** Stores the image at `sourceUri` as a JPEG that fits PHOTO_LONG_EDGE_PX, and returns the stored size. */
    importImage(sourceUri: string, path: string): Promise<ImageSize>
    /** Sends the file from disk as the multipart field "file" of a PUT. Resolves for every HTTP status. */
    upload(path: string, request: TransferRequest): Promise<{ status: number; body: string }>
    /** Stores the response of a GET. Rejects and stores nothing unless the response is a complete JPEG. */
    download(path: string, request: TransferRequest): Promise<void>
    /** Returns a URI for an image view, or null if the file does not exist. The URI must not be persisted. */
    getDisplayUri(path: string): Promise<string | null>
    list(): Promise<string[]>
    /** Does nothing if the file does not exist. */
    remove(path: string): Promise<void>
    removeAll(): Promise<void>
}

export interface PhotoFilesAdapter {
    openDirectory(accountId: string): PhotoDirectory
}

/** Scales `size` down so that its long edge is at most PHOTO_LONG_EDGE_PX. A smaller image keeps its size. */
export function calculateStoredSize({ width, height }: ImageSize): ImageSize {
    const scale = Math.min(1, PHOTO_LONG_EDGE_PX / Math.max(width, height))
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) }
}

/** Throws unless `bytes` start with the JPEG marker. A captive portal answers a download with HTML and status 200. */
export function assertJpeg(bytes: Uint8Array, path: string): void {
    if (bytes[0] !== 0xff || bytes[1] !== 0xd8) throw new Error(`The download of ${path} is not a JPEG`)
}
