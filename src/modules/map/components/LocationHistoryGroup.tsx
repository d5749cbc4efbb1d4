import { useTranslation } from 'react-i18next'
import type { RecordingStatus } from '@/data/locations/pingQueue'
import { Group } from '@/modules/core/components/Group'
import { Row } from '@/modules/core/components/Row'
import { formatTimeAgo } from '@/modules/core/formatting/dates'
import { useCurrentTime } from '@/modules/core/hooks/useCurrentTime'
import { useAdapters } from '@/modules/core/session/useAdapters'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { usePingDeletion } from '../hooks/usePingDeletion'

type Props = { status: RecordingStatus; isRecording: boolean }

export function LocationHistoryGroup({ status, isRecording }: Props) {
    const { t } = useTranslation('map')
    const now = useCurrentTime()
    const isOnline = useIsOnline()
    const deletionHintKey = useAdapters().MapView ? 'history.footer' : 'history.listFooter'
    const { requestDeletion, isPending } = usePingDeletion()
    const { lastRecordedAt, lastSentAt, queuedPingCount } = status
    const missingPositionText = isRecording ? t('history.locating') : t('history.never')

    return (
        <Group title={t('history.title')} footer={t(isOnline ? deletionHintKey : 'deletion.needsConnection')}>
            <Row
                title={t('history.lastSaved')}
                value={lastRecordedAt ? formatTimeAgo(lastRecordedAt, now) : missingPositionText}
            />
            <Row
                title={t('history.lastSent')}
                subtitle={queuedPingCount > 0 ? t('history.queued', { count: queuedPingCount }) : null}
                value={lastSentAt ? formatTimeAgo(lastSentAt, now) : t('history.never')}
            />
            <Row
                title={t('deletion.all')}
                titleColor="danger"
                disabled={!isOnline || isPending}
                onPress={() => requestDeletion('all')}
            />
        </Group>
    )
}
