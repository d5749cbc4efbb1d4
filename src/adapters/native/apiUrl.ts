import Constants from 'expo-constants'

const DEVELOPMENT_API_PORT = 8000

/** Returns `configuredUrl` without a trailing slash, or in a development build the API port on Metro's host. */
export function resolveApiUrl(configuredUrl: string | undefined): string {
    if (configuredUrl) return configuredUrl.replace(/\/+$/, '')
    const metroHost = Constants.expoConfig?.hostUri
    if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL must be set in a build that does not run from Metro')
    return `http://${new URL(`http://${metroHost}`).hostname}:${DEVELOPMENT_API_PORT}`
}
