import { io } from 'socket.io-client'
import type { AppStateAdapter } from '@/adapters/appState'
import { runWhileForeground } from '../runWhileForeground'

const MAX_RECONNECTION_DELAY_MS = 60_000

/** Names what to fetch again, and carries no data. `access` means that something of the hiker's is now hidden. */
export interface RefetchEvent {
    topics: ('sync' | 'pings' | 'hikers' | 'access')[]
    hikerId: string
}

interface SocketOptions {
    apiUrl: string
    appState: AppStateAdapter
    getToken: () => string
    /** Called on every connection. The server does not replay the events that were sent before it. */
    onConnect: () => void
    onRefetch: (event: RefetchEvent) => void
}

/** Holds a connection while the app is in the foreground. Returns the function that ends it. */
export function startSocketClient({ apiUrl, appState, getToken, onConnect, onRefetch }: SocketOptions): () => void {
    return runWhileForeground(appState, () => {
        const socket = io(apiUrl, {
            // Long polling would need sticky sessions across API processes.
            transports: ['websocket'],
            // A function, so that a reconnection sends a renewed token.
            auth: (sendCredentials) => sendCredentials({ token: getToken() }),
            reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        })
        socket.on('connect', onConnect)
        socket.on('refetch', onRefetch)
        return () => socket.disconnect()
    })
}
