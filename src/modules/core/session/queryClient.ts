import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query'
import type { Adapters } from '@/adapters/adapters'

/** Prefix of the queries that read SQLite. Every write and every pulled change invalidates them. */
export const LOCAL_QUERY_KEY = ['local'] as const
/** Prefix of the queries that call the API. */
export const SERVER_QUERY_KEY = ['server'] as const

export function createQueryClient(): QueryClient {
    const queryClient = new QueryClient({
        defaultOptions: {
            queries: { retry: false },
            // A paused mutation would run unannounced on reconnect; failing lets the screen say so.
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    })
    queryClient.setQueryDefaults(LOCAL_QUERY_KEY, { networkMode: 'always', staleTime: Infinity })
    return queryClient
}

/** Makes react-query pause server queries while offline, and refetch them on reconnect and on foreground. */
export function connectQueryManagers({ appState, connectivity }: Pick<Adapters, 'appState' | 'connectivity'>): void {
    focusManager.setEventListener((setFocused) => appState.subscribe(setFocused))
    onlineManager.setEventListener((setOnline) => {
        function readConnectivity(): void {
            connectivity.isConnected().then(setOnline, console.warn)
        }

        readConnectivity()
        // A suspended app receives no network events.
        const unsubscribeFromAppState = appState.subscribe(readConnectivity)
        const unsubscribeFromConnectivity = connectivity.subscribe(setOnline)
        return () => {
            unsubscribeFromAppState()
            unsubscribeFromConnectivity()
        }
    })
}
