import { z } from 'zod'
import { calendarDateSchema, countCharacters, createIssue } from '@/domain/validation'
import { i18n } from '@/locales/i18n'

const MAX_LABEL_LENGTH = 60

export const shareLinkSchema = z.object({
    label: z
        .string()
        .trim()
        .min(1, createIssue('required'))
        .refine(
            (label) => countCharacters(label) <= MAX_LABEL_LENGTH,
            i18n.t('settings:shareLinkEditor.labelTooLong', { count: MAX_LABEL_LENGTH })
        ),
    expiresOn: calendarDateSchema.nullable(),
    includesJournal: z.boolean(),
})

export type ShareLinkValues = z.output<typeof shareLinkSchema>
