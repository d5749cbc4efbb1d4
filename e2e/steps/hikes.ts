import { expect, type Page } from '@playwright/test'

type HikeOptions = { name?: string; plannedMiles?: string; status?: 'Planned' | 'Active'; sectionName?: string }

/** Starts on the Hikes tab and ends on the new hike's detail screen. */
export async function createHike(page: Page, options: HikeOptions = {}) {
    const { name = 'Georgia to Maine', plannedMiles, status, sectionName } = options
    await page.getByRole('button', { name: 'Add hike' }).click()
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name)
    if (plannedMiles) await page.getByRole('textbox', { name: 'Planned miles' }).fill(plannedMiles)
    if (status) await page.getByRole('radio', { name: status }).click()
    if (sectionName) {
        await page.getByRole('button', { name: 'Add section' }).click()
        await page.getByRole('textbox', { name: 'Section 1 name' }).fill(sectionName)
        await page.getByRole('textbox', { name: 'Section 1 distance' }).fill('78.5')
    }
    await page.getByRole('button', { name: 'Save hike' }).click()
    await expect(page.getByRole('radio', { name: 'Days' })).toBeVisible()
}

/** Starts on the Hikes tab and ends on the hike's detail screen. */
export async function openHike(page: Page, name = 'Georgia to Maine') {
    await page.getByRole('button', { name }).click()
    await expect(page.getByRole('radio', { name: 'Days' })).toBeVisible()
}

/** Starts on a hike's detail screen. Each section is then a checkbox named after it. */
export async function showSections(page: Page) {
    await page.getByRole('radio', { name: 'Sections' }).click()
}

/** Starts on a hike's detail screen. */
export async function selectHikeAction(page: Page, label: string) {
    await page.getByRole('button', { name: 'More actions' }).click()
    await page.getByRole('dialog').getByRole('button', { name: label }).click()
}

/** Starts in the Hike Editor. */
export async function selectTrail(page: Page, query: string, optionName = query) {
    await page.getByRole('button', { name: /^Trail/ }).click()
    await page.getByRole('searchbox').fill(query)
    await page.getByRole('dialog').getByRole('radio', { name: optionName }).click()
}

/** Sets the date row named `label`, in any editor. */
export async function selectDate(page: Page, label: string, date: string) {
    await page.getByRole('button', { name: new RegExp(`^${label}`) }).click()
    await page.getByTestId('date-picker').fill(date)
}
