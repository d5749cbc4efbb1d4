import type { Page } from '@playwright/test'
import { signIn } from '../steps/account'
import { openSeededHike } from '../steps/dayLogs'
import { openHike } from '../steps/hikes'
import { interceptSql } from '../steps/interceptSql'
import { captureScreen, waitForPhotos } from '../support/captureScreen'
import { buildDayLog, buildHike } from '../support/records'
import { expect, test } from '../support/test'
import { getDemoLogin } from './demoLogin'

async function captureFromHike(page: Page, buttonName: string, name: string) {
    await page.getByRole('button', { name: buttonName }).click()
    await captureScreen(page, name)
    await page.goBack()
}

test('history of a hike without days', async ({ device: { page } }) => {
    await openSeededHike(page, buildHike())
    const hikePath = new URL(page.url()).pathname
    for (const name of ['calendar', 'photos']) {
        await page.goto(`${hikePath}/${name}`)
        await expect(page.getByRole('heading', { name }).first()).toBeVisible()
        await captureScreen(page, `${name}-empty`)
    }
})

test('calendar with missed days', async ({ device: { page } }) => {
    const hike = buildHike({ status: 'completed' })
    const dayLogs = [8.8, 12.4, 15.1, 0, 17.9, null, 21.3, 6.2, 0, 19.4, 22.8, null, 18.6, 24.3, 20.5, 14.2].flatMap(
        (miles, index) =>
            miles === null ? [] : buildDayLog(hike, { date: `2025-09-${10 + index}`, miles, isEstimated: index < 2 })
    )
    await openSeededHike(page, hike, dayLogs)
    await captureFromHike(page, 'Calendar', 'calendar-missed-days')
})

test('history of the demo hike', async ({ device: { page } }) => {
    await signIn(page, getDemoLogin('moss'))
    await openHike(page)
    await captureFromHike(page, 'Calendar', 'calendar-full')

    await page.getByRole('button', { name: 'Search' }).click()
    await captureScreen(page, 'search-empty')
    await page.getByRole('searchbox').fill('rain')
    await captureScreen(page, 'search-results')
    await page.getByRole('searchbox').fill('sasquatch')
    await captureScreen(page, 'search-no-matches')
    await page.goBack()

    await page.getByRole('button', { name: 'Photos' }).click()
    const photos = page.getByRole('button', { name: /^Photo from/ })
    await waitForPhotos(photos, 21)
    await captureScreen(page, 'photos-full')
    await photos.nth(2).click()
    await captureScreen(page, 'photo-viewer')
})

for (const [buttonName, sqlFragment] of [
    ['Calendar', 'MIN(isEstimated)'],
    ['Photos', 'FROM dayLogs JOIN photos'],
    ['Search', 'dayLogSearchTexts'],
]) {
    test(`${buttonName} while its query fails or is pending`, async ({ device: { page } }) => {
        const hike = buildHike()
        await openSeededHike(page, hike, [buildDayLog(hike)])
        await interceptSql(page, sqlFragment, 'error')
        await captureFromHike(page, buttonName, `${buttonName.toLowerCase()}-error`)
        await interceptSql(page, sqlFragment, 'pending')
        await captureFromHike(page, buttonName, `${buttonName.toLowerCase()}-loading`)
    })
}
