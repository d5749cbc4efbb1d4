import { Stack } from 'expo-router'
import { ScreenErrorFallback } from '@/modules/core/navigation/ScreenErrorFallback'
import { stackScreenOptions } from '@/modules/core/navigation/screenOptions'

export const unstable_settings = { anchor: 'welcome' }

export default function SignedOutLayout() {
    return (
        <Stack screenOptions={stackScreenOptions} unstable_screenErrorBoundary={ScreenErrorFallback}>
            <Stack.Screen name="welcome" options={{ headerShown: false }} />
        </Stack>
    )
}
