import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { QueryState } from '@/modules/core/components/QueryState'
import { Screen } from '@/modules/core/components/Screen'
import { ShareLinkForm } from '../components/ShareLinkForm'
import { useShareLinks } from '../hooks/useShareLinks'

function ExistingLinkEditor({ linkId }: { linkId: string }) {
    const { t } = useTranslation(['settings', 'common'])
    return (
        <Screen>
            <QueryState query={useShareLinks()}>
                {(links) => {
                    const link = links.find(({ id }) => id === linkId)
                    if (link) return <ShareLinkForm link={link} />
                    return (
                        <EmptyState
                            icon="link-variant-off"
                            title={t('shareLinkEditor.missing')}
                            action={{ label: t('common:actions.close'), onPress: router.back }}
                        />
                    )
                }}
            </QueryState>
        </Screen>
    )
}

export function ShareLinkEditorScreen() {
    const { linkId } = useLocalSearchParams<{ linkId?: string }>()
    return linkId ? <ExistingLinkEditor linkId={linkId} /> : <ShareLinkForm />
}
