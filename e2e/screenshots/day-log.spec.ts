import { signIn } from '../steps/account'
import { getField, openSeededHike, PHOTO_PATH, pickFiles } from '../steps/dayLogs'
import { openHike } from '../steps/hikes'
import { interceptSql } from '../steps/interceptSql'
import { createHiker, pushRecords } from '../support/api'
import { captureScreen, waitForPhotos } from '../support/captureScreen'
import { buildDayLog, buildHike, getDateDaysAgo } from '../support/records'
import { expect, test } from '../support/test'

test('day log editor', async ({ device }) => {
    const { page } = device
    const hike = buildHike({ startDate: getDateDaysAgo(37) })
    await openSeededHike(page, hike, [buildDayLog(hike, { date: getDateDaysAgo(1), startMile: 442.2, endMile: 456.4 })])
    await device.goOffline()
    await page.getByRole('button', { name: 'Log today' }).click()
    await captureScreen(page, 'day-editor-empty')

    await getField(page, 'End mile').fill('440')
    await getField(page, 'Camp').fill('Double Springs Shelter, past the second footbridge')
    await captureScreen(page, 'day-editor-descending-markers')

    await getField(page, 'End mile').fill('470.6')
    await getField(page, 'Miles').fill('61')
    await page.getByRole('button', { name: 'Save day' }).click()
    await captureScreen(page, 'day-editor-over-limit')

    await page.getByRole('button', { name: /from your markers/ }).click()
    await getField(page, 'Camp').fill('Damascus')
    await getField(page, 'Notes').fill(
        'Crossed into Virginia before lunch. Ponies tomorrow. Two milkshakes, no regrets.'
    )
    await pickFiles(page, 'Library', [PHOTO_PATH, PHOTO_PATH])
    await expect(page.getByText('Photos · 2 of 6')).toBeVisible()
    await captureScreen(page, 'day-editor-full')

    await page.evaluate(() => localStorage.setItem('preview.cameraPermission', 'denied'))
    await page.getByRole('button', { name: 'Camera' }).click()
    await captureScreen(page, 'day-editor-camera-denied', {
        scrollTarget: page.getByRole('button', { name: 'Open Settings' }),
    })

    await device.restartApp()
    await page.getByRole('button', { name: 'Log today' }).click()
    await waitForPhotos(page.getByRole('button', { name: /^Photo \d/ }), 2)
    await captureScreen(page, 'day-editor-restored-draft')

    await interceptSql(page, 'INSERT INTO dayLogs', 'diskFull')
    await page.getByRole('button', { name: 'Save day' }).click()
    await expect(page.getByText(/^Not saved yet/)).toBeVisible()
    await captureScreen(page, 'day-editor-disk-full')

    await page.goto('/day-editor?dayLogId=unknown')
    await expect(page.getByText('This day is no longer here')).toBeVisible()
    await captureScreen(page, 'day-editor-missing')
})

test('day log with a conflict copy', async ({ device: { page } }) => {
    const hiker = await createHiker()
    const hike = buildHike()
    const dayLog = buildDayLog(hike, { campName: 'Watauga Lake' })
    const baseUpdatedAt = '2025-01-01T10:00:00.000Z'
    await pushRecords(hiker, [hike, { ...dayLog, updatedAt: baseUpdatedAt }])
    for (const notes of ['Rain until noon, then a swim.', 'Met Sparrow at the dam and shared the last tortilla.']) {
        await pushRecords(hiker, [{ ...dayLog, payload: { ...dayLog.payload, notes }, baseUpdatedAt }])
    }
    await signIn(page, hiker)
    await openHike(page)
    await page.getByRole('button', { name: /^Day 1,/ }).click()
    await captureScreen(page, 'day-editor-conflict', {
        scrollTarget: page.getByRole('button', { name: 'Keep the notes above' }),
    })

    await page.getByRole('button', { name: 'Delete day' }).click()
    await captureScreen(page, 'day-editor-delete')
})
