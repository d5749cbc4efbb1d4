export interface PickedDocument {
    name: string
    sizeBytes: number
    /** Loads the whole file into memory: check `sizeBytes` first. */
    readBytes(): Promise<Uint8Array>
}

export interface GeneratedDocument {
    /** A file name without directory separators. */
    name: string
    mimeType: string
    text: string
}

export interface DocumentsAdapter {
    /** Resolves to null if the user cancels. */
    pickTextFile(): Promise<PickedDocument | null>
    /** Writes `document` as UTF-8 and opens the share sheet. */
    shareFile(document: GeneratedDocument): Promise<void>
}
