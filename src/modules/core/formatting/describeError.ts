import { ZodError } from 'zod'
import { ApiError, ConnectionError } from '@/data/api/errors'
import { DailyMilesExceededError, mapStorageError, RecordNotFoundError, StorageFullError } from '@/db/errors'
import { i18n } from '@/locales/i18n'
import { findValidationText } from './describeValidationMessage'

function describeApiError({ status }: ApiError): string {
    if (status >= 500) return i18n.t('errors.server')
    if (status === 429) return i18n.t('errors.rateLimited')
    if (status === 401) return i18n.t('errors.signedOut')
    if (status === 403 || status === 404 || status === 410) return i18n.t('errors.notFound')
    if (status === 413) return i18n.t('errors.tooLarge')
    return i18n.t('errors.invalid')
}

/** Returns a sentence for the user about any thrown value. It never includes the technical message. */
export function describeError(error: unknown): string {
    if (error instanceof ApiError) return describeApiError(error)
    if (error instanceof ConnectionError) {
        return i18n.t(error.reason === 'foreignResponse' ? 'errors.captivePortal' : 'errors.unreachable')
    }
    if (error instanceof ZodError) return findValidationText(error.issues[0]?.message) ?? i18n.t('errors.invalid')
    if (error instanceof DailyMilesExceededError) return i18n.t('validation.dailyMilesTooLarge')
    if (error instanceof RecordNotFoundError) return i18n.t('errors.notFound')
    return i18n.t(mapStorageError(error) instanceof StorageFullError ? 'errors.diskFull' : 'errors.unknown')
}
