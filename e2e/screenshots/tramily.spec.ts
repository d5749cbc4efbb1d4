import type { Page } from '@playwright/test'
import { confirmDialog, openSetting, openTab, signIn } from '../steps/account'
import { getField, PHOTO_PATH, pickFiles } from '../steps/dayLogs'
import {
    closeSheet,
    createSharingHiker,
    enableSharing,
    followHiker,
    GPS_DEVICE_OPTIONS,
    getEmptyMapMessage,
    getPins,
    getSharingSwitch,
    openPeople,
    openProfileBySearch,
    openSharingPanel,
    postPing,
    selectOption,
} from '../steps/tramily'
import { createHiker, pushRecords } from '../support/api'
import { captureScreen, waitForPhotos } from '../support/captureScreen'
import { API_URL } from '../support/environment'
import { buildDayLog, buildHike } from '../support/records'
import { expect, test } from '../support/test'
import { getDemoLogin } from './demoLogin'

const SOCIAL_ROUTES = new RegExp(`^${API_URL}/(pings|dashboard|follows|share-links)`)

/** Captures the page once it shows `text`. */
async function captureWithText(page: Page, text: string | RegExp, name: string) {
    await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible()
    await captureScreen(page, name)
}

test('map and dashboard with demo data', async ({ openDevice }) => {
    const device = await openDevice({ permissions: ['geolocation'] })
    const { page } = device
    await signIn(page, getDemoLogin('moss'))
    await openSharingPanel(page)
    await expect(page.getByRole('switch', { name: 'Pause' })).toBeChecked()
    await captureScreen(page, 'sharing-paused')
    await page.getByRole('switch', { name: 'Pause' }).click()
    await closeSheet(page)
    await captureWithText(page, /hikers on the map/, 'map-full')
    await selectOption(page, 'Tramily')
    await captureScreen(page, 'map-tramily')
    await page.getByRole('button', { name: /hikers on the map/ }).click()
    await captureScreen(page, 'map-hiker-list')
    await closeSheet(page)
    await openTab(page, 'Tramily')
    await captureWithText(page, 'Your tramily', 'tramily-full')
    await page.getByRole('button', { name: /^Sparrow/ }).click()
    await captureWithText(page, 'Profile', 'map-selected')
    await device.goOffline()
    await captureWithText(page, /^Last updated/, 'map-offline')
    await openTab(page, 'Tramily')
    await captureScreen(page, 'tramily-offline')
})

test('people with demo data', async ({ device }) => {
    const { page } = device
    await signIn(page, getDemoLogin('moss'))
    await openPeople(page)
    await captureWithText(page, /^Mark someone as tramily/, 'people-following')
    await page.getByRole('button', { name: 'Tramily: Sparrow' }).click()
    await captureScreen(page, 'people-relationship')
    await closeSheet(page)
    await selectOption(page, 'Followers')
    await captureWithText(page, /^Followers see/, 'people-followers')
    await selectOption(page, 'Trail Ghosts')
    await waitForPhotos(page.locator('body'), 3)
    await captureWithText(page, /^Only you can see/, 'people-ghosts')
    await page.getByRole('button', { name: 'Edit my profile' }).click()
    await captureWithText(page, 'Save profile', 'profile-editor')
    await page.getByRole('button', { name: 'Cancel' }).click()
    await openProfileBySearch(page, 'Biscuit')
    await captureWithText(page, 'On trail now', 'hiker-public')
    await page.getByRole('button', { name: 'More actions' }).click()
    await page.getByRole('button', { name: 'Block', exact: true }).click()
    await captureWithText(page, 'Block and go private', 'hiker-block-dialog')
    await confirmDialog(page, 'Cancel')
    await page.goBack()
    await page.getByRole('button', { name: 'Clear search' }).click()
    await selectOption(page, 'Following')
    await expect(page.getByText(/^Mark someone as tramily/)).toBeVisible()
    await device.goOffline()
    await captureWithText(page, /need a connection/, 'people-offline')
})

test('new account', async ({ device: { page } }) => {
    await signIn(page, await createHiker())
    await openTab(page, 'Map')
    await expect(getEmptyMapMessage(page)).toBeVisible()
    await captureScreen(page, 'map-empty')
    await openTab(page, 'Tramily')
    await captureWithText(page, 'Find your trail family', 'tramily-empty')
    await openPeople(page)
    await captureWithText(page, /not following anyone/, 'people-empty')
    await selectOption(page, 'Trail Ghosts')
    await captureWithText(page, 'No Trail Ghosts yet', 'people-ghosts-empty')
    await page.getByRole('searchbox').fill('Nobody')
    await captureWithText(page, /^No hiker called/, 'people-search-empty')
    await openProfileBySearch(page, 'Half Pint')
    await captureWithText(page, 'This profile is private', 'hiker-private')
})

test('ghost editor', async ({ device: { page } }) => {
    await signIn(page, await createHiker())
    await openPeople(page)
    await selectOption(page, 'Trail Ghosts')
    await page.getByRole('button', { name: 'Add a Trail Ghost' }).click()
    await page.getByRole('button', { name: 'Save Trail Ghost' }).click()
    await captureScreen(page, 'ghost-editor-invalid')
    await getField(page, 'Name').fill('Old Smokey')
    await getField(page, 'Note').fill('Two days ahead since Neel Gap. Draws a bear in every shelter log.')
    await pickFiles(page, 'Camera', PHOTO_PATH)
    await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible()
    await captureScreen(page, 'ghost-editor-full')
    await page.evaluate(() => localStorage.setItem('preview.cameraPermission', 'denied'))
    await page.getByRole('button', { name: 'Camera' }).click()
    await captureScreen(page, 'ghost-editor-camera-denied', {
        scrollTarget: page.getByRole('button', { name: 'Open Settings' }),
    })
    await page.getByRole('button', { name: 'Cancel' }).click()
    await captureWithText(page, 'Discard your changes?', 'ghost-editor-discard')
})

test('sharing panel', async ({ openDevice }) => {
    const device = await openDevice(GPS_DEVICE_OPTIONS)
    const { page } = device
    await signIn(page, await createHiker())
    await openSharingPanel(page)
    await captureWithText(page, /^Sharing is off/, 'sharing-off')
    await closeSheet(page)
    await enableSharing(page)
    await expect(page.getByText('Just now', { exact: true })).toHaveCount(2)
    await captureScreen(page, 'sharing-on')
    await device.goOffline()
    await selectOption(page, 'Everyone')
    await captureWithText(page, /^Your profile is private/, 'sharing-offline')
})

test('sharing panel without permission', async ({ device: { page } }) => {
    await signIn(page, await createHiker())
    await openSharingPanel(page)
    await getSharingSwitch(page).click()
    await captureWithText(page, 'Open Settings', 'sharing-permission-denied')
})

test('long names', async ({ device: { page } }) => {
    const [viewer, owner] = await Promise.all([createHiker(), createSharingHiker('Wolfgang Wanderlust-Weatherby')])
    await followHiker(owner, viewer, { isTramily: true })
    await followHiker(viewer, owner, { isTramily: true })
    const hike = buildHike({ trailName: 'Continental Divide National Scenic Trail' })
    await pushRecords(owner, [hike, buildDayLog(hike, { miles: 31.4 })])
    await postPing(owner)
    await signIn(page, viewer)
    await openTab(page, 'Map')
    await getPins(page).click()
    await captureScreen(page, 'map-long-name')
    await openTab(page, 'Tramily')
    await captureWithText(page, 'Your tramily', 'tramily-long-name')
    await openPeople(page)
    await captureWithText(page, /^Mark someone as tramily/, 'people-long-name')
})

const UNLOADED_STATES = {
    loading: (page: Page, routes: RegExp) => page.route(routes, () => undefined),
    error: (page: Page, routes: RegExp) => page.route(routes, (route) => route.abort()),
    'offline-uncached': (page: Page) => page.context().setOffline(true),
}

for (const [state, enterState] of Object.entries(UNLOADED_STATES)) {
    test(`state ${state}`, async ({ device: { page } }) => {
        await signIn(page, await createHiker())
        await enterState(page, SOCIAL_ROUTES)
        await openTab(page, 'Map')
        await captureScreen(page, `map-${state}`)
        await openTab(page, 'Tramily')
        await captureScreen(page, `tramily-${state}`)
        await openPeople(page)
        await captureScreen(page, `people-${state}`)
        await page.goBack()
        await openSetting(page, 'Share links')
        await captureScreen(page, `share-links-${state}`)
    })

    test(`hiker profile in state ${state}`, async ({ device: { page } }) => {
        const [viewer, owner] = await Promise.all([createHiker(), createHiker()])
        await followHiker(viewer, owner, { isTramily: false })
        await signIn(page, viewer)
        await openPeople(page)
        const row = page.getByRole('button', { name: new RegExp(`^${owner.trailName}`) })
        await expect(row).toBeVisible()
        await enterState(page, new RegExp(`^${API_URL}/hikers/`))
        await row.click()
        await captureScreen(page, `hiker-${state}`)
    })
}

test('build without a Maps key', async ({ device: { page } }) => {
    await page.addInitScript(() => localStorage.setItem('preview.mapsKey', 'missing'))
    await signIn(page, getDemoLogin('moss'))
    await openTab(page, 'Map')
    await captureWithText(page, 'Sparrow', 'map-without-key')
})
