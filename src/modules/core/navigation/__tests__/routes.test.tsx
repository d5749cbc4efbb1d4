import { screen } from '@testing-library/react-native'
import { renderApp, renderSignedOutApp } from '@/test/renderApp'

const mockResumeScreen = jest.fn()
jest.mock('@/modules/resume/screens/ResumeScreen', () => ({ ResumeScreen: () => mockResumeScreen() }))

afterEach(() => jest.restoreAllMocks())

it('redirects a signed-out deep link to the welcome screen', async () => {
    const { router } = await renderSignedOutApp({ path: '/account/share-links' })
    expect(router.getPathname()).toBe('/welcome')
})

it('redirects the sign-in route to the logbook while signed in', async () => {
    await renderApp({ path: '/sign-in' })
    expect(await screen.findByRole('heading', { name: 'Hikes' })).toBeOnTheScreen()
})

it('links from an unknown route to the logbook', async () => {
    const { user } = await renderApp({ path: '/nowhere' })
    await user.press(await screen.findByRole('button', { name: 'Back to the trailhead' }))
    expect(await screen.findByRole('heading', { name: 'Hikes' })).toBeOnTheScreen()
})

it('keeps the other tabs working when one tab throws', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined)
    mockResumeScreen.mockImplementation(() => {
        throw new Error('Render failed')
    })
    const { user } = await renderApp({ path: '/resume' })
    await screen.findByText('This screen couldn’t open')
    await user.press(screen.getByText('Settings'))
    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen()
})
