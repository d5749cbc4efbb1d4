import { Stack } from 'expo-router'
import { CelebrationProvider } from '@/modules/core/celebration/CelebrationProvider'
import { EditorRecovery } from '@/modules/core/editing/EditorRecovery'
import { ScreenErrorFallback } from '@/modules/core/navigation/ScreenErrorFallback'
import { modalScreenOptions, stackScreenOptions } from '@/modules/core/navigation/screenOptions'
import { AccountProvider } from '@/modules/core/session/AccountProvider'
import { ForegroundServices } from '@/modules/map/components/ForegroundServices'

export const ErrorBoundary = ScreenErrorFallback
export const unstable_settings = { anchor: '(tabs)' }

const MODAL_ROUTES = ['hike-editor', 'day-editor', 'ghost-editor', 'profile-editor', 'account/share-link-editor']

export default function SignedInLayout() {
    return (
        <AccountProvider>
            <CelebrationProvider>
                <Stack screenOptions={stackScreenOptions} unstable_screenErrorBoundary={ScreenErrorFallback}>
                    <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
                    {MODAL_ROUTES.map((name) => (
                        <Stack.Screen key={name} name={name} options={modalScreenOptions} />
                    ))}
                    <Stack.Screen
                        name="photo-viewer"
                        options={{ presentation: 'fullScreenModal', animation: 'fade', headerShown: false }}
                    />
                </Stack>
                <EditorRecovery />
                <ForegroundServices />
            </CelebrationProvider>
        </AccountProvider>
    )
}
