import type { Page } from '@playwright/test'
import { confirmDialog, getSyncBadge, openTab, signIn, submitSignIn } from '../steps/account'
import { logDay } from '../steps/dayLogs'
import { openHike, selectDate, selectHikeAction, selectTrail, showSections } from '../steps/hikes'
import { interceptSql } from '../steps/interceptSql'
import { createHiker, pushRecords, updatePrivacy, updateProfile } from '../support/api'
import { captureScreen, waitForPhotos } from '../support/captureScreen'
import { buildDayLog, buildHike, buildSection, getDateDaysAgo } from '../support/records'
import { expect, test } from '../support/test'
import { getDemoLogin } from './demoLogin'

const LONG_NAME = 'The long way round from Springer Mountain to Katahdin, with every blue blaze and side trail'

async function scrollToEnd(page: Page) {
    await page.mouse.move(195, 400)
    await page.mouse.wheel(0, 5000)
}

test('a hiker on day 38', async ({ device: { page } }) => {
    await signIn(page, getDemoLogin('moss'))
    await captureScreen(page, 'hikes-full')
    await openTab(page, 'Resume')
    await captureScreen(page, 'resume-full')
    await page.getByRole('button', { name: 'Share your resume' }).click()
    await captureScreen(page, 'resume-share-public')
    await page.getByRole('button', { name: 'Close' }).click()

    await openTab(page, 'Hikes')
    await openHike(page)
    await waitForPhotos(page.getByRole('button', { name: /^Day 3[678],/ }), 3)
    await captureScreen(page, 'hike-detail-days')
    await page.getByRole('button', { name: 'Log today' }).click()
    await waitForPhotos(page.getByRole('button', { name: /^Photo \d/ }), 2)
    await captureScreen(page, 'day-editor-saved')
    await page.getByRole('button', { name: 'Cancel' }).click()
    await showSections(page)
    await captureScreen(page, 'hike-detail-sections')
    await page.getByRole('radio', { name: 'Pace' }).click()
    await scrollToEnd(page)
    await captureScreen(page, 'hike-detail-pace')
    await page.getByRole('button', { name: 'More actions' }).click()
    await captureScreen(page, 'hike-detail-menu')
    await page.getByRole('button', { name: 'Delete hike' }).click()
    await captureScreen(page, 'hike-detail-delete')
    await confirmDialog(page, 'Cancel')
    await selectHikeAction(page, 'Edit hike')
    await captureScreen(page, 'hike-editor-full')
})

test('a completed 180-day hike', async ({ device: { page } }) => {
    await signIn(page, getDemoLogin('biscuit'))
    await openHike(page, '180 days')
    await captureScreen(page, 'hike-detail-completed')
})

test('a new account, offline', async ({ device }) => {
    const { page } = device
    await signIn(page, await createHiker())
    await captureScreen(page, 'hikes-empty')
    await device.goOffline()
    await openTab(page, 'Resume')
    await captureScreen(page, 'resume-empty')
    await page.getByRole('button', { name: 'Share your resume' }).click()
    await captureScreen(page, 'resume-share-private')
    await page.getByRole('button', { name: 'Close' }).click()

    await openTab(page, 'Hikes')
    await page.getByRole('button', { name: 'Add hike' }).click()
    await captureScreen(page, 'hike-editor-empty')
    await page.getByRole('button', { name: /^Trail/ }).click()
    await captureScreen(page, 'hike-editor-catalog')
    await page.getByRole('dialog').getByRole('radio', { name: 'Pacific Crest Trail' }).click()
    await page.getByRole('button', { name: 'Save hike' }).click()
    await page.getByText('No days logged yet').waitFor()
    await captureScreen(page, 'hike-detail-empty')
    await page.goBack()
    await page.getByRole('button', { name: 'Add hike' }).waitFor()
    await expect(getSyncBadge(page)).toHaveAccessibleName(/waiting/)
    await captureScreen(page, 'hikes-offline')
    await page.goto('/hikes/unknown')
    await page.getByRole('button', { name: 'Recently deleted' }).waitFor()
    await captureScreen(page, 'hike-detail-missing')
})

test('a past hike', async ({ device: { page } }) => {
    await signIn(page, await createHiker())
    await page.getByRole('button', { name: 'Add hike' }).click()
    await page.getByRole('radio', { name: 'Completed' }).click()
    await page.getByRole('textbox', { name: 'Distance hiked' }).fill('211')
    await page.getByRole('button', { name: 'Save hike' }).click()
    await captureScreen(page, 'hike-editor-errors')
    await selectTrail(page, 'John Muir Trail')
    await selectDate(page, 'Start date', '2025-08-01')
    await selectDate(page, 'End date', '2025-08-17')
    await captureScreen(page, 'hike-editor-past')
    await page.getByRole('button', { name: 'Save hike' }).click()
    await confirmDialog(page, 'Done')
    await captureScreen(page, 'hike-detail-estimated')
})

test('long names in kilometers, before noon', async ({ device: { page } }) => {
    const hiker = await createHiker('Wandering Albatross of Vermont')
    const hike = buildHike({ name: LONG_NAME, trailName: 'International Appalachian Trail and Sentier des Appalaches' })
    const dayLogs = Array.from({ length: 90 }, (_, index) =>
        buildDayLog(hike, { date: getDateDaysAgo(index + 2), miles: 15 + ((index * 7) % 20), campName: LONG_NAME })
    )
    const otherHikes = ['planned', 'completed'].map((status) => buildHike({ name: `Another ${LONG_NAME}`, status }))
    await pushRecords(hiker, [
        hike,
        ...otherHikes,
        buildSection(hike, { name: LONG_NAME, completed: true }),
        ...dayLogs,
    ])
    await updateProfile(hiker, { distanceUnit: 'km', bio: `${LONG_NAME}. ${LONG_NAME}.` })
    await updatePrivacy(hiker, { sharingEnabled: true })
    await page.clock.setSystemTime(`${getDateDaysAgo(0)}T08:00`)

    await signIn(page, hiker)
    await captureScreen(page, 'hikes-long-names')
    await openTab(page, 'Resume')
    await captureScreen(page, 'resume-long-names')
    await openTab(page, 'Hikes')
    await openHike(page, 'International')
    await captureScreen(page, 'hike-detail-long-names')
    await selectHikeAction(page, 'Edit hike')
    await captureScreen(page, 'hike-editor-long-names')
    await page.getByRole('button', { name: 'Cancel' }).click()
    await selectHikeAction(page, 'Mark hike complete')
    await confirmDialog(page, 'Mark complete')
    await page.getByText('Location sharing is paused').waitFor()
    await captureScreen(page, 'celebration-hike')
})

test('crossing a milestone', async ({ device: { page } }) => {
    const hiker = await createHiker()
    const hike = buildHike()
    const dayLogs = [1, 2, 3, 4].map((dayCount) => buildDayLog(hike, { date: getDateDaysAgo(dayCount), miles: 23 }))
    await pushRecords(hiker, [hike, ...dayLogs])
    await signIn(page, hiker)

    await logDay(page, { miles: '14.2' })
    await page.getByRole('button', { name: 'Keep walking' }).waitFor()
    await captureScreen(page, 'celebration-milestone')
})

test('restoring on a new phone', async ({ device: { page } }) => {
    await page.route('**/sync/pull*', () => undefined)
    await page.goto('/sign-in')
    await submitSignIn(page, await createHiker())

    await captureScreen(page, 'hikes-loading')
})

test('a failed database read', async ({ device: { page } }) => {
    await page.goto('/sign-in')
    await interceptSql(page, 'totalMiles', 'error')
    await submitSignIn(page, await createHiker())

    await page.getByRole('button', { name: 'Retry' }).waitFor()
    await captureScreen(page, 'hikes-error')
})

for (const [state, outcome] of [
    ['loading', 'pending'],
    ['error', 'error'],
] as const) {
    test(`resume and hike detail: ${state}`, async ({ device: { page } }) => {
        const hiker = await createHiker()
        await pushRecords(hiker, [buildHike()])
        await signIn(page, hiker)
        await interceptSql(page, 'AS sectionName', outcome)
        await interceptSql(page, 'ORDER BY sortIndex, id', outcome)

        await openTab(page, 'Resume')
        await captureScreen(page, `resume-${state}`)
        await openTab(page, 'Hikes')
        await page.getByRole('button', { name: 'Georgia to Maine' }).click()
        await captureScreen(page, `hike-detail-${state}`)
    })
}

test('starting a second hike', async ({ device: { page } }) => {
    const hiker = await createHiker()
    await pushRecords(hiker, [buildHike(), buildHike({ name: 'Colorado Trail', status: 'planned' })])
    await signIn(page, hiker)
    await openHike(page, 'Colorado Trail')
    await page.getByRole('radio', { name: 'Pace' }).click()
    await captureScreen(page, 'hike-detail-pace-empty')
    await showSections(page)
    await captureScreen(page, 'hike-detail-sections-empty')

    await selectHikeAction(page, 'Start hike')
    await page.getByText('Switch your active hike?').waitFor()
    await captureScreen(page, 'hike-detail-switch-active')
})
