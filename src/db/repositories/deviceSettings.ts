import type { Database, Reader, Transaction } from '../database'

/** State of this account on this phone. It is never synced. */
interface DeviceSettings {
    isLocationPaused: boolean
    lastRecordedPing: { lat: number; lng: number; recordedAt: string } | null
    lastPingSentAt: string | null
    /** The draft whose editor opened the camera or the library, in case the process dies behind it. */
    photoPickerRequest: { draftKey: string; editorHref: string; replacesPhotos: boolean } | null
    reportedTimeZone: string | null
    syncCursor: string | null
    lastSyncedAt: string | null
}

const DEFAULT_SETTINGS: DeviceSettings = {
    isLocationPaused: false,
    lastRecordedPing: null,
    lastPingSentAt: null,
    photoPickerRequest: null,
    reportedTimeZone: null,
    syncCursor: null,
    lastSyncedAt: null,
}

export async function getDeviceSetting<Key extends keyof DeviceSettings>(
    reader: Reader,
    key: Key
): Promise<DeviceSettings[Key]> {
    const row = await reader.getFirst<{ value: string }>('SELECT value FROM deviceSettings WHERE key = ?', [key])
    return row === null ? DEFAULT_SETTINGS[key] : JSON.parse(row.value)
}

export async function writeDeviceSetting<Key extends keyof DeviceSettings>(
    transaction: Transaction,
    key: Key,
    value: DeviceSettings[Key]
): Promise<void> {
    await transaction.run('REPLACE INTO deviceSettings (key, value) VALUES (?, ?)', [key, JSON.stringify(value)])
}

export function setDeviceSetting<Key extends keyof DeviceSettings>(
    database: Database,
    key: Key,
    value: DeviceSettings[Key]
): Promise<void> {
    return database.transact((transaction) => writeDeviceSetting(transaction, key, value))
}
