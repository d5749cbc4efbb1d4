import type { AppStateAdapter } from '@/adapters/appState'

/** Calls `start` on each entry to the foreground, and the function it returns on each exit. Returns the disposer. */
export function runWhileForeground(appState: AppStateAdapter, start: () => () => void): () => void {
    let stop: (() => void) | null = null

    function applyState(isForeground: boolean): void {
        if (isForeground) {
            stop ??= start()
        } else {
            stop?.()
            stop = null
        }
    }

    const unsubscribe = appState.subscribe(applyState)
    applyState(appState.isForeground())
    return () => {
        unsubscribe()
        applyState(false)
    }
}
