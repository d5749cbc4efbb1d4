import { expect, it } from 'vitest'
import { selectOutboxItems } from '@/db/outbox/items'
import { getRecord } from '@/db/readRecords'
import { saveDayLog } from '@/db/repositories/dayLogs'
import { deleteRecord, restoreRecord } from '@/db/repositories/deletions'
import type { InMemoryServer } from '@/test/inMemoryServer/inMemoryServer'
import { syncFully } from '@/test/testDevice'
import { createDeviceWithDayLog } from './fixtures'

function eraseDayLogsAndPhotos({ records, photoFiles }: InMemoryServer) {
    for (const record of [...records.list('dayLog'), ...records.list('photo')]) {
        const updatedAt = new Date(Date.parse(record.updatedAt) + 1).toISOString()
        const erasedValues = record.entity === 'dayLog' ? { notes: '' } : { remoteKey: null }
        records.write({ ...record, payload: { ...record.payload, ...erasedValues }, updatedAt, deletedAt: updatedAt })
    }
    photoFiles.clear()
}

/** The hiker restores a hike while offline, and has signal only after the server has erased its contents. */
async function restoreBeforeErasure() {
    const { device, server, hike, dayLog } = await createDeviceWithDayLog()
    const photo = await device.photos.importImage('camera')
    await saveDayLog(device.database, { id: dayLog.id, values: dayLog, photos: [photo] })
    await deleteRecord(device.database, 'hike', hike.id)
    await syncFully(device)
    await restoreRecord(device.database, 'hike', hike.id)
    eraseDayLogsAndPhotos(server)
    await syncFully(device)
    return { device, server, dayLog, photo }
}

it('keeps the day logs of a restored hike that the server has erased meanwhile', async () => {
    const { device, dayLog } = await restoreBeforeErasure()

    expect(await getRecord(device.database, 'dayLog', dayLog.id)).toMatchObject({ notes: 'Original', deletedAt: null })
})

it('uploads the photos of a restored hike again if the server has erased them', async () => {
    const { server, photo } = await restoreBeforeErasure()

    expect(server.photoFiles.has(photo.id)).toBe(true)
})

it('sends only the hike when its deletion is undone before it was sent', async () => {
    const { device, hike } = await createDeviceWithDayLog()
    await deleteRecord(device.database, 'hike', hike.id)

    await restoreRecord(device.database, 'hike', hike.id)

    expect(await selectOutboxItems(device.database)).toMatchObject([{ entity: 'hike', op: 'upsert' }])
})
