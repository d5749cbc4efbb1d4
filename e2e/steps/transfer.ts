import { readFileSync } from 'node:fs'
import path from 'node:path'
import type { Page } from '@playwright/test'
import { PROJECT_DIRECTORY } from '../support/environment'
import { getDateDaysAgo } from '../support/records'
import { pickFiles } from './dayLogs'
import { selectHikeAction } from './hikes'

export function readSample(name: string) {
    return readFileSync(path.join(PROJECT_DIRECTORY, 'fixtures', 'import', `${name}.csv`), 'utf8')
}

/** Returns a CSV file of `dayCount` consecutive days that ends yesterday. */
export function createLongCsv(dayCount: number) {
    const rows = Array.from({ length: dayCount }, (_, index) => {
        const dayNumber = index + 1
        return `${getDateDaysAgo(dayCount - index)},${10 + (index % 15)}.4,Camp ${dayNumber},"Climbed all morning, then a long ridge on day ${dayNumber}."`
    })
    return ['Date,Miles,Camp,Notes', ...rows].join('\n')
}

export function pickCsv(page: Page, text: string, { buttonName = 'Choose a CSV file', name = 'trail-log.csv' } = {}) {
    return pickFiles(page, buttonName, { name, mimeType: 'text/csv', buffer: Buffer.from(text) })
}

/** Starts on a hike's detail screen and ends on the preview of `text`. */
export async function previewImport(page: Page, text: string) {
    await selectHikeAction(page, 'Import days from CSV')
    await pickCsv(page, text)
}

/** Starts on the preview and ends on the hike's detail screen. */
export async function confirmImport(page: Page) {
    await page.getByRole('button', { name: /^Import \d/ }).click()
    await page.getByRole('button', { name: 'Done' }).click()
}
