import { callApi, createHiker, pushRecords } from './support/api'
import { buildDayLog, buildHike } from './support/records'
import { expect, test } from './support/test'

test('a share link shows a private hiker’s progress until it is revoked', async ({ page }) => {
    const hiker = await createHiker()
    const hike = buildHike()
    await pushRecords(hiker, [hike, buildDayLog(hike, { miles: 14.2 })])
    const link = await callApi(hiker, 'POST', '/share-links', { label: 'Mom and Dad' })

    await page.goto(link.url)
    await expect(page.getByText('14.2 of 2,197.9 miles')).toBeVisible()

    await callApi(hiker, 'DELETE', `/share-links/${link.id}`)
    await page.reload()

    await expect(page.getByRole('heading', { name: 'This link is no longer active' })).toBeVisible()
    await expect(page.getByText('14.2')).toHaveCount(0)
})
