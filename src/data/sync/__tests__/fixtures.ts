import { getRecord } from '@/db/readRecords'
import { addDayLogs } from '@/db/repositories/dayLogs'
import { addDays } from '@/domain/calendarDate'
import { createId } from '@/domain/ids'
import { createDayLog, createHike } from '@/test/builders'
import { createTestDevice, syncFully, type TestDevice } from '@/test/testDevice'

export const HOUR_MS = 3_600_000
export const DAY_MS = 24 * HOUR_MS

/** Returns a phone whose one hike and day log are on the server, with an empty request log. */
export async function createDeviceWithDayLog() {
    const device = await createTestDevice()
    const hike = await createHike(device.database, { status: 'active' })
    const dayLog = await createDayLog(device.database, hike.id, { notes: 'Original' })
    await syncFully(device)
    device.server.requests.length = 0
    return { device, hike, dayLog, server: device.server }
}

export async function createTwoDevices() {
    const fixture = await createDeviceWithDayLog()
    return { ...fixture, otherDevice: await createTestDevice(fixture.server) }
}

/** Adds zero-mile days whose notes compress about as poorly as prose. */
export function addBacklog({ database }: TestDevice, hikeId: string, dayCount: number, noteLength = 600) {
    const dayLogs = Array.from({ length: dayCount }, (_, index) => ({
        date: addDays('2020-01-01', index),
        miles: 0,
        notes: Array.from({ length: noteLength / 40 }, () => createId()).join(' '),
    }))
    return addDayLogs(database, hikeId, dayLogs)
}

export async function getNotes({ database }: TestDevice, dayLogId: string): Promise<string> {
    return (await getRecord(database, 'dayLog', dayLogId)).notes
}

export async function syncSequentially(...devices: TestDevice[]): Promise<void> {
    for (const device of devices) await syncFully(device)
}
