import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import type { ConnectivityAdapter } from '../connectivity'

// isInternetReachable is false on a LAN-only Android network, so only isConnected is used; unknown counts as connected.
function hasConnection(state: NetworkState): boolean {
    return state.isConnected !== false
}

export const connectivity: ConnectivityAdapter = {
    isConnected: async () => hasConnection(await getNetworkStateAsync()),
    subscribe(listener) {
        const subscription = addNetworkStateListener((state) => listener(hasConnection(state)))
        return () => subscription.remove()
    },
}
