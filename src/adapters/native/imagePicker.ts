import * as ImagePicker from 'expo-image-picker'
import type { ImagePickerAdapter, ImagePickResult } from '../imagePicker'

// Quality 1 avoids a second lossy encoding: the photo directory compresses on import.
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 }

function getUris(result: ImagePicker.ImagePickerResult): string[] {
    return result.canceled ? [] : result.assets.map((asset) => asset.uri)
}

function toPickResult(uris: string[]): ImagePickResult {
    return uris.length > 0 ? { status: 'picked', uris } : { status: 'canceled' }
}

export const imagePicker: ImagePickerAdapter = {
    async takePhoto() {
        const permission = await ImagePicker.requestCameraPermissionsAsync()
        if (!permission.granted) return { status: 'denied' }
        return toPickResult(getUris(await ImagePicker.launchCameraAsync(OPTIONS)))
    },

    // The system picker runs outside the app and needs no permission.
    async pickFromLibrary(selectionLimit) {
        const result = await ImagePicker.launchImageLibraryAsync({
            ...OPTIONS,
            allowsMultipleSelection: selectionLimit > 1,
            orderedSelection: true,
            selectionLimit,
        })
        // Android's fallback picker ignores selectionLimit.
        return toPickResult(getUris(result).slice(0, selectionLimit))
    },

    async getPendingUris() {
        const result = await ImagePicker.getPendingResultAsync()
        return result && 'assets' in result ? getUris(result) : []
    },
}
