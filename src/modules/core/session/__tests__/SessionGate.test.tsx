import { act, screen } from '@testing-library/react-native'
import { renderApp, renderSignedOutApp } from '@/test/renderApp'
import { createTestSecureStorage } from '@/test/testAdapters'

function renderWithUnreadableKeychain() {
    const get = jest.fn().mockRejectedValueOnce(new Error('Keychain is locked')).mockResolvedValue(null)
    return renderSignedOutApp({ adapters: { secureStorage: { ...createTestSecureStorage(), get } } })
}

it('opens the logbook while offline', async () => {
    await renderApp({ isOnline: false })
    expect(await screen.findByRole('heading', { name: 'Hikes' })).toBeOnTheScreen()
})

it('registers the background task while signed in', async () => {
    const { adapters } = await renderApp()
    expect(adapters.backgroundTask.register).toHaveBeenCalled()
})

it('unregisters the background task after sign-out', async () => {
    const { accountManager, adapters } = await renderApp()
    await act(accountManager.signOut)
    expect(adapters.backgroundTask.unregister).toHaveBeenCalled()
})

it('offers Retry instead of sign-in when the keychain cannot be read', async () => {
    const { user } = await renderWithUnreadableKeychain()
    await screen.findByText('Your logbook couldn’t open')
    await user.press(screen.getByRole('button', { name: 'Retry' }))
    expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen()
})

it('reads the keychain again on foreground', async () => {
    const { adapters } = await renderWithUnreadableKeychain()
    await act(async () => adapters.appState.setForeground(false))
    await act(async () => adapters.appState.setForeground(true))
    expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen()
})
