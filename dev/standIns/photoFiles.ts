import {
    assertJpeg,
    calculateStoredSize,
    PHOTO_JPEG_QUALITY,
    type PhotoDirectory,
    type PhotoFilesAdapter,
} from '@/adapters/photoFiles'

/** Keeps photos in Cache Storage, which survives a reload and needs no network. */
function openDirectory(accountId: string): PhotoDirectory {
    const cacheName = `photos-${accountId}`
    const displayUris = new Map<string, string>()

    async function writeBlob(path: string, blob: Blob): Promise<void> {
        await (await caches.open(cacheName)).put(`/${path}`, new Response(blob))
        displayUris.delete(path)
    }

    async function readBlob(path: string): Promise<Blob | undefined> {
        return (await caches.match(`/${path}`, { cacheName }))?.blob()
    }

    return {
        async importImage(sourceUri, path) {
            const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob())
            const size = calculateStoredSize(bitmap)
            const canvas = new OffscreenCanvas(size.width, size.height)
            canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height)
            await writeBlob(path, await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY }))
            return size
        },

        async upload(path, { url, headers, signal, onProgress }) {
            const blob = await readBlob(path)
            if (!blob) throw new Error(`Photo file ${path} does not exist`)
            const body = new FormData()
            body.append('file', blob, path)
            const response = await fetch(url, { method: 'PUT', headers, signal, body })
            onProgress?.(blob.size, blob.size)
            return { status: response.status, body: await response.text() }
        },

        async download(path, { url, headers, signal }) {
            const response = await fetch(url, { headers, signal })
            if (!response.ok) throw new Error(`The download of ${path} returned status ${response.status}`)
            const blob = await response.blob()
            assertJpeg(new Uint8Array(await blob.slice(0, 2).arrayBuffer()), path)
            await writeBlob(path, blob)
        },

        async getDisplayUri(path) {
            const blob = await readBlob(path)
            if (!blob) return null
            const uri = displayUris.get(path) ?? URL.createObjectURL(blob)
            displayUris.set(path, uri)
            return uri
        },

        async list() {
            const requests = await (await caches.open(cacheName)).keys()
            return requests.map((request) => new URL(request.url).pathname.slice(1))
        },

        async remove(path) {
            await (await caches.open(cacheName)).delete(`/${path}`)
        },

        async removeAll() {
            await caches.delete(cacheName)
        },
    }
}

export const photoFiles: PhotoFilesAdapter = { openDirectory }
