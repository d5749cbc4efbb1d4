import { expect, it } from 'vitest'
import { addDays } from '@/domain/calendarDate'
import { buildPhotoAttachment, createDayLog, createHike } from '@/test/builders'
import { createTestDatabase } from '@/test/testDatabase'
import { addDayLogs } from '../../repositories/dayLogs'
import { DAY_PAGE_SIZE, listDayPreviews } from '../hikeDays'

async function setUpHike() {
    const database = await createTestDatabase()
    return { database, hikeId: (await createHike(database)).id }
}

it('lists the newest log first', async () => {
    const { database, hikeId } = await setUpHike()
    await createDayLog(database, hikeId, { date: '2026-05-01' })
    await createDayLog(database, hikeId, { date: '2026-05-02' })

    const days = await listDayPreviews(database, hikeId, null)

    expect(days.map(({ date }) => date)).toEqual(['2026-05-02', '2026-05-01'])
})

it('returns each log once when a page ends between logs of one date', async () => {
    const { database, hikeId } = await setUpHike()
    const dayLogs = Array.from({ length: DAY_PAGE_SIZE + 5 }, (_, index) => ({
        date: addDays('2026-01-01', Math.floor(index / 3)),
        miles: 5,
    }))
    await addDayLogs(database, hikeId, dayLogs)

    const firstPage = await listDayPreviews(database, hikeId, null)
    const secondPage = await listDayPreviews(database, hikeId, firstPage.at(-1) ?? null)

    expect([firstPage.length, secondPage.length]).toEqual([DAY_PAGE_SIZE, 5])
    expect(new Set([...firstPage, ...secondPage].map(({ id }) => id)).size).toBe(dayLogs.length)
})

it('includes only the first photo of a log', async () => {
    const { database, hikeId } = await setUpHike()
    const firstPhoto = buildPhotoAttachment()
    await createDayLog(database, hikeId, {}, [firstPhoto, buildPhotoAttachment()])

    expect(await listDayPreviews(database, hikeId, null)).toMatchObject([{ photo: { id: firstPhoto.id } }])
})
