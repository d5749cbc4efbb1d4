import { signIn, submitSignIn, submitSignUp } from '../steps/account'
import { callApi, createHiker } from '../support/api'
import { captureScreen } from '../support/captureScreen'
import { expect, test } from '../support/test'

test('welcome and sign-up', async ({ device: { page, goOffline } }) => {
    await page.goto('/')
    await expect(page.getByRole('heading', { name: 'The logbook for the long walk' })).toBeVisible()
    await captureScreen(page, 'auth-welcome')
    await page.getByRole('button', { name: 'Create account' }).click()
    await captureScreen(page, 'auth-sign-up-empty')
    await submitSignUp(page, { trailName: 'Moss', email: 'new@example.com', password: 'long enough' })
    await expect(page.getByText('Trail name taken')).toBeVisible()
    await captureScreen(page, 'auth-sign-up-error')
    await goOffline()
    await captureScreen(page, 'auth-sign-up-offline')
})

test('sign-in and password reset', async ({ device: { page } }) => {
    await page.goto('/sign-in')
    await submitSignIn(page, { email: 'nobody@example.com', password: 'wrong password' })
    await expect(page.getByRole('alert')).toBeVisible()
    await captureScreen(page, 'auth-sign-in-error')
    await page.getByRole('button', { name: 'Forgot your password?' }).click()
    await captureScreen(page, 'auth-forgot-password')
    await page.getByRole('button', { name: 'Send reset link' }).click()
    await expect(page.getByText('Check your email')).toBeVisible()
    await captureScreen(page, 'auth-forgot-password-sent')
})

test('unknown route', async ({ device: { page } }) => {
    await page.goto('/nowhere')
    await expect(page.getByText('You’re off trail')).toBeVisible()
    await captureScreen(page, 'not-found')
})

test('account deleted on another phone', async ({ device: { page, restartApp } }) => {
    const hiker = await createHiker()
    await signIn(page, hiker)
    await callApi(hiker, 'DELETE', '/account')
    await restartApp()
    await expect(page.getByText(/^Your account has been deleted/)).toBeVisible()
    await captureScreen(page, 'auth-account-deleted')
})
