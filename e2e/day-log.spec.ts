import { getField, logDay, openSeededHike, PHOTO_PATH, pickFiles, saveDay } from './steps/dayLogs'
import { openHike } from './steps/hikes'
import { updateProfile } from './support/api'
import { buildDayLog, buildHike, getDateDaysAgo } from './support/records'
import { expect, test } from './support/test'

test('logs today with two taps and one number', async ({ device: { page } }) => {
    const hike = buildHike()
    await openSeededHike(page, hike, [buildDayLog(hike, { date: getDateDaysAgo(1), startMile: 442.2, endMile: 456.4 })])

    await page.getByRole('button', { name: 'Log today' }).click()
    await expect(getField(page, 'End mile')).toBeFocused()
    await page.keyboard.type('474,7')
    await saveDay(page)

    await expect(page.getByRole('button', { name: /^Day 2,.*18\.3 mi/ })).toBeVisible()
})

test('restores a draft with its photo after a restart in airplane mode', async ({ device }) => {
    const { page } = device
    await openSeededHike(page, buildHike())
    await device.goOffline()
    await page.getByRole('button', { name: 'Log today' }).click()
    await pickFiles(page, 'Library', PHOTO_PATH)
    await getField(page, 'Notes').fill('Ponies tomorrow')
    // The viewer opens only once the draft is stored.
    await page.getByRole('button', { name: 'Photo 1', exact: true }).click()
    await expect(page.getByText('1 of 1')).toBeVisible()

    await device.restartApp()
    await page.getByRole('button', { name: 'Log today' }).click()

    await expect(getField(page, 'Notes')).toHaveValue('Ponies tomorrow')
    await expect(page.getByRole('button', { name: 'Photo 1', exact: true }).locator('img')).toBeVisible()
})

test('reads kilometers back as typed', async ({ device }) => {
    const { page } = device
    const hiker = await openSeededHike(page, buildHike())
    await updateProfile(hiker, { distanceUnit: 'km' })
    await device.restartApp()
    await expect(page.getByText(/km to go/)).toBeVisible()
    await openHike(page)

    await page.getByRole('button', { name: 'Log today' }).click()
    await getField(page, 'Kilometers').fill('23,7')
    await saveDay(page)
    await page.getByRole('button', { name: /^Day 1,.*23\.7 km/ }).click()

    await expect(getField(page, 'Kilometers')).toHaveValue('23.7')
})

test('zooms a photo from the grid with a double tap', async ({ device: { page } }) => {
    await openSeededHike(page, buildHike())
    await logDay(page, { miles: '14.2', hasPhoto: true })
    await page.getByRole('button', { name: 'Photos' }).click()
    await page.getByRole('button', { name: /^Photo from/ }).click()
    const photo = page.getByRole('img', { name: 'Photo 1' })

    await photo.dblclick({ delay: 30 })

    await expect.poll(async () => (await photo.boundingBox())?.width).toBe(390 * 2.5)
})
