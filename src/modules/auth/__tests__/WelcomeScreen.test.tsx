import { screen } from '@testing-library/react-native'
import { renderSignedOutApp } from '@/test/renderApp'

it('says what the app is for on the first run', async () => {
    await renderSignedOutApp()
    expect(await screen.findByRole('heading', { name: 'The logbook for the long walk' })).toBeOnTheScreen()
})
