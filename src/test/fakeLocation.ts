import type { LocationAccess } from '@/adapters/location'
import type { Position } from '@/domain/locationSharing'

/** A LocationAdapter whose access, prompt result and positions the test sets. */
export function createFakeLocation() {
    const listeners = new Set<(position: Position) => void>()
    const fakeLocation = {
        access: 'granted' as LocationAccess,
        promptResult: 'granted' as LocationAccess,
        settingsOpenCount: 0,
        watchStartCount: 0,

        getAccess: async () => fakeLocation.access,
        async requestAccess() {
            if (fakeLocation.access === 'undetermined') fakeLocation.access = fakeLocation.promptResult
            return fakeLocation.access
        },
        async openSettings() {
            fakeLocation.settingsOpenCount += 1
        },
        async watchPosition(listener: (position: Position) => void) {
            if (fakeLocation.access !== 'granted') throw new Error(`Location access is ${fakeLocation.access}`)
            fakeLocation.watchStartCount += 1
            listeners.add(listener)
            return () => void listeners.delete(listener)
        },

        isWatching: () => listeners.size > 0,
        emitPosition(position: Partial<Position> = {}) {
            for (const listener of listeners) listener({ latitude: 36.6, longitude: -81.8, accuracyM: 8, ...position })
        },
    }
    return fakeLocation
}
