/** Reports whether the device has a network connection. Requests can still fail while it is connected. */
export interface ConnectivityAdapter {
    isConnected(): Promise<boolean>
    /** Calls `listener` on each network change, possibly with an unchanged value. Returns the unsubscribe function. */
    subscribe(listener: (isConnected: boolean) => void): () => void
}
