import { useTranslation } from 'react-i18next'
import { MAX_NOTES_LENGTH } from '@/domain/schemas'
import { countCharacters } from '@/domain/validation'
import { TextField } from '@/modules/core/components/TextField'
import { describeValidationMessage } from '@/modules/core/formatting/describeValidationMessage'
import type { DayLogForm } from '../hooks/useDayLogForm'

/** Has no `maxLength`, which would cut pasted text silently and count each emoji twice. */
export function NotesField({ form }: { form: DayLogForm }) {
    const { t } = useTranslation('dayLogs')
    const { notes } = form.values
    const length = countCharacters(notes)
    return (
        <TextField
            ref={form.registerInput('notes')}
            label={t('fields.notes')}
            value={notes}
            onChangeText={(text) => form.updateValues({ notes: text })}
            placeholder={t('fields.notesPlaceholder')}
            counter={t('fields.notesCounter', { length, limit: MAX_NOTES_LENGTH })}
            error={length > MAX_NOTES_LENGTH ? describeValidationMessage('notesTooLong') : undefined}
            multiline
            scrollEnabled={false}
        />
    )
}
