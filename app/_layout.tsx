import { Stack } from 'expo-router'
import { NavigationTheme } from '@/modules/core/navigation/NavigationTheme'
import { SessionGate } from '@/modules/core/session/SessionGate'
import { useAccountState } from '@/modules/core/session/useAccountManager'
import { UiProvider } from '@/modules/core/theme/UiProvider'

function RootStack() {
    const isSignedIn = useAccountState().status === 'signedIn'
    return (
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
            <Stack.Protected guard={isSignedIn}>
                <Stack.Screen name="(signed-in)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="(signed-out)" />
            </Stack.Protected>
        </Stack>
    )
}

export default function RootLayout() {
    return (
        <UiProvider>
            <NavigationTheme>
                <SessionGate>
                    <RootStack />
                </SessionGate>
            </NavigationTheme>
        </UiProvider>
    )
}
