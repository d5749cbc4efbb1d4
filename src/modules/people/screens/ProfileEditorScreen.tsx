import { QueryState } from '@/modules/core/components/QueryState'
import { Screen } from '@/modules/core/components/Screen'
import { useEditorSource } from '@/modules/core/editing/useEditorSource'
import { ProfileForm } from '../components/ProfileForm'
import { loadProfileSource } from '../profileForm'

export function ProfileEditorScreen() {
    const query = useEditorSource(['profile'], loadProfileSource)
    return (
        <Screen>
            <QueryState query={query}>{(source) => <ProfileForm source={source} />}</QueryState>
        </Screen>
    )
}
