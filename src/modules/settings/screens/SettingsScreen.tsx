import Constants from 'expo-constants'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Group } from '@/modules/core/components/Group'
import { Row } from '@/modules/core/components/Row'
import { ScrollContent } from '@/modules/core/components/ScrollContent'
import { TabScreen } from '@/modules/core/components/TabScreen'
import { Text } from '@/modules/core/components/Text'
import { useAccount } from '@/modules/core/session/useAccount'
import { useSyncSummary } from '@/modules/core/session/useSyncSummary'
import { Preferences } from '../components/Preferences'
import { ProfileGroup } from '../components/ProfileGroup'
import { SharingGroup } from '../components/SharingGroup'
import { useSignOut } from '../hooks/useSignOut'

export function SettingsScreen() {
    const { t } = useTranslation(['settings', 'sync'])
    const { email } = useAccount()
    const syncSummary = useSyncSummary()
    const signOut = useSignOut()
    const version = Constants.expoConfig?.version

    return (
        <TabScreen title={t('title')}>
            <ScrollContent hasBottomBar>
                <ProfileGroup />
                <SharingGroup />
                <Preferences />
                <Group title={t('logbook.title')}>
                    <Row
                        icon={syncSummary.icon}
                        title={t('sync:title')}
                        value={syncSummary.label}
                        hasChevron
                        onPress={() => router.navigate('/sync')}
                    />
                    <Row
                        icon="delete-restore"
                        title={t('sync:recentlyDeleted.title')}
                        hasChevron
                        onPress={() => router.navigate('/recently-deleted')}
                    />
                    <Row
                        icon="tray-arrow-down"
                        title={t('download.title')}
                        hasChevron
                        onPress={() => router.navigate('/account/download')}
                    />
                </Group>
                <Group title={t('account.title')}>
                    <Row
                        icon="key-outline"
                        title={t('changePassword.title')}
                        hasChevron
                        onPress={() => router.navigate('/account/change-password')}
                    />
                    <Row
                        icon="logout"
                        title={t('signOut.label')}
                        subtitle={email}
                        numberOfLines={1}
                        onPress={signOut}
                    />
                    <Row
                        icon="trash-can-outline"
                        title={t('deleteAccount.title')}
                        titleColor="danger"
                        hasChevron
                        onPress={() => router.navigate('/account/delete')}
                    />
                </Group>
                {version && (
                    <Text variant="caption" color="textSecondary" align="center">
                        {t('version', { version })}
                    </Text>
                )}
            </ScrollContent>
        </TabScreen>
    )
}
