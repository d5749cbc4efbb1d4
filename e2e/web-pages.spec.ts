import { APPALACHIAN_ROUTE, createSharedHike } from './steps/webPages'
import { callApi, updatePrivacy, updateProfile } from './support/api'
import { expect, test } from './support/test'

const SCENARIO = { dayCount: 40, route: APPALACHIAN_ROUTE, includesJournal: true }

test('the share page loads only from its own origin, without errors', async ({ page, baseURL }) => {
    const { shareUrl } = await createSharedHike(SCENARIO)
    const origins = new Set<string>()
    const errors: string[] = []
    page.on('request', (request) => origins.add(new URL(request.url()).origin))
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()))

    await page.goto(shareUrl)

    expect([...origins]).toEqual([baseURL])
    expect(errors).toEqual([])
})

test('the longest trail name does not overflow a 320 px screen', async ({ page }) => {
    const trailName = `${'W'.repeat(17)}${Date.now()}`
    const { shareUrl, profileUrl } = await createSharedHike({
        ...SCENARIO,
        trailName,
        profile: { statusMessage: 'W'.repeat(200) },
    })
    await page.setViewportSize({ width: 320, height: 640 })

    for (const url of [shareUrl, profileUrl]) {
        await page.goto(url)
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320)
    }
})

test.describe('without JavaScript', () => {
    test.use({ javaScriptEnabled: false })

    test('a photo opens at full size and closes', async ({ page }) => {
        await page.goto((await createSharedHike(SCENARIO)).shareUrl)
        const fullPhoto = page.getByRole('img', { name: 'Photo 1 from day 40, full size' })

        await page.getByRole('button', { name: 'Photo 1 from day 40' }).click()
        await expect(fullPhoto).toBeVisible()

        await page.getByRole('button', { name: 'Close' }).click()
        await expect(fullPhoto).toBeHidden()
    })

    test('the first month leads to day 1', async ({ page }) => {
        await page.goto((await createSharedHike(SCENARIO)).shareUrl)

        await page.getByRole('navigation', { name: 'Days by month' }).getByRole('link').first().click()

        await expect(page.getByText('Day 1', { exact: true })).toBeVisible()
    })
})

test.describe('an open share page', () => {
    let sharedHike: Awaited<ReturnType<typeof createSharedHike>>

    test.beforeEach(async ({ page }) => {
        sharedHike = await createSharedHike(SCENARIO)
        await page.clock.install()
        await page.goto(sharedHike.shareUrl)
    })

    test('shows a new status message within a minute', async ({ page }) => {
        await updateProfile(sharedHike.hiker, { statusMessage: 'No news until June 18' })

        await page.clock.fastForward('01:00')

        await expect(page.getByText('No news until June 18')).toBeVisible()
    })

    test('keeps a photo open while it refreshes', async ({ page }) => {
        await page.getByRole('button', { name: 'Photo 1 from day 40' }).click()
        await updateProfile(sharedHike.hiker, { distanceUnit: 'km' })

        await page.clock.fastForward('01:00')

        await expect(page.getByText('kilometers each day')).toBeAttached()
        await expect(page.getByRole('img', { name: 'full size' })).toBeVisible()
    })

    test('drops the map once sharing is off', async ({ page }) => {
        await updatePrivacy(sharedHike.hiker, { sharingEnabled: false })

        await page.clock.fastForward('01:00')

        await expect(page.getByRole('heading', { name: 'No location to show' })).toBeVisible()
    })

    test('says so once its link is revoked', async ({ page }) => {
        await callApi(sharedHike.hiker, 'DELETE', `/share-links/${sharedHike.linkId}`)

        await page.clock.fastForward('01:00')

        await expect(page.getByRole('heading', { name: 'This link is no longer active' })).toBeVisible()
    })
})
