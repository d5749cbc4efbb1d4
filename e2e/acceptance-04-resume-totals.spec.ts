import type { Page } from '@playwright/test'
import { confirmDialog, openTab, signUp } from './steps/account'
import { logDay } from './steps/dayLogs'
import { createHike, selectHikeAction } from './steps/hikes'
import { createCredentials } from './support/api'
import { getDateDaysAgo } from './support/records'
import { expect, test } from './support/test'

async function completeHike(page: Page) {
    await selectHikeAction(page, 'Mark hike complete')
    await confirmDialog(page, 'Mark complete')
    await confirmDialog(page, 'Done')
    await page.goBack()
}

test('hikes of 10, 20 and 75 miles total 105 with one 100-mile milestone', async ({ device: { page } }) => {
    await signUp(page, createCredentials())
    await createHike(page, { name: 'First hike' })
    await logDay(page, { miles: '10', date: getDateDaysAgo(9) })
    await completeHike(page)
    await createHike(page, { name: 'Second hike' })
    await logDay(page, { miles: '20', date: getDateDaysAgo(5) })
    await completeHike(page)
    await createHike(page, { name: 'Third hike' })
    await logDay(page, { miles: '40', date: getDateDaysAgo(1) })
    await logDay(page, { miles: '35' })
    await confirmDialog(page, 'Keep walking')
    await page.goBack()

    await openTab(page, 'Resume')

    await expect(page.getByRole('group', { name: '105.0 lifetime miles' })).toBeVisible()
    await expect(page.getByText('100 lifetime miles')).toHaveCount(1)
})
