import { getField, openSeededHike, saveDay } from './steps/dayLogs'
import { buildDayLog, buildHike } from './support/records'
import { expect, test } from './support/test'

test('logs a missed day from the calendar', async ({ device: { page } }) => {
    const hike = buildHike({ status: 'completed' })
    const dayLogs = ['2025-04-14', '2025-04-16'].map((date) => buildDayLog(hike, { date }))
    await openSeededHike(page, hike, dayLogs)
    await page.getByRole('button', { name: 'Calendar' }).click()

    await page.getByRole('button', { name: 'Tue, Apr 15, 2025, not logged' }).click()
    await getField(page, 'Miles').fill('9.5')
    await saveDay(page)

    await expect(page.getByRole('button', { name: 'Tue, Apr 15, 2025, 9.5 mi' })).toBeVisible()
})

test('finds a day offline, whatever the case and accents', async ({ device }) => {
    const { page } = device
    const hike = buildHike()
    await openSeededHike(page, hike, [
        buildDayLog(hike, { date: '2025-04-14', notes: 'Crème brûlée in town' }),
        buildDayLog(hike, { date: '2025-04-15', notes: 'Rain' }),
    ])
    await device.goOffline()
    await page.getByRole('button', { name: 'Search' }).click()

    await page.getByRole('searchbox').fill('BRULEE')
    await page.getByRole('button', { name: /Crème brûlée/ }).click()

    await expect(getField(page, 'Notes')).toHaveValue('Crème brûlée in town')
})
