import { ExpoRoot } from 'expo-router'
import { AppServices, type AppServicesProps } from '@/modules/core/session/AppServices'

const routes = require.context('../app')

export function AppRoot(services: AppServicesProps) {
    return (
        <AppServices {...services}>
            <ExpoRoot context={routes} />
        </AppServices>
    )
}
