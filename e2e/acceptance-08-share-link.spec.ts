import { confirmDialog, openSetting, signIn } from './steps/account'
import { createHiker, pushRecords } from './support/api'
import { buildDayLog, buildHike } from './support/records'
import { expect, test } from './support/test'

test('a share link shows a private hiker’s progress until it is revoked', async ({ openDevice, page: viewerPage }) => {
    const hiker = await createHiker()
    const hike = buildHike()
    await pushRecords(hiker, [hike, buildDayLog(hike, { miles: 14.2 })])
    const { page } = await openDevice({ permissions: ['clipboard-read', 'clipboard-write'] })
    await signIn(page, hiker)

    await openSetting(page, 'Share links')
    await page.getByRole('button', { name: 'New share link' }).click()
    await page.getByRole('textbox', { name: 'Who is it for?' }).fill('Mom and Dad')
    await page.getByRole('button', { name: 'Create link' }).click()
    await page.getByRole('button', { name: 'Copy link for Mom and Dad' }).click()
    await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible()

    await viewerPage.goto(await page.evaluate(() => navigator.clipboard.readText()))
    await expect(viewerPage.getByText('14.2 of 2,197.9 miles')).toBeVisible()

    await page.getByRole('button', { name: 'More actions for Mom and Dad' }).click()
    await page.getByRole('button', { name: 'Revoke' }).click()
    await confirmDialog(page, 'Revoke')
    await expect(page.getByRole('heading', { name: 'Let people at home follow along' })).toBeVisible()
    await viewerPage.reload()

    await expect(viewerPage.getByRole('heading', { name: 'This link is no longer active' })).toBeVisible()
    await expect(viewerPage.getByText('14.2')).toHaveCount(0)
})
