import { useTranslation } from 'react-i18next'
import { unwrapResponse } from '@/data/api/client'
import { Button } from '@/modules/core/components/Button'
import { Group } from '@/modules/core/components/Group'
import { Notice } from '@/modules/core/components/Notice'
import { QueryState } from '@/modules/core/components/QueryState'
import { Row } from '@/modules/core/components/Row'
import { ScrollScreen } from '@/modules/core/components/ScrollScreen'
import { SkeletonBlock } from '@/modules/core/components/Skeleton'
import { formatTimestamp } from '@/modules/core/formatting/dates'
import { useErrorDialog } from '@/modules/core/hooks/useErrorDialog'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { useServerMutation } from '@/modules/core/session/useServerMutation'
import { useServerQuery } from '@/modules/core/session/useServerQuery'
import { useSyncSummary } from '@/modules/core/session/useSyncSummary'
import { ConnectionNotice } from '../components/ConnectionNotice'
import { useOpenUrl } from '../hooks/useOpenUrl'

const POLL_INTERVAL_MS = 3000
const CONTENTS = [
    { key: 'spreadsheets', icon: 'table-large' },
    { key: 'photos', icon: 'image-multiple-outline' },
    { key: 'records', icon: 'code-json' },
] as const

function formatMegabytes(sizeBytes: number): string {
    return Math.max(0.1, sizeBytes / 1e6).toFixed(1)
}

export function DownloadDataScreen() {
    const { t } = useTranslation('settings')
    const isOnline = useIsOnline()
    const openUrl = useOpenUrl()
    const { pendingCount } = useSyncSummary()
    const query = useServerQuery(['export'], (api, signal) => unwrapResponse(api.GET('/account/export', { signal })), {
        refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
    })
    const request = useServerMutation((api) => unwrapResponse(api.POST('/account/export')), {
        onError: useErrorDialog(),
    })
    const url = query.data?.url
    const isPreparing = request.isPending || query.data?.status === 'pending'
    const requestLabel = t(url ? 'download.requestAgain' : 'download.request')

    const footer = (
        <>
            {url && (
                <Button
                    icon="tray-arrow-down"
                    label={t('download.open')}
                    disabled={!isOnline}
                    onPress={() => openUrl(url)}
                />
            )}
            <Button
                variant={url ? 'plain' : 'primary'}
                label={isPreparing ? t('download.pendingAction') : requestLabel}
                isLoading={isPreparing}
                disabled={!isOnline || query.data === undefined}
                onPress={request.mutate}
            />
        </>
    )

    return (
        <ScrollScreen title={t('download.title')} footer={footer}>
            <Group title={t('download.contents')}>
                {CONTENTS.map(({ key, icon }) => (
                    <Row
                        key={key}
                        icon={icon}
                        title={t(`download.${key}`)}
                        subtitle={t(`download.${key}Description`)}
                    />
                ))}
            </Group>
            {isOnline ? (
                <QueryState query={query} skeleton={<SkeletonBlock height={72} />} isInline>
                    {({ status, sizeBytes, expiresAt }) => (
                        <>
                            {status === 'pending' && (
                                <Notice
                                    icon="bag-personal-outline"
                                    title={t('download.pendingTitle')}
                                    message={t('download.pendingMessage')}
                                />
                            )}
                            {status === 'ready' && expiresAt && (
                                <Notice
                                    tone="accent"
                                    title={t('download.readyTitle')}
                                    message={t('download.readyMessage', {
                                        size: formatMegabytes(sizeBytes ?? 0),
                                        time: formatTimestamp(expiresAt),
                                    })}
                                />
                            )}
                            {status === 'failed' && <Notice tone="danger" message={t('download.failed')} />}
                        </>
                    )}
                </QueryState>
            ) : (
                <ConnectionNotice />
            )}
            {pendingCount > 0 && <Notice tone="pending" message={t('download.unsynced')} />}
        </ScrollScreen>
    )
}
