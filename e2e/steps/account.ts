import { expect, type Page } from '@playwright/test'

type Credentials = { email: string; password: string }

export function getSyncBadge(page: Page) {
    return page.getByRole('button', { name: /^Sync: / })
}

export async function waitUntilBackedUp(page: Page, timeout?: number) {
    await expect(getSyncBadge(page)).toHaveAccessibleName('Sync: Backed up', { timeout })
}

export async function openTab(page: Page, name: 'Hikes' | 'Map' | 'Tramily' | 'Resume' | 'Settings') {
    await page.getByRole('tab', { name }).click()
}

export async function submitSignUp(page: Page, { email, password, trailName }: Credentials & { trailName: string }) {
    await page.getByRole('textbox', { name: 'Trail name' }).fill(trailName)
    await page.getByRole('textbox', { name: 'Email' }).fill(email)
    await page.getByLabel('Password', { exact: true }).fill(password)
    await page.getByRole('button', { name: 'Create account' }).click()
}

export async function submitSignIn(page: Page, { email, password }: Credentials) {
    await page.getByRole('textbox', { name: 'Email' }).fill(email)
    await page.getByLabel('Password', { exact: true }).fill(password)
    await page.getByRole('button', { name: 'Sign in', exact: true }).click()
}

/** Starts the app, creates an account, and ends on the Hikes tab once it has synced. */
export async function signUp(page: Page, credentials: Credentials & { trailName: string }) {
    await page.goto('/')
    await page.getByRole('button', { name: 'Create account' }).click()
    await submitSignUp(page, credentials)
    await waitUntilBackedUp(page)
}

/** Starts the app, signs in, and ends on the Hikes tab once it has synced. */
export async function signIn(page: Page, credentials: Credentials) {
    await page.goto('/')
    await page.getByRole('button', { name: 'I already have an account' }).click()
    await submitSignIn(page, credentials)
    await waitUntilBackedUp(page)
}

export async function openSetting(page: Page, name: string) {
    await openTab(page, 'Settings')
    await page.getByRole('button', { name }).click()
}

export async function confirmDialog(page: Page, buttonName: string) {
    await page.getByRole('alertdialog').getByRole('button', { name: buttonName }).click()
}
