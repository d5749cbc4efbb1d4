import { useLocalSearchParams } from 'expo-router'
import { QueryState } from '@/modules/core/components/QueryState'
import { Screen } from '@/modules/core/components/Screen'
import { useEditorSource } from '@/modules/core/editing/useEditorSource'
import { GhostForm } from '../components/GhostForm'
import { loadGhostSource } from '../ghostForm'

export function GhostEditorScreen() {
    const { ghostId } = useLocalSearchParams<{ ghostId?: string }>()
    const query = useEditorSource(['trailGhost', ghostId], (database) => loadGhostSource(database, ghostId))
    return (
        <Screen>
            <QueryState query={query}>{(source) => <GhostForm source={source} />}</QueryState>
        </Screen>
    )
}
