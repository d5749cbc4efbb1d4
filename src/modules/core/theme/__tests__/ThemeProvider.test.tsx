import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, renderHook, waitFor } from '@testing-library/react-native'
import { ThemeProvider, useTheme } from '../ThemeProvider'

beforeEach(() => AsyncStorage.clear())

async function renderTheme() {
    const { result } = renderHook(useTheme, { wrapper: ThemeProvider })
    await waitFor(() => expect(result.current).not.toBeNull())
    return result
}

it('follows the system by default', async () => {
    expect((await renderTheme()).current).toMatchObject({ preference: 'system', scheme: 'light' })
})

it('keeps an override across a restart', async () => {
    const { setPreference } = (await renderTheme()).current
    await act(async () => setPreference('dark'))

    expect((await renderTheme()).current.scheme).toBe('dark')
})

it('follows the system when the stored preference cannot be read', async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Storage is unavailable'))

    expect((await renderTheme()).current.preference).toBe('system')
})
