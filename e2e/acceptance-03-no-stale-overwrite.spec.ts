import { getSyncBadge, signIn, waitUntilBackedUp } from './steps/account'
import { openHike, showSections } from './steps/hikes'
import { createHiker, pullRecords, pushRecords } from './support/api'
import { buildHike, buildSection } from './support/records'
import { expect, test } from './support/test'

test('a section completed offline stays completed after a pull of an older server copy', async ({ device }) => {
    const { page } = device
    const hiker = await createHiker()
    const hike = buildHike()
    const section = buildSection(hike)
    await pushRecords(hiker, [hike, section])
    await signIn(page, hiker)

    await device.goOffline()
    // The phone has not seen this version, so its next pull returns it.
    await pushRecords(hiker, [{ ...section, payload: { ...section.payload, miles: 79 } }])
    await openHike(page, 'Georgia to Maine')
    await showSections(page)
    await page.getByRole('checkbox', { name: 'Georgia' }).click()
    await expect(page.getByRole('checkbox', { name: 'Georgia' })).toBeChecked()

    await device.restartApp()
    await getSyncBadge(page).click()
    await device.goOnline()
    await page.getByRole('button', { name: 'Sync now' }).click()
    await page.goBack()
    await waitUntilBackedUp(page)

    await openHike(page, 'Georgia to Maine')
    await showSections(page)
    await expect(page.getByRole('checkbox', { name: 'Georgia' })).toBeChecked()
    const storedSection = (await pullRecords(hiker)).find((change) => change.entity === 'section')
    expect(storedSection.payload.completed).toBe(true)
})
