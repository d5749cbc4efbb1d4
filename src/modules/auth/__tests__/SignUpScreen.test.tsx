import { fireEvent, screen } from '@testing-library/react-native'
import { createErrorResponse } from '@/test/inMemoryServer/inMemoryServer'
import { renderSignedOutApp } from '@/test/renderApp'

async function submitSignUp({ trailName = 'Moss', email = 'moss@example.com', password = 'long enough' } = {}) {
    fireEvent.changeText(await screen.findByLabelText('Trail name'), trailName)
    fireEvent.changeText(screen.getByLabelText('Email'), email)
    fireEvent.changeText(screen.getByLabelText('Password'), password)
    fireEvent.press(screen.getByRole('button', { name: 'Create account' }))
}

it('opens the logbook after creating an account', async () => {
    await renderSignedOutApp({ path: '/sign-up' })
    await submitSignUp()
    expect(await screen.findByRole('heading', { name: 'Hikes' })).toBeOnTheScreen()
})

it('shows "Trail name taken" for a name in use', async () => {
    await renderSignedOutApp({ path: '/sign-up' })
    await submitSignUp({ trailName: 'pockets' })
    expect(await screen.findByRole('alert')).toHaveTextContent('Trail name taken')
})

it('offers to sign in with an email that has an account', async () => {
    const { server } = await renderSignedOutApp({ path: '/sign-up' })
    server.handlers.set('POST /auth/signup', () => createErrorResponse(409, 'email_taken'))
    await submitSignUp()
    fireEvent.press(await screen.findByRole('button', { name: 'Sign in instead' }))
    await screen.findByRole('button', { name: 'Sign in' })
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('moss@example.com')
})

it.each([
    [{ trailName: 'M' }, /2.*30/],
    [{ email: 'moss@' }, /email/],
    [{ password: 'seven77' }, /8/],
])('refuses %j without a request', async (values, expectedMessage) => {
    const { server } = await renderSignedOutApp({ path: '/sign-up' })
    await submitSignUp(values)
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage)
    expect(server.requests).toEqual([])
})

it('keeps the typed values when the server is unreachable', async () => {
    const { server } = await renderSignedOutApp({ path: '/sign-up' })
    server.mode = 'down'
    await submitSignUp()
    await screen.findByText(/Can’t reach Blazebook/)
    expect(screen.getByLabelText('Trail name')).toHaveDisplayValue('Moss')
})

it('shows "Connect to sign in" while offline', async () => {
    await renderSignedOutApp({ path: '/sign-up', isOnline: false })
    expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen()
})
