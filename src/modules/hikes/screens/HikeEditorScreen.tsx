import { useLocalSearchParams } from 'expo-router'
import { findEditableHike } from '@/db/queries/hikes'
import { findDraft } from '@/db/repositories/drafts'
import { QueryState } from '@/modules/core/components/QueryState'
import { Screen } from '@/modules/core/components/Screen'
import { useEditorSource } from '@/modules/core/editing/useEditorSource'
import { MissingHike } from '../components/MissingHike'
import { HikeEditorForm } from '../editor/HikeEditorForm'
import type { HikeDraftValues } from '../editor/hikeDraft'

export function HikeEditorScreen() {
    const { hikeId } = useLocalSearchParams<{ hikeId?: string }>()
    const draftKey = `hike:${hikeId ?? 'new'}`
    const query = useEditorSource([draftKey], async (database) => ({
        stored: hikeId ? await findEditableHike(database, hikeId) : null,
        restoredDraft: await findDraft<HikeDraftValues>(database, draftKey),
    }))

    return (
        <Screen>
            <QueryState query={query}>
                {(source) =>
                    hikeId && !source.stored ? <MissingHike /> : <HikeEditorForm draftKey={draftKey} {...source} />
                }
            </QueryState>
        </Screen>
    )
}
