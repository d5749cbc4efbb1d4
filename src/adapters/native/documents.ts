import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { DocumentsAdapter } from '../documents'

// Android providers label a CSV file with any of these types, and disable files whose type is not listed.
const TEXT_MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream']

export const documents: DocumentsAdapter = {
    async pickTextFile() {
        const { assets } = await getDocumentAsync({ type: TEXT_MIME_TYPES, copyToCacheDirectory: true })
        const asset = assets?.[0]
        if (!asset) return null
        const file = new File(asset.uri)
        return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() }
    },

    async shareFile({ name, mimeType, text }) {
        const file = new File(Paths.cache, name)
        file.create({ overwrite: true })
        file.write(text)
        await shareAsync(file.uri, { mimeType, dialogTitle: name })
    },
}
