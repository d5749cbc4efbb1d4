import type { Route } from '@playwright/test'
import { getSyncBadge, openSetting, signIn } from '../steps/account'
import { logDay } from '../steps/dayLogs'
import { createHike } from '../steps/hikes'
import { interceptSql } from '../steps/interceptSql'
import { createHiker, pushRecords } from '../support/api'
import { captureScreen } from '../support/captureScreen'
import { API_URL } from '../support/environment'
import { buildDayLog, buildHike } from '../support/records'
import { expect, test } from '../support/test'

test('sync', async ({ device: { page, goOffline, goOnline, restartApp } }) => {
    await signIn(page, await createHiker())
    await getSyncBadge(page).click()
    await captureScreen(page, 'sync-backed-up')

    await goOffline()
    await restartApp()
    await createHike(page, {
        name: 'Georgia to Maine, the long way round with every side trail',
        sectionName: 'Georgia',
    })
    await logDay(page, { miles: '14.2', hasPhoto: true })
    await restartApp()
    await getSyncBadge(page).click()
    await captureScreen(page, 'sync-offline')

    const heldUpload = new Promise<Route>((resolve) => page.route(`${API_URL}/media/*`, resolve, { times: 1 }))
    await goOnline()
    await expect(page.getByText('Photo 1 of 1')).toBeVisible()
    await captureScreen(page, 'sync-uploading')

    await (await heldUpload).fulfill({ status: 422, json: { code: 'invalid_image', message: 'Not an image' } })
    await expect(page.getByText('Some things didn’t send')).toBeVisible()
    await captureScreen(page, 'sync-failed')
    await page.getByRole('button', { name: 'More actions' }).click()
    await captureScreen(page, 'sync-menu')
})

test('recently deleted', async ({ device: { page } }) => {
    const hiker = await createHiker()
    await signIn(page, hiker)
    await openSetting(page, 'Recently deleted')
    await captureScreen(page, 'recently-deleted-empty')

    const hike = buildHike()
    const deletedRecords = [buildDayLog(hike), buildHike({ name: 'Colorado Trail, second try', status: 'planned' })]
    await pushRecords(hiker, [hike, ...deletedRecords.map((record) => ({ ...record, op: 'delete' }))])
    await page.reload()
    await expect(page.getByText('Colorado Trail')).toBeVisible()
    await captureScreen(page, 'recently-deleted-full')
})

test('recently deleted while its query fails or is pending', async ({ device: { page } }) => {
    await signIn(page, await createHiker())
    await interceptSql(page, 'SELECT deleted.*', 'error')
    await openSetting(page, 'Recently deleted')
    await captureScreen(page, 'recently-deleted-error')
    await interceptSql(page, 'SELECT deleted.*', 'pending')
    await page.getByRole('button', { name: 'Retry' }).click()
    await captureScreen(page, 'recently-deleted-loading')
})
