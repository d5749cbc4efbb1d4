import { act, fireEvent, screen } from '@testing-library/react-native'
import { createErrorResponse, TEST_CREDENTIALS } from '@/test/inMemoryServer/inMemoryServer'
import { renderApp, renderSignedOutApp } from '@/test/renderApp'

async function submitSignIn(password: string) {
    fireEvent.changeText(await screen.findByLabelText('Email'), ` ${TEST_CREDENTIALS.email} `)
    fireEvent.changeText(screen.getByLabelText('Password'), password)
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }))
}

it('opens the logbook after signing in', async () => {
    await renderSignedOutApp({ path: '/sign-in' })
    await submitSignIn(TEST_CREDENTIALS.password)
    expect(await screen.findByRole('heading', { name: 'Hikes' })).toBeOnTheScreen()
})

it('reports a wrong password', async () => {
    await renderSignedOutApp({ path: '/sign-in' })
    await submitSignIn('wrong')
    expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen()
})

it('reports rate limiting', async () => {
    const { server } = await renderSignedOutApp({ path: '/sign-in' })
    server.handlers.set('POST /auth/signin', () => createErrorResponse(429, 'rate_limited'))
    await submitSignIn('wrong')
    expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen()
})

it('shows "Connect to sign in" until the connection returns', async () => {
    const { adapters } = await renderSignedOutApp({ path: '/sign-in', isOnline: false })
    await screen.findByText('Connect to sign in')
    await act(async () => adapters.connectivity.setConnected(true))
    expect(screen.queryByText('Connect to sign in')).not.toBeOnTheScreen()
})

it('reveals the password on request', async () => {
    const { user } = await renderSignedOutApp({ path: '/sign-in' })
    await user.press(await screen.findByRole('button', { name: 'Show password' }))
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false)
})

it('opens with an explanation and the email after a 401', async () => {
    const { account, server } = await renderApp()
    server.handlers.set('GET /sync/pull', () => createErrorResponse(401, 'unauthorized'))
    await act(account.sync.syncNow)
    expect(await screen.findByText(/Everything you logged is still on this phone/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_CREDENTIALS.email)
})
