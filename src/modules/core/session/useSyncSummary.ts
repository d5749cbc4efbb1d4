import { useTranslation } from 'react-i18next'
import type { SyncStatus } from '@/data/sync/status'
import type { IconName } from '../components/Icon'
import type { Tone } from '../components/tones'
import { useSyncStatus } from './useSyncStatus'

const APPEARANCES = {
    failed: { icon: 'cloud-alert-outline', tone: 'pending' },
    sending: { icon: 'cloud-sync-outline', tone: 'pending' },
    waiting: { icon: 'cloud-upload-outline', tone: 'pending' },
    restoring: { icon: 'cloud-download-outline', tone: 'neutral' },
    backedUp: { icon: 'cloud-check-outline', tone: 'accent' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>

type SyncPhase = keyof typeof APPEARANCES

interface SyncSummary {
    phase: SyncPhase
    pendingCount: number
    label: string
    icon: IconName
    tone: Tone
}

function getSyncPhase(status: SyncStatus): SyncPhase {
    if (status.failedCount > 0) return 'failed'
    if (status.pendingCount > 0) return status.isSyncing || status.photoUpload ? 'sending' : 'waiting'
    return status.lastSyncedAt === null ? 'restoring' : 'backedUp'
}

/** The sync status reduced to one phase, with its short label and appearance. */
export function useSyncSummary(): SyncSummary {
    const { t } = useTranslation('sync')
    const phase = useSyncStatus(getSyncPhase)
    const pendingCount = useSyncStatus((status) => status.pendingCount)
    return { phase, pendingCount, label: t(`badge.${phase}`, { count: pendingCount }), ...APPEARANCES[phase] }
}
