import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { useFonts } from 'expo-font'
import { fontFamilies } from '@/constants/typography'

/** Returns true once loading has ended. After a failure the app renders with the system font. */
export function useAppFonts(): boolean {
    const [isLoaded, error] = useFonts({
        [fontFamilies.serif]: Fraunces_600SemiBold,
        [fontFamilies.regular]: Inter_400Regular,
        [fontFamilies.medium]: Inter_500Medium,
        [fontFamilies.semiBold]: Inter_600SemiBold,
        ...MaterialCommunityIcons.font,
    })
    return isLoaded || error !== null
}
