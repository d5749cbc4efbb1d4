import type { Page } from '@playwright/test'
import { confirmDialog, getSyncBadge, openSetting, signIn, submitSignIn, waitUntilBackedUp } from './steps/account'
import { createHike } from './steps/hikes'
import { callApi, createHiker, pullRecords, pushRecords } from './support/api'
import { buildHike } from './support/records'
import { expect, test } from './support/test'

const NEW_PASSWORD = 'a new passphrase'

async function changePassword(page: Page, currentPassword: string) {
    await openSetting(page, 'Change password')
    await page.getByLabel('Current password', { exact: true }).fill(currentPassword)
    await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD)
    await page.getByRole('button', { name: 'Change password' }).click()
    await page.getByRole('button', { name: 'Done' }).click()
}

test('a changed password signs in after signing out', async ({ device: { page } }) => {
    const hiker = await createHiker()
    await signIn(page, hiker)
    await changePassword(page, hiker.password)

    await openSetting(page, 'Sign out')
    await confirmDialog(page, 'Sign out')
    await submitSignIn(page, { email: hiker.email, password: NEW_PASSWORD })

    await expect(page.getByRole('heading', { name: 'Hikes' })).toBeVisible()
})

test('a phone signed out by a password change keeps its unsynced hike', async ({ device, openDevice }) => {
    const hiker = await createHiker()
    await signIn(device.page, hiker)
    await device.goOffline()
    await createHike(device.page)
    const { page: otherPage } = await openDevice()
    await signIn(otherPage, hiker)
    await changePassword(otherPage, hiker.password)

    await device.goOnline()
    await expect(device.page.getByText('You were signed out')).toBeVisible()
    await submitSignIn(device.page, { email: hiker.email, password: NEW_PASSWORD })
    await waitUntilBackedUp(device.page)

    const { token } = await callApi(null, 'POST', '/auth/signin', { email: hiker.email, password: NEW_PASSWORD })
    expect(await pullRecords({ ...hiker, token })).toContainEqual(expect.objectContaining({ entity: 'hike' }))
})

test('deleting the account ends its sign-in and its share links', async ({ device: { page }, request }) => {
    const hiker = await createHiker()
    const link = await callApi(hiker, 'POST', '/share-links', { label: 'Mom and Dad' })
    await signIn(page, hiker)

    await openSetting(page, 'Delete account')
    await page.getByRole('button', { name: 'Delete my account' }).click()
    await confirmDialog(page, 'Delete forever')

    await expect(page.getByText('Your account has been deleted')).toBeVisible()
    expect(await (await request.get(link.url)).text()).toContain('This link is no longer active')
    await submitSignIn(page, hiker)
    await expect(page.getByRole('alert')).toContainText('That email and password don’t match.')
})

test('the next account on a phone sees nothing of the previous one', async ({ device: { page } }) => {
    const [firstHiker, secondHiker] = [await createHiker(), await createHiker()]
    await pushRecords(firstHiker, [buildHike()])
    await signIn(page, firstHiker)

    await openSetting(page, 'Sign out')
    await confirmDialog(page, 'Sign out')
    await submitSignIn(page, secondHiker)

    await expect(getSyncBadge(page)).toHaveAccessibleName('Sync: Backed up')
    await expect(page.getByText('Georgia to Maine')).toHaveCount(0)
})

test('"Download my data" ends in a ZIP file', async ({ device: { page } }) => {
    await signIn(page, await createHiker())
    await openSetting(page, 'Download my data')
    await page.getByRole('button', { name: 'Prepare my download' }).click()
    await expect(page.getByText('Your file is ready')).toBeVisible()

    const download = page.waitForEvent('download')
    await page.getByRole('button', { name: 'Download ZIP' }).click()

    expect((await download).suggestedFilename()).toMatch(/\.zip$/)
})
