import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { updatePrivacy } from '@/db/repositories/privacy'
import { useConfirm } from '@/modules/core/components/ConfirmProvider'
import { Group } from '@/modules/core/components/Group'
import { Row } from '@/modules/core/components/Row'
import { Sheet } from '@/modules/core/components/Sheet'
import { SwitchRow } from '@/modules/core/components/SwitchRow'
import { useErrorDialog } from '@/modules/core/hooks/useErrorDialog'
import { useIsPrivacyUnsynced } from '@/modules/core/hooks/useIsPrivacyUnsynced'
import { useLocalMutation } from '@/modules/core/session/useLocalMutation'
import { usePrivacy } from '@/modules/core/session/usePrivacy'
import { ViewerPages } from './ViewerPages'

export function SharingGroup() {
    const { t } = useTranslation('settings')
    const confirm = useConfirm()
    const isPublic = usePrivacy().profileVisibility === 'public'
    const [isPreviewOpen, setIsPreviewOpen] = useState(false)
    const privacyMutation = useLocalMutation(updatePrivacy, { onError: useErrorDialog() })
    const isChangePending = useIsPrivacyUnsynced()

    async function changeVisibility(shouldBePublic: boolean) {
        const isConfirmed =
            !shouldBePublic ||
            (await confirm({
                title: t('sharing.confirmTitle'),
                message: t('sharing.confirmMessage'),
                confirmLabel: t('sharing.confirm'),
            }))
        if (isConfirmed) privacyMutation.mutate({ profileVisibility: shouldBePublic ? 'public' : 'private' })
    }

    return (
        <>
            <Group title={t('sharing.title')} footer={t(isChangePending ? 'sharing.pendingFooter' : 'sharing.footer')}>
                <Row
                    icon="link-variant"
                    title={t('shareLinks.title')}
                    subtitle={t('shareLinks.subtitle')}
                    hasChevron
                    onPress={() => router.navigate('/account/share-links')}
                />
                <SwitchRow
                    icon={isPublic ? 'earth' : 'lock-outline'}
                    title={t('sharing.publicProfile')}
                    subtitle={t(isPublic ? 'sharing.publicDescription' : 'sharing.privateDescription')}
                    value={isPublic}
                    onChange={changeVisibility}
                />
                <Row icon="eye-outline" title={t('preview.title')} hasChevron onPress={() => setIsPreviewOpen(true)} />
                <Row
                    icon="account-cancel-outline"
                    title={t('blocked.title')}
                    hasChevron
                    onPress={() => router.navigate('/account/blocked')}
                />
            </Group>
            <Sheet title={t('preview.title')} isOpen={isPreviewOpen} onClose={() => setIsPreviewOpen(false)}>
                <ViewerPages />
            </Sheet>
        </>
    )
}
