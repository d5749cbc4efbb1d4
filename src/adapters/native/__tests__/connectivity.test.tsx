import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'
import { connectivity } from '../connectivity'

const mockRemove = jest.fn()
jest.mock('expo-network', () => ({
    getNetworkStateAsync: jest.fn(),
    addNetworkStateListener: jest.fn(() => ({ remove: mockRemove })),
}))

it.each([
    ['a LAN without internet access', { isConnected: true, isInternetReachable: false }, true],
    ['airplane mode', { isConnected: false, isInternetReachable: false }, false],
    ['an unknown state', {}, true],
])('maps %s to isConnected', async (_description, state, expected) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue(state)
    expect(await connectivity.isConnected()).toBe(expected)
})

it('passes a network change to the listener', () => {
    const listener = jest.fn()
    connectivity.subscribe(listener)
    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false })
    expect(listener).toHaveBeenCalledWith(false)
})

it('removes the native listener on unsubscribe', () => {
    connectivity.subscribe(jest.fn())()
    expect(mockRemove).toHaveBeenCalled()
})
