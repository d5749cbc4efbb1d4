import type { Page } from '@playwright/test'
import { confirmDialog, openTab, signIn } from './steps/account'
import {
    closeSheet,
    createSharingHiker,
    DAMASCUS,
    enableSharing,
    followHiker,
    GPS_DEVICE_OPTIONS,
    getEmptyMapMessage,
    getPins,
    getSharingSwitch,
    listVisiblePings,
    openSharingPanel,
    postPing,
    selectOption,
} from './steps/tramily'
import { createHiker, pushRecords } from './support/api'
import { buildDayLog, buildHike } from './support/records'
import { expect, test } from './support/test'

/** Signs in as the tramily member of a hiker who shares, and opens the map. */
async function openMapAsMember(page: Page, { hasPing = true } = {}) {
    const [owner, member] = await Promise.all([createSharingHiker(), createHiker()])
    await followHiker(owner, member, { isTramily: true })
    if (hasPing) await postPing(owner)
    await signIn(page, member)
    await openTab(page, 'Map')
    await expect(hasPing ? getPins(page) : getEmptyMapMessage(page)).toBeVisible()
    return { owner, member }
}

test('shows a new ping without a refresh', async ({ device: { page } }) => {
    const { owner } = await openMapAsMember(page, { hasPing: false })

    await postPing(owner)

    await expect(getPins(page, owner.trailName)).toBeVisible()
})

test('shows new miles on the dashboard without a refresh', async ({ device: { page } }) => {
    const { owner } = await openMapAsMember(page)
    await openTab(page, 'Tramily')
    await expect(page.getByRole('heading', { name: 'Sharing with you' })).toBeVisible()

    const hike = buildHike()
    await pushRecords(owner, [hike, buildDayLog(hike, { date: new Date().toISOString().slice(0, 10), miles: 18.1 })])

    await expect(page.getByRole('button', { name: /Appalachian Trail.*18\.1 mi/ })).toBeVisible()
})

test('shows a change from my other phone without a refresh', async ({ device: { page }, openDevice }) => {
    const hiker = await createHiker()
    const otherDevice = await openDevice(GPS_DEVICE_OPTIONS)
    await signIn(page, hiker)
    await openSharingPanel(page)
    await signIn(otherDevice.page, hiker)

    await enableSharing(otherDevice.page)

    await expect(getSharingSwitch(page)).toBeChecked()
})

test('erases the cached pin of a hiker who removes me from their tramily', async ({ device }) => {
    const { page } = device
    const { owner, member } = await openMapAsMember(page)

    await followHiker(owner, member, { isTramily: false })
    await expect(getEmptyMapMessage(page)).toBeVisible()
    await postPing(owner, { hoursAgo: 0 })
    await device.goOffline()
    await device.restartApp()
    await openTab(page, 'Map')

    await expect(getEmptyMapMessage(page)).toBeVisible()
})

test('shows cached pins with their date after an offline restart', async ({ device }) => {
    const { page } = device
    const { owner } = await openMapAsMember(page)

    await device.goOffline()
    await device.restartApp()
    await openTab(page, 'Map')
    await selectOption(page, '48 Hrs')

    await expect(getPins(page, owner.trailName)).toBeVisible()
    await expect(page.getByText(/^Last updated/)).toBeVisible()
})

test('selects a hiker on the map from the dashboard', async ({ device: { page } }) => {
    const { owner } = await openMapAsMember(page)
    await openTab(page, 'Tramily')

    await page.getByRole('button', { name: new RegExp(`^${owner.trailName}`) }).click()

    await expect(page.getByRole('button', { name: /1 h ago Profile/ })).toBeVisible()
})

test('opens a profile from the pin card', async ({ device: { page } }) => {
    const { owner } = await openMapAsMember(page)

    await getPins(page, owner.trailName).click()
    await page.getByRole('button', { name: /1 h ago Profile/ }).click()

    await expect(page.getByRole('heading', { name: owner.trailName })).toBeVisible()
})

test('sends the pings that were saved offline after reconnecting', async ({ openDevice }) => {
    const hiker = await createHiker()
    const device = await openDevice(GPS_DEVICE_OPTIONS)
    await signIn(device.page, hiker)
    await device.goOffline()
    await enableSharing(device.page)
    await expect(device.page.getByText('1 waiting for signal')).toBeVisible()
    await device.context.setGeolocation({ ...DAMASCUS, latitude: 36.7 })
    await expect(device.page.getByText('2 waiting for signal')).toBeVisible()

    await device.goOnline()

    await expect.poll(async () => (await listVisiblePings(hiker))[0]?.lat).toBe(36.7)
})

async function openMapWithOwnPings(page: Page) {
    const hiker = await createSharingHiker()
    await postPing(hiker, { hoursAgo: 1 })
    await postPing(hiker, { hoursAgo: 5, southDegrees: 0.1 })
    await signIn(page, hiker)
    await openTab(page, 'Map')

    await expect(getPins(page, 'You, 1 h ago')).toBeVisible()
    return hiker
}

test('deletes one pin', async ({ device: { page } }) => {
    await openMapWithOwnPings(page)

    await getPins(page, 'You, 1 h ago').click()
    await page.getByRole('button', { name: 'Delete this pin' }).click()
    await confirmDialog(page, 'Delete')

    await expect(getPins(page, 'You, 5 h ago')).toBeVisible()
})

test('deletes the location history', async ({ device: { page } }) => {
    const hiker = await openMapWithOwnPings(page)

    await openSharingPanel(page)
    await page.getByRole('button', { name: 'Delete location history' }).click()
    await confirmDialog(page, 'Delete')
    await closeSheet(page)
    await expect(getEmptyMapMessage(page)).toBeVisible()
    expect(await listVisiblePings(hiker)).toEqual([])
})
