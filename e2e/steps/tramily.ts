import { expect, type Page } from '@playwright/test'
import { callApi, createHiker, type Hiker, updatePrivacy } from '../support/api'
import { openTab } from './account'

const HOUR_MS = 3_600_000

export const DAMASCUS = { latitude: 36.634, longitude: -81.783 }
export const GPS_DEVICE_OPTIONS = { permissions: ['geolocation'], geolocation: DAMASCUS }

export async function createSharingHiker(trailName?: string) {
    const hiker = await createHiker(trailName)
    await updatePrivacy(hiker, { sharingEnabled: true })
    return hiker
}

export function followHiker(follower: Hiker, followee: Hiker, { isTramily = false } = {}) {
    return callApi(follower, 'PUT', `/follows/${followee.id}`, { isTramily })
}

/** Stores a tramily ping `southDegrees` south-west of Damascus. */
export function postPing(hiker: Hiker, { hoursAgo = 1, southDegrees = 0 } = {}) {
    return callApi(hiker, 'POST', '/pings', {
        lat: DAMASCUS.latitude - southDegrees,
        lng: DAMASCUS.longitude - southDegrees,
        accuracyM: 8,
        recordedAt: new Date(Date.now() - hoursAgo * HOUR_MS).toISOString(),
        visibility: 'tramily',
    })
}

export async function listVisiblePings(hiker: Hiker): Promise<{ lat: number }[]> {
    return (await callApi(hiker, 'GET', '/pings')).pings
}

export function getPins(page: Page, name = '') {
    return page.getByRole('button', { name: `Pin: ${name}` })
}

export function getEmptyMapMessage(page: Page) {
    return page.getByText('No recent shares from people you follow')
}

export async function selectOption(page: Page, name: string) {
    await page.getByRole('radio', { name, exact: true }).click()
}

export async function openSharingPanel(page: Page) {
    await openTab(page, 'Map')
    await page.getByRole('button', { name: /^Share location/ }).click()
}

export function getSharingSwitch(page: Page) {
    return page.getByRole('switch', { name: 'Share my location' })
}

/** Ends in the open Share Location panel. */
export async function enableSharing(page: Page) {
    await openSharingPanel(page)
    await getSharingSwitch(page).click()
    await expect(getSharingSwitch(page)).toBeChecked()
}

export async function closeSheet(page: Page) {
    await page.getByRole('button', { name: 'Close', exact: true }).click()
}

export async function openPeople(page: Page) {
    await openTab(page, 'Tramily')
    await page.getByRole('button', { name: 'People', exact: true }).click()
}

/** Starts on People and ends on the hiker's profile. */
export async function openProfileBySearch(page: Page, trailName: string) {
    await page.getByRole('searchbox').fill(trailName)
    await expect(page.getByRole('radio', { name: 'Followers' })).toBeHidden()
    await page.getByRole('button', { name: new RegExp(`^${trailName}`) }).click()
}
