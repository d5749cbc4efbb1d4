/** `uris` are temporary: pass each to `PhotoDirectory.importImage` to keep the image. */
export type ImagePickResult = { status: 'picked'; uris: string[] } | { status: 'canceled' } | { status: 'denied' }

export interface ImagePickerAdapter {
    takePhoto(): Promise<ImagePickResult>
    pickFromLibrary(selectionLimit: number): Promise<ImagePickResult>
    /** Returns, once, the images picked while Android had terminated the process behind the camera or library. */
    getPendingUris(): Promise<string[]>
}
