import { i18n } from '@/locales/i18n'

const DISK_FULL_PATTERN = /SQLITE_FULL|disk is full|ENOSPC|no space left|enough space/i

/** Returns a sentence for the user about any thrown value. */
export function describeError(error: unknown): string {
    if (error instanceof Error && DISK_FULL_PATTERN.test(error.message)) return i18n.t('errors.diskFull')
    return i18n.t('errors.unknown')
}
