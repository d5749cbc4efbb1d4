import type { Href } from 'expo-router'
import type { UnsyncedItem } from '@/db/outbox/summary'
import { i18n } from '@/locales/i18n'
import type { IconName } from '@/modules/core/components/Icon'
import { formatWeekdayDate } from '@/modules/core/formatting/dates'
import { joinDetails } from '@/modules/core/formatting/joinDetails'

const t = i18n.getFixedT(null, 'sync')

export const ENTITY_ICONS: Record<UnsyncedItem['entity'], IconName> = {
    hike: 'hiking',
    section: 'map-marker-path',
    dayLog: 'notebook-outline',
    photo: 'image-outline',
    photoFile: 'image-outline',
    trailGhost: 'ghost-outline',
    milestone: 'medal-outline',
    conflictCopy: 'note-check-outline',
    profile: 'account-outline',
    privacy: 'lock-outline',
}

const EXPLAINED_REJECTION_CODES = [
    'validation_failed',
    'missing_parent',
    'record_id_unavailable',
    'file_missing',
] as const

function isPhoto({ entity }: UnsyncedItem): boolean {
    return entity === 'photo' || entity === 'photoFile'
}

/** Names an item as the hiker knows it: by its name or date, with its kind as the subtitle. */
export function describeUnsyncedItem(item: UnsyncedItem, today: string): { title: string; subtitle: string } {
    const kind = t(`items.${item.entity}`)
    const date = item.date && formatWeekdayDate(item.date, today)
    const deletion = item.op === 'delete' && item.entity !== 'conflictCopy' && t('items.deleted')
    const name = item.entity === 'milestone' ? null : item.entity === 'dayLog' ? date : item.name
    if (name) return { title: name, subtitle: joinDetails(kind, deletion) }
    const photoOwner = isPhoto(item) && !item.dayLogId && t(item.ghostId ? 'items.trailGhost' : 'items.profilePicture')
    return { title: kind, subtitle: joinDetails(date, photoOwner, deletion) }
}

export function describeFailure(item: UnsyncedItem): string {
    if (item.rejection === null) return t('rejections.unreachable')
    const code = EXPLAINED_REJECTION_CODES.find((explainedCode) => explainedCode === item.rejection?.code)
    if (item.entity === 'photoFile' && code !== 'file_missing') return t('rejections.photo')
    return t(`rejections.${code ?? 'unknown'}`)
}

/** Returns the editor in which the hiker can correct `item`, or null if it has none. */
export function getEditorHref(item: UnsyncedItem): Href | null {
    const { entity, op, hikeId, dayLogId, ghostId } = item
    if (op === 'delete' || entity === 'milestone' || entity === 'privacy') return null
    if (dayLogId) return { pathname: '/day-editor', params: { dayLogId } }
    if (ghostId) return { pathname: '/ghost-editor', params: { ghostId } }
    if (hikeId) return { pathname: '/hike-editor', params: { hikeId } }
    return '/profile-editor'
}
