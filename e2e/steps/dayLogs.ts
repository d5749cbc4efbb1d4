import path from 'node:path'
import { expect, type Page } from '@playwright/test'
import { createHiker, pushRecords, type SyncRecord } from '../support/api'
import { PROJECT_DIRECTORY } from '../support/environment'
import { signIn } from './account'
import { openHike, selectDate } from './hikes'

/** 2,000 by 1,500 pixels, so the app has to resize it. */
export const PHOTO_PATH = path.join(PROJECT_DIRECTORY, 'fixtures', 'ridge.jpg')

type DayOptions = { miles: string; date?: string; camp?: string; notes?: string; hasPhoto?: boolean }

export function getField(page: Page, name: string) {
    return page.getByRole('textbox', { name, exact: true })
}

/** Presses the button that opens a picker, and picks `files` in it. */
export async function pickFiles(page: Page, buttonName: string, files: Parameters<Page['setInputFiles']>[1]) {
    const fileChooser = page.waitForEvent('filechooser')
    await page.getByRole('button', { name: buttonName, exact: true }).click()
    await (await fileChooser).setFiles(files)
}

/** Starts in the Day Log Editor and ends on the screen that opened it. */
export async function saveDay(page: Page) {
    await page.getByRole('button', { name: 'Save day' }).click()
    await expect(page.getByRole('button', { name: 'Save day' })).toBeHidden()
}

/** Starts and ends on a screen that offers "Log today". With an earlier `date`, today stays unlogged. */
export async function logDay(page: Page, { miles, date, camp, notes, hasPhoto }: DayOptions) {
    await page.getByRole('button', { name: 'Log today' }).click()
    await getField(page, 'Miles').fill(miles)
    if (date) await selectDate(page, 'Date', date)
    if (camp) await getField(page, 'Camp').fill(camp)
    if (notes) await getField(page, 'Notes').fill(notes)
    if (hasPhoto) {
        await pickFiles(page, 'Camera', PHOTO_PATH)
        await expect(page.getByRole('button', { name: 'Photo 1', exact: true })).toBeVisible()
    }
    await saveDay(page)
}

/** Creates a hiker with `hike` and its `records` on the server, signs in, and ends on the hike's detail screen. */
export async function openSeededHike(page: Page, hike: SyncRecord, records: SyncRecord[] = []) {
    const hiker = await createHiker()
    await pushRecords(hiker, [hike, ...records])
    await signIn(page, hiker)
    await openHike(page)
    return hiker
}
