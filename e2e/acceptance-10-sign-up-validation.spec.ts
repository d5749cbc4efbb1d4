import { submitSignUp } from './steps/account'
import { callApi, createCredentials, createHiker } from './support/api'
import { expect, test } from './support/test'

test('a taken trail name shows an inline error and creates no account', async ({ device: { page } }) => {
    const { trailName } = await createHiker()
    const credentials = createCredentials(trailName)

    await page.goto('/')
    await page.getByRole('button', { name: 'Create account' }).click()
    await submitSignUp(page, credentials)

    await expect(page.getByRole('alert')).toHaveText('Trail name taken')
    const { email, password } = credentials
    await expect(callApi(null, 'POST', '/auth/signin', { email, password })).rejects.toThrow('invalid_credentials')
})
