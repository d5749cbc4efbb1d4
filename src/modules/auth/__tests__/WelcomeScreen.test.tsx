import { screen } from '@testing-library/react-native'
import { renderSignedOutApp } from '@/test/renderApp'

it('says what the app is for on the first run', async () => {
    await renderSignedOutApp()
    expect(await screen.findByRole('heading', { name: 'The logbook for the long walk' })).toBeOnTheScreen()
})

it.each([
    ['Create account', '/sign-up'],
    ['I already have an account', '/sign-in'],
])('opens the form behind "%s"', async (name, expectedPath) => {
    const { router, user } = await renderSignedOutApp()
    await user.press(await screen.findByRole('button', { name }))
    expect(router.getPathname()).toBe(expectedPath)
})
