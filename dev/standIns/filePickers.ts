import type { DocumentsAdapter } from '@/adapters/documents'
import type { ImagePickerAdapter, ImagePickResult } from '@/adapters/imagePicker'

function chooseFiles(accept: string, limit: number): Promise<File[]> {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple: limit > 1 })
    input.hidden = true
    document.body.append(input)
    return new Promise<File[]>((resolve) => {
        input.addEventListener('change', () => resolve([...(input.files ?? [])].slice(0, limit)))
        input.addEventListener('cancel', () => resolve([]))
        input.click()
    }).finally(() => input.remove())
}

async function chooseImages(limit: number): Promise<ImagePickResult> {
    const files = await chooseFiles('image/*', limit)
    if (files.length === 0) return { status: 'canceled' }
    return { status: 'picked', uris: files.map((file) => URL.createObjectURL(file)) }
}

/** Set localStorage `preview.cameraPermission` to `denied` to see the permission-denied state. */
export const imagePicker: ImagePickerAdapter = {
    takePhoto: async () =>
        localStorage.getItem('preview.cameraPermission') === 'denied' ? { status: 'denied' } : chooseImages(1),
    pickFromLibrary: chooseImages,
    getPendingUris: async () => [],
}

export const documents: DocumentsAdapter = {
    async pickTextFile() {
        const [file] = await chooseFiles('text/*,.csv', 1)
        if (!file) return null
        return {
            name: file.name,
            sizeBytes: file.size,
            readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        }
    },

    async shareFile({ name, mimeType, text }) {
        const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
        Object.assign(document.createElement('a'), { href, download: name }).click()
    },
}
