import * as SecureStore from 'expo-secure-store'
import { secureStorage } from '../secureStorage'

jest.mock('expo-secure-store', () => ({
    AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
    getItemAsync: jest.fn(),
    setItemAsync: jest.fn(),
}))

it('stores a value that stays readable while the phone is locked', async () => {
    await secureStorage.set('session', 'token')
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
        keychainAccessible: 'afterFirstUnlock',
    })
})

it('rejects instead of reporting an absent key when the keychain cannot be read', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Keychain is locked'))
    await expect(secureStorage.get('session')).rejects.toThrow('Keychain is locked')
})
