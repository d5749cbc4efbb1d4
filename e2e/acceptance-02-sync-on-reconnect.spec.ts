import { getSyncBadge, signIn, signUp, waitUntilBackedUp } from './steps/account'
import { logDay } from './steps/dayLogs'
import { createHike, openHike } from './steps/hikes'
import { expectPhotoLoaded } from './steps/photos'
import { createCredentials } from './support/api'
import { expect, test } from './support/test'

const SYNC_TIMEOUT_MS = 120_000

test('a day logged offline syncs on reconnect and appears on a second phone', async ({ device, openDevice }) => {
    const credentials = createCredentials()
    await signUp(device.page, credentials)
    await device.goOffline()
    await createHike(device.page)
    await logDay(device.page, { miles: '14.2', hasPhoto: true })
    await device.page.goBack()
    await expect(getSyncBadge(device.page)).toHaveAccessibleName(/waiting/)

    await device.goOnline()
    await waitUntilBackedUp(device.page, SYNC_TIMEOUT_MS)

    const { page: secondPage } = await openDevice()
    await signIn(secondPage, credentials)
    await openHike(secondPage)
    await expectPhotoLoaded(secondPage.getByRole('button', { name: /^Day 1, .*14\.2 mi/ }))
})
