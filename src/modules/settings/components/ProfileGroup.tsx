import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Group } from '@/modules/core/components/Group'
import { HikerAvatar } from '@/modules/core/components/HikerAvatar'
import { Row } from '@/modules/core/components/Row'
import { useProfile } from '@/modules/core/session/useProfile'

export function ProfileGroup() {
    const { t } = useTranslation('settings')
    const profile = useProfile()
    return (
        <Group>
            <Row
                title={profile.trailName}
                subtitle={t('editProfile')}
                leading={<HikerAvatar hiker={profile} size={56} />}
                hasChevron
                onPress={() => router.navigate('/profile-editor')}
            />
        </Group>
    )
}
