import type { ValidationCode } from '@/domain/validation'
import { i18n } from '@/locales/i18n'

function isValidationCode(message: string): message is ValidationCode {
    return /^\w+$/.test(message) && i18n.exists(`validation.${message}`)
}

/** Returns the translation of `message` if it is a ValidationCode. */
export function findValidationText(message: string | undefined): string | undefined {
    return message !== undefined && isValidationCode(message) ? i18n.t(`validation.${message}`) : undefined
}

/** Translates a form field's ValidationCode. Any other message is already in the user's words and is returned as is. */
export function describeValidationMessage(message: string | undefined): string | undefined {
    return findValidationText(message) ?? message
}
