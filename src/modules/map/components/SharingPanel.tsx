import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { convertToMiles } from '@/domain/distance'
import { getAudience, PING_DISTANCE_M } from '@/domain/locationSharing'
import { Group } from '@/modules/core/components/Group'
import { GroupTitle } from '@/modules/core/components/GroupLabels'
import { Notice } from '@/modules/core/components/Notice'
import { SegmentedControl } from '@/modules/core/components/SegmentedControl'
import { Sheet } from '@/modules/core/components/Sheet'
import { SwitchRow } from '@/modules/core/components/SwitchRow'
import { describeError } from '@/modules/core/formatting/describeError'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'
import { usePrivacy } from '@/modules/core/session/usePrivacy'
import { useSharingActions } from '../hooks/useSharingActions'
import { useSharingState } from '../hooks/useSharingState'
import { LocationAccessNotice } from './LocationAccessNotice'
import { LocationHistoryGroup } from './LocationHistoryGroup'
import { UnsyncedPrivacyNotice } from './UnsyncedPrivacyNotice'

const VISIBILITIES = ['tramily', 'broad'] as const
const PING_DISTANCE_MILES = convertToMiles(PING_DISTANCE_M / 1000, 'km')

function SharingSettings() {
    const { t } = useTranslation('map')
    const { formatDistance } = useDistanceFormat()
    const privacy = usePrivacy()
    const { mode, access, status } = useSharingState()
    const actions = useSharingActions()
    const audience = getAudience(privacy)

    return (
        <>
            <Group>
                <SwitchRow
                    title={t('sharing.switch')}
                    subtitle={t('sharing.switchHint', { distance: formatDistance(PING_DISTANCE_MILES) })}
                    value={privacy.sharingEnabled}
                    onChange={actions.setSharingEnabled}
                />
                {privacy.sharingEnabled && (
                    <SwitchRow
                        title={t('sharing.pause')}
                        subtitle={t('sharing.pauseHint')}
                        value={mode === 'paused'}
                        onChange={actions.setPaused}
                    />
                )}
            </Group>
            {actions.error && <Notice tone="danger" message={describeError(actions.error)} />}
            {access && (mode === 'blocked' || actions.hasRequestedAccess) && (
                <LocationAccessNotice access={access} onRequestAccess={actions.requestAccess} />
            )}
            <UnsyncedPrivacyNotice />
            <View>
                <GroupTitle>{t('sharing.audienceTitle')}</GroupTitle>
                <View style={styles.audience}>
                    <SegmentedControl
                        label={t('sharing.audienceTitle')}
                        options={VISIBILITIES.map((value) => ({ value, label: t(`sharing.visibility.${value}`) }))}
                        value={privacy.locationVisibility}
                        onChange={actions.setVisibility}
                    />
                    <Notice
                        tone={audience === 'nobody' ? 'neutral' : 'accent'}
                        icon={audience === 'nobody' ? 'eye-off-outline' : 'eye-outline'}
                        message={t(`sharing.audience.${audience}`)}
                    />
                </View>
            </View>
            {status && <LocationHistoryGroup status={status} isRecording={mode === 'recording'} />}
        </>
    )
}

export function SharingPanel({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
    const { t } = useTranslation('map')
    return (
        <Sheet title={t('sharing.title')} isOpen={isOpen} onClose={onClose}>
            <SharingSettings />
        </Sheet>
    )
}

const styles = StyleSheet.create({
    audience: { gap: spacing.sm },
})
