import type { Database, Reader } from '@/db/database'
import { getDeviceSetting, writeDeviceSetting } from '@/db/repositories/deviceSettings'
import { getPrivacy } from '@/db/repositories/privacy'
import { JSON_ARRAY_VALUES } from '@/db/sql'
import { createId } from '@/domain/ids'
import { getAudience, isPingDue, type Position, type RecordedPosition } from '@/domain/locationSharing'

const MAX_QUEUED_PING_COUNT = 20

export interface QueuedPing {
    id: string
    lat: number
    lng: number
    accuracyM: number
    recordedAt: string
    visibility: 'tramily' | 'broad'
}

export interface RecordingStatus {
    isPaused: boolean
    lastRecordedAt: string | null
    lastSentAt: string | null
    queuedPingCount: number
}

export async function isRecordingEnabled(reader: Reader): Promise<boolean> {
    return (await getPrivacy(reader)).sharingEnabled && !(await getDeviceSetting(reader, 'isLocationPaused'))
}

export async function findLastPing(reader: Reader): Promise<RecordedPosition | null> {
    const ping = await getDeviceSetting(reader, 'lastRecordedPing')
    return ping && { latitude: ping.lat, longitude: ping.lng, recordedAtMs: Date.parse(ping.recordedAt) }
}

/** Queues `position` if recording is enabled and a ping is due. Resolves to whether it did. */
export function recordPosition(database: Database, position: Position): Promise<boolean> {
    return database.transact(async (transaction) => {
        const now = transaction.getCurrentTime()
        if (!(await isRecordingEnabled(transaction))) return false
        if (!isPingDue(await findLastPing(transaction), position, now.getTime())) return false

        const ping = { lat: position.latitude, lng: position.longitude, recordedAt: now.toISOString() }
        const visibility = getAudience(await getPrivacy(transaction)) === 'everyone' ? 'broad' : 'tramily'
        await transaction.run(
            'INSERT INTO queuedPings (id, lat, lng, accuracyM, recordedAt, visibility) VALUES (?, ?, ?, ?, ?, ?)',
            [createId(), ping.lat, ping.lng, position.accuracyM, ping.recordedAt, visibility]
        )
        await transaction.run(
            'DELETE FROM queuedPings WHERE rowid NOT IN (SELECT rowid FROM queuedPings ORDER BY rowid DESC LIMIT ?)',
            [MAX_QUEUED_PING_COUNT]
        )
        await writeDeviceSetting(transaction, 'lastRecordedPing', ping)
        return true
    })
}

/** Returns the oldest first. */
export function listQueuedPings(reader: Reader): Promise<QueuedPing[]> {
    return reader.getAll<QueuedPing>('SELECT * FROM queuedPings ORDER BY rowid')
}

export function dequeuePings(database: Database, pings: QueuedPing[], { wereSent = false } = {}): Promise<void> {
    return database.transact(async (transaction) => {
        const ids = JSON.stringify(pings.map(({ id }) => id))
        await transaction.run(`DELETE FROM queuedPings WHERE id IN ${JSON_ARRAY_VALUES}`, [ids])
        if (wereSent) {
            await writeDeviceSetting(transaction, 'lastPingSentAt', transaction.getCurrentTime().toISOString())
        }
    })
}

export async function getRecordingStatus(reader: Reader): Promise<RecordingStatus> {
    return {
        isPaused: await getDeviceSetting(reader, 'isLocationPaused'),
        lastRecordedAt: (await getDeviceSetting(reader, 'lastRecordedPing'))?.recordedAt ?? null,
        lastSentAt: await getDeviceSetting(reader, 'lastPingSentAt'),
        queuedPingCount: (await listQueuedPings(reader)).length,
    }
}
