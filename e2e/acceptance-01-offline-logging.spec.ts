import { getSyncBadge, signUp } from './steps/account'
import { logDay } from './steps/dayLogs'
import { createHike, openHike } from './steps/hikes'
import { expectPhotoLoaded } from './steps/photos'
import { createCredentials } from './support/api'
import { expect, test } from './support/test'

test('a day with a photo is logged in airplane mode and survives a restart', async ({ device }) => {
    const { page } = device
    const dayRow = page.getByRole('button', { name: /^Day 1, .*14\.2 mi/ })
    await signUp(page, createCredentials())
    await device.goOffline()

    await createHike(page)
    await logDay(page, { miles: '14.2', hasPhoto: true })
    await expect(dayRow).toBeVisible()

    await device.restartApp()

    await expect(getSyncBadge(page)).toHaveAccessibleName('Sync: 3 waiting')
    await openHike(page)
    await expectPhotoLoaded(dayRow)
})
