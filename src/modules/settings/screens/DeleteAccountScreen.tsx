import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/modules/core/components/Button'
import { useConfirm } from '@/modules/core/components/ConfirmProvider'
import { Group } from '@/modules/core/components/Group'
import { IconTile } from '@/modules/core/components/IconTile'
import { Notice } from '@/modules/core/components/Notice'
import { Row } from '@/modules/core/components/Row'
import { ScrollScreen } from '@/modules/core/components/ScrollScreen'
import { describeError } from '@/modules/core/formatting/describeError'
import { useAccountManager } from '@/modules/core/session/useAccountManager'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { useProfile } from '@/modules/core/session/useProfile'
import { ConnectionNotice } from '../components/ConnectionNotice'

const CONSEQUENCES = [
    { key: 'logbook', icon: 'notebook-remove-outline' },
    { key: 'links', icon: 'link-variant-off' },
    { key: 'people', icon: 'account-off-outline' },
] as const

export function DeleteAccountScreen() {
    const { t } = useTranslation('settings')
    const accountManager = useAccountManager()
    const { trailName } = useProfile()
    const confirm = useConfirm()
    const isOnline = useIsOnline()
    const deletion = useMutation({ mutationFn: () => accountManager.deleteAccount() })

    async function confirmDeletion() {
        const isConfirmed = await confirm({
            title: t('deleteAccount.confirmTitle', { trailName }),
            message: t('deleteAccount.confirmMessage'),
            confirmLabel: t('deleteAccount.confirm'),
            isDestructive: true,
        })
        if (isConfirmed) deletion.mutate()
    }

    const footer = (
        <>
            {deletion.isError && <Notice tone="danger" message={describeError(deletion.error)} />}
            <Button
                variant="danger"
                label={t('deleteAccount.submit')}
                isLoading={deletion.isPending}
                disabled={!isOnline}
                onPress={confirmDeletion}
            />
        </>
    )

    return (
        <ScrollScreen title={t('deleteAccount.title')} footer={footer}>
            <ConnectionNotice />
            <Group title={t('deleteAccount.consequences')}>
                {CONSEQUENCES.map(({ key, icon }) => (
                    <Row
                        key={key}
                        leading={<IconTile name={icon} tone="danger" />}
                        title={t(`deleteAccount.${key}`)}
                        subtitle={t(`deleteAccount.${key}Description`)}
                    />
                ))}
            </Group>
            <Group title={t('deleteAccount.keepCopy')}>
                <Row
                    icon="tray-arrow-down"
                    title={t('download.title')}
                    hasChevron
                    onPress={() => router.navigate('/account/download')}
                />
            </Group>
        </ScrollScreen>
    )
}
