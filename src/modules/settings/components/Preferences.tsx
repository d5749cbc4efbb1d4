import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { updateProfile } from '@/db/repositories/profile'
import { DISTANCE_UNITS } from '@/domain/distance'
import { GroupTitle } from '@/modules/core/components/GroupLabels'
import { SegmentedControl } from '@/modules/core/components/SegmentedControl'
import { useErrorDialog } from '@/modules/core/hooks/useErrorDialog'
import { useLocalMutation } from '@/modules/core/session/useLocalMutation'
import { useProfile } from '@/modules/core/session/useProfile'
import { useTheme } from '@/modules/core/theme/ThemeProvider'

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const

export function Preferences() {
    const { t } = useTranslation('settings')
    const { preference, setPreference } = useTheme()
    const profile = useProfile()
    const profileMutation = useLocalMutation(updateProfile, { onError: useErrorDialog() })
    return (
        <>
            <View>
                <GroupTitle>{t('distance.title')}</GroupTitle>
                <SegmentedControl
                    label={t('distance.title')}
                    options={DISTANCE_UNITS.map((value) => ({ value, label: t(`distance.${value}`) }))}
                    value={profile.distanceUnit}
                    onChange={(distanceUnit) => profileMutation.mutate({ distanceUnit })}
                />
            </View>
            <View>
                <GroupTitle>{t('appearance.title')}</GroupTitle>
                <SegmentedControl
                    label={t('appearance.title')}
                    options={THEME_PREFERENCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
                    value={preference}
                    onChange={setPreference}
                />
            </View>
        </>
    )
}
