import type { Route } from '@playwright/test'
import { openSetting, openTab, signIn } from '../steps/account'
import { callApi, createHiker } from '../support/api'
import { captureScreen } from '../support/captureScreen'
import { API_URL } from '../support/environment'
import { getDateDaysAgo } from '../support/records'
import { expect, test } from '../support/test'

const LONG_LABEL = 'Grandma Josephine and everyone at the Thursday quilting club'

test('settings', async ({ device: { page, goOffline } }) => {
    const hiker = await createHiker('Wanders With A Very Long Name')
    await callApi(hiker, 'POST', '/share-links', { label: 'Mom and Dad' })
    await signIn(page, hiker)
    await openTab(page, 'Settings')
    await captureScreen(page, 'settings')
    await page.getByRole('button', { name: 'See what others see' }).click()
    await expect(page.getByText('Mom and Dad')).toBeVisible()
    await captureScreen(page, 'settings-viewer-pages')
    await page.getByRole('button', { name: 'Close' }).click()
    await goOffline()
    await page.getByRole('switch', { name: 'Public profile' }).click()
    await captureScreen(page, 'settings-make-public')
    await page.getByRole('button', { name: 'Make public' }).click()
    await captureScreen(page, 'settings-account', {
        scrollTarget: page.getByRole('button', { name: 'Delete account' }),
    })
    await page.getByRole('button', { name: 'Sign out' }).click()
    await captureScreen(page, 'settings-sign-out-unsynced')
})

test('share links', async ({ device: { page, goOffline } }) => {
    const hiker = await createHiker()
    await signIn(page, hiker)
    await openSetting(page, 'Share links')
    await expect(page.getByText('Let people at home follow along')).toBeVisible()
    await captureScreen(page, 'share-links-empty')
    await callApi(hiker, 'POST', '/share-links', { label: LONG_LABEL, expiresOn: getDateDaysAgo(-90) })
    await page.getByRole('button', { name: 'New share link' }).click()
    await page.getByRole('textbox', { name: 'Who is it for?' }).fill('Mom and Dad')
    await page.getByRole('switch', { name: 'Include my journal' }).click()
    await captureScreen(page, 'share-link-editor')
    await page.getByRole('button', { name: 'Create link' }).click()
    await expect(page.getByText(LONG_LABEL)).toBeVisible()
    await captureScreen(page, 'share-links-full')
    await goOffline()
    await captureScreen(page, 'share-links-offline')
})

test('blocked hikers', async ({ device: { page } }) => {
    const hiker = await createHiker()
    await signIn(page, hiker)
    const heldRoute = new Promise<Route>((resolve) => page.route(`${API_URL}/blocks`, resolve, { times: 1 }))
    await openSetting(page, 'Blocked hikers')
    await captureScreen(page, 'blocked-loading')
    await (await heldRoute).abort()
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible()
    await captureScreen(page, 'blocked-error')
    await page.getByRole('button', { name: 'Retry' }).click()
    await expect(page.getByText('You haven’t blocked anyone')).toBeVisible()
    await captureScreen(page, 'blocked-empty')
    await page.goBack()
    for (const trailName of ['Yogi', 'Talks All Night At The Shelter']) {
        await callApi(hiker, 'PUT', `/blocks/${(await createHiker(trailName)).id}`)
    }
    await openSetting(page, 'Blocked hikers')
    await expect(page.getByText('Yogi')).toBeVisible()
    await captureScreen(page, 'blocked-full')
})

test('password, download and deletion', async ({ device: { page, goOffline } }) => {
    await signIn(page, await createHiker())
    await openSetting(page, 'Change password')
    await page.getByRole('button', { name: 'Change password' }).click()
    await captureScreen(page, 'change-password-error')
    await page.goBack()
    await openSetting(page, 'Delete account')
    await captureScreen(page, 'delete-account')
    await page.getByRole('button', { name: 'Download my data' }).click()
    await captureScreen(page, 'download')
    await page.getByRole('button', { name: 'Prepare my download' }).click()
    await expect(page.getByText('Your file is ready')).toBeVisible()
    await captureScreen(page, 'download-ready')
    await goOffline()
    await captureScreen(page, 'download-offline')
})
