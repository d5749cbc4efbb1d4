import { useWindowDimensions } from 'react-native'

const LARGE_FONT_SCALE = 1.35

/** True when the system text size requires side-by-side content to stack. */
export function useIsLargeText(): boolean {
    return useWindowDimensions().fontScale >= LARGE_FONT_SCALE
}
