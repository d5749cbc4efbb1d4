import { useAdapters } from '../session/useAdapters'
import { useProfile } from '../session/useProfile'

/** The address of the signed-in hiker's web page. It answers 404 while the profile is private. */
export function usePublicPageUrl(): string {
    return `${useAdapters().apiUrl}/u/${encodeURIComponent(useProfile().trailName)}`
}
