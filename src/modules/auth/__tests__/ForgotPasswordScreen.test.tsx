import { screen } from '@testing-library/react-native'
import { renderSignedOutApp } from '@/test/renderApp'

const path = '/forgot-password?email=moss%40example.com'

it('requests a reset link without saying whether the account exists', async () => {
    const { server, user } = await renderSignedOutApp({ path })
    await user.press(await screen.findByRole('button', { name: 'Send reset link' }))
    expect(await screen.findByText(/^If moss@example.com has an account/)).toBeOnTheScreen()
    expect(server.requests).toMatchObject([{ route: 'POST /auth/password-reset', json: { email: 'moss@example.com' } }])
})

it('shows no confirmation when the request fails', async () => {
    const { server, user } = await renderSignedOutApp({ path })
    server.mode = 'down'
    await user.press(await screen.findByRole('button', { name: 'Send reset link' }))
    await screen.findByText(/Can’t reach Blazebook/)
    expect(screen.queryByText('Check your email')).not.toBeOnTheScreen()
})

it('asks for a connection while offline', async () => {
    await renderSignedOutApp({ path, isOnline: false })
    expect(await screen.findByText('Connect to reset your password.')).toBeOnTheScreen()
})
