import type { LocationAccess, LocationAdapter } from '@/adapters/location'

const ACCESS_BY_PERMISSION_STATE = { granted: 'granted', prompt: 'undetermined', denied: 'denied' } as const

async function getAccess(): Promise<LocationAccess> {
    const { state } = await navigator.permissions.query({ name: 'geolocation' })
    return ACCESS_BY_PERMISSION_STATE[state]
}

export const location: LocationAdapter = {
    getAccess,

    // A browser shows its permission prompt on the first position request.
    requestAccess: () =>
        new Promise((resolve) => {
            navigator.geolocation.getCurrentPosition(
                () => resolve('granted'),
                (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted')
            )
        }),

    openSettings: async () => window.alert('Allow Location in the site settings of your browser.'),

    async watchPosition(listener) {
        const watchId = navigator.geolocation.watchPosition(({ coords }) =>
            listener({ latitude: coords.latitude, longitude: coords.longitude, accuracyM: coords.accuracy })
        )
        return () => navigator.geolocation.clearWatch(watchId)
    },
}
