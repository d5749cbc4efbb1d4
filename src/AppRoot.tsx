import { ExpoRoot } from 'expo-router'
import type { Adapters } from '@/adapters/adapters'
import { AdaptersContext } from '@/modules/core/session/useAdapters'

const routes = require.context('../app')

export function AppRoot({ adapters }: { adapters: Adapters }) {
    return (
        <AdaptersContext value={adapters}>
            <ExpoRoot context={routes} />
        </AdaptersContext>
    )
}
