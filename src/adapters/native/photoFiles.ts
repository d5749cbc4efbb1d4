import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system'
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator'
import {
    assertJpeg,
    calculateStoredSize,
    PHOTO_JPEG_QUALITY,
    type PhotoDirectory,
    type PhotoFilesAdapter,
} from '../photoFiles'

/** Writes a resized JPEG to the cache directory. */
async function compressImage(sourceUri: string): Promise<ImageResult> {
    const context = ImageManipulator.manipulate(sourceUri)
    // resize() also enlarges, so the upright image is measured first.
    const original = await context.renderAsync()
    const resized = await context.resize(calculateStoredSize(original)).renderAsync()
    try {
        return await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY })
    } finally {
        // The garbage collector does not see the native bitmaps, which are tens of megabytes each.
        for (const sharedObject of [resized, original, context]) sharedObject.release()
    }
}

function readSignature(file: File): Uint8Array {
    const handle = file.open(FileMode.ReadOnly)
    try {
        return handle.readBytes(2)
    } finally {
        handle.close()
    }
}

function deleteIfPresent(entry: File | Directory): void {
    if (entry.exists) entry.delete()
}

function openDirectory(accountId: string): PhotoDirectory {
    const directory = new Directory(Paths.document, 'photos', accountId)

    async function moveIntoDirectory(source: File, path: string): Promise<void> {
        directory.create({ intermediates: true, idempotent: true })
        await source.move(new File(directory, path), { overwrite: true })
    }

    return {
        async importImage(sourceUri, path) {
            const { uri, width, height } = await compressImage(sourceUri)
            await moveIntoDirectory(new File(uri), path)
            // A picker's copy is full size and still holds its GPS metadata.
            if (sourceUri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(sourceUri))
            return { width, height }
        },

        upload: (path, { url, headers, signal, onProgress }) =>
            new File(directory, path).upload(url, {
                httpMethod: 'PUT',
                uploadType: UploadType.MULTIPART,
                fieldName: 'file',
                mimeType: 'image/jpeg',
                // A background session retries without limit while offline instead of rejecting.
                sessionType: 'foreground',
                headers,
                signal,
                onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent, totalBytes),
            }),

        // Android streams into the destination, so an interrupted download must not use the final path.
        async download(path, { url, headers, signal, onProgress }) {
            const temporaryFile = new File(Paths.cache, `download-${path}`)
            try {
                await File.downloadFileAsync(url, temporaryFile, {
                    idempotent: true,
                    headers,
                    signal,
                    onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(bytesWritten, totalBytes),
                })
                assertJpeg(readSignature(temporaryFile), path)
                await moveIntoDirectory(temporaryFile, path)
            } catch (error) {
                deleteIfPresent(temporaryFile)
                throw error
            }
        },

        async getDisplayUri(path) {
            const file = new File(directory, path)
            return file.exists ? file.uri : null
        },

        list: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
        remove: async (path) => deleteIfPresent(new File(directory, path)),
        removeAll: async () => deleteIfPresent(directory),
    }
}

export const photoFiles: PhotoFilesAdapter = { openDirectory }
