import type { Page } from '@playwright/test'
import {
    APPALACHIAN_ROUTE,
    createPasswordResetUrl,
    createSharedHike,
    renderServerErrorPage,
    type Scenario,
} from '../steps/webPages'
import { captureScreen } from '../support/captureScreen'
import { getDateDaysAgo } from '../support/records'
import { test } from '../support/test'

const DEMO_SHARE_PATH = '/s/DemoLinkForMomAndDad000000000000'
const VIEWPORTS = [
    { width: 1280, height: 860 },
    { width: 390, height: 844 },
    { width: 320, height: 640 },
]

const SCENARIOS: Record<string, Scenario> = {
    sierra: {
        trailName: 'Switchback',
        profile: { statusMessage: 'Into the Sierra, no news until June 18' },
        hike: { trailName: 'Pacific Crest Trail', plannedMiles: 2652.6, endDate: getDateDaysAgo(-100) },
        dayCount: 66,
        route: [
            [36.2, -118.13],
            [36.56, -118.35],
            [36.83, -118.41],
            [37.11, -118.67],
        ],
    },
    'new-zealand': {
        trailName: 'Kea',
        profile: { distanceUnit: 'km' },
        hike: { trailName: 'Te Araroa', direction: 'SOBO', plannedMiles: 1909.47 },
        dayCount: 92,
        route: [
            [-41.2, 174.1],
            [-41.28, 173.77],
            [-41.5, 173.2],
            [-41.8, 172.84],
        ],
    },
    spain: {
        trailName: 'Zoë / Ñandú',
        profile: { distanceUnit: 'km' },
        hike: { trailName: 'Camino Francés', direction: 'other', plannedMiles: 484.67 },
        dayCount: 36,
        route: [
            [42.7, -7.04],
            [42.78, -7.41],
            [42.87, -7.87],
            [42.93, -8.16],
        ],
    },
    sweden: {
        trailName: 'Hjortron',
        hike: { trailName: 'Kungsleden', direction: 'SOBO', plannedMiles: 273.4 },
        dayCount: 4,
        route: [
            [68.36, 18.78],
            [68.13, 18.6],
            [67.85, 18.3],
        ],
    },
    'first-day': {
        trailName: 'Thistle',
        hike: { trailName: 'West Highland Way', plannedMiles: 96 },
        dayCount: 1,
        route: [[56.06, -4.45]],
    },
    'before-start': { trailName: 'Early Bird', hike: { status: 'planned', startDate: getDateDaysAgo(-12) } },
    finished: {
        trailName: 'Katahdin Kate',
        hike: { status: 'completed' },
        dayCount: 180,
        route: [
            [45.3, -69.5],
            [45.7, -69.1],
            [45.9, -68.92],
        ],
    },
    'no-location': { trailName: 'Quiet Type', dayCount: 20 },
    'no-hike': { trailName: 'Newcomer', hike: null },
    'long-text': {
        trailName: 'Wolfeschlegelsteinhausenberger',
        profile: { bio: 'Slow uphill, fast to town. '.repeat(18), statusMessage: 'No signal for a while. '.repeat(8) },
        hike: {
            name: 'The long way from Georgia to Maine and back',
            trailName: 'Eastern Continental Trail by way of the Pinhoti',
        },
        dayCount: 12,
        route: APPALACHIAN_ROUTE,
        includesJournal: true,
    },
}

async function capturePage(page: Page, url: string, name: string) {
    await page.goto(url)
    // A full-page screenshot does not scroll, so it would miss lazy images.
    await page.locator('.photo img').evaluateAll((images) => {
        for (const image of images) image.removeAttribute('loading')
    })
    await captureScreen(page, `web-${name}`, { viewports: VIEWPORTS, fullPage: true })
}

for (const [name, scenario] of Object.entries(SCENARIOS)) {
    test(`share page and profile: ${name}`, async ({ page }) => {
        const { shareUrl, profileUrl } = await createSharedHike(scenario)
        await capturePage(page, shareUrl, `share-${name}`)
        await capturePage(page, profileUrl, `profile-${name}`)
    })
}

test('pages of the demo hiker', async ({ page }) => {
    await capturePage(page, '/u/Moss', 'profile')
    await capturePage(page, DEMO_SHARE_PATH, 'share')
    await page
        .getByRole('button', { name: /^Photo/ })
        .first()
        .click()
    await captureScreen(page, 'web-share-photo', { viewports: VIEWPORTS })
    const monthUrl = await page.getByRole('navigation').getByRole('link').last().getAttribute('href')
    await capturePage(page, String(monthUrl), 'share-month')
})

test('message pages', async ({ page }) => {
    await capturePage(page, '/s/unknown', 'inactive-link')
    await capturePage(page, '/u/unknown', 'not-found')
    await capturePage(page, '/downloads/unknown', 'download-expired')
    await capturePage(page, '/reset-password/unknown', 'password-reset-expired')
    await capturePage(page, await createPasswordResetUrl(), 'password-reset')
})

test('server error page', async ({ page }) => {
    const body = renderServerErrorPage()
    await page.route('**/u/Moss', (route) => route.fulfill({ status: 500, contentType: 'text/html', body }))
    await capturePage(page, '/u/Moss', 'server-error')
})
