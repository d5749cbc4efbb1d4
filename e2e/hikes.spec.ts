import { addDays, format } from 'date-fns'
import { confirmDialog, openTab, signIn, signUp, waitUntilBackedUp } from './steps/account'
import { openHike, selectDate, selectHikeAction, selectTrail, showSections } from './steps/hikes'
import { createCredentials, createHiker, pullRecords, pushRecords } from './support/api'
import { buildDayLog, buildHike, getDateDaysAgo } from './support/records'
import { expect, test } from './support/test'

test('a catalog trail fills in its length and southbound sections', async ({ device: { page } }) => {
    await signUp(page, createCredentials())
    await page.getByRole('button', { name: 'Add your first hike' }).click()

    await selectTrail(page, 'pct', 'Pacific Crest Trail')
    await page.getByRole('radio', { name: 'SOBO' }).click()
    await page.getByRole('button', { name: 'Save hike' }).click()
    await showSections(page)

    await expect(page.getByRole('group', { name: '0 of 2,652.6 mi' })).toBeVisible()
    await expect(page.getByRole('checkbox')).toContainText(['Washington', 'Oregon', 'Northern', 'Sierra', 'Southern'])
})

test('pace figures follow from the logged days', async ({ device: { page } }) => {
    const hiker = await createHiker()
    const hike = buildHike({ plannedMiles: 148, endDate: getDateDaysAgo(-5) })
    const dayLogs = [20, 0, 8, 20].map((miles, index) => buildDayLog(hike, { miles, date: getDateDaysAgo(3 - index) }))
    await pushRecords(hiker, [hike, ...dayLogs])
    await signIn(page, hiker)

    await openHike(page)
    await page.getByRole('radio', { name: 'Pace' }).click()

    for (const expectedText of [
        /Distance to go100\.0 mi/,
        new RegExp(`last 14 days${format(addDays(new Date(), 9), 'MMM d')}`),
        /Needed per day.*?20\.0 mi/,
        /Day on trail4/,
        /Daily average12\.0 mi/,
        /Average without zeros16\.0 mi/,
        /Zeros1/,
        /up to 10 mi1/,
    ]) {
        await expect(page.locator('body')).toContainText(expectedText)
    }
})

test('a past hike is entered offline with its dates and total', async ({ device }) => {
    const { page } = device
    await signUp(page, createCredentials())
    await device.goOffline()
    await page.getByRole('button', { name: 'Add hike' }).click()

    await selectTrail(page, 'John Muir Trail')
    await page.getByRole('radio', { name: 'Completed' }).click()
    await selectDate(page, 'Start date', '2025-08-01')
    await selectDate(page, 'End date', '2025-08-17')
    await page.getByRole('textbox', { name: 'Distance hiked' }).fill('211')
    await page.getByRole('button', { name: 'Save hike' }).click()
    await confirmDialog(page, 'Done')

    await expect(page.getByRole('group', { name: '211.0 of 211.0 mi' })).toBeVisible()
    await expect(page.getByRole('button', { name: /^Day 17, .*Estimated/ })).toBeVisible()
})

test('kilometers read back as typed and are stored as miles', async ({ device: { page } }) => {
    const hiker = await createHiker()
    await pushRecords(hiker, [buildHike()])
    await signIn(page, hiker)
    await openTab(page, 'Settings')
    await page.getByRole('radio', { name: 'Kilometers' }).click()
    await openTab(page, 'Hikes')
    await openHike(page)

    await selectHikeAction(page, 'Edit hike')
    await page.getByRole('textbox', { name: 'Planned distance' }).fill('180,3')
    await page.getByRole('button', { name: 'Save hike' }).click()

    await expect(page.getByRole('group', { name: '0 of 180.3 km' })).toBeVisible()
    await page.goBack()
    await waitUntilBackedUp(page)
    expect((await pullRecords(hiker)).find(({ entity }) => entity === 'hike').payload.plannedMiles).toBe(112.03)
})

test('the draft of a new hike survives a restart', async ({ device }) => {
    const { page } = device
    await signUp(page, createCredentials())
    await page.getByRole('button', { name: 'Add hike' }).click()
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Home loop')
    await selectTrail(page, 'Kungsleden')

    await device.restartApp()
    await page.getByRole('button', { name: 'Add hike' }).click()

    await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Home loop')
})
