import { router, useNavigation } from 'expo-router'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { EditableHike } from '@/db/queries/hikes'
import type { Draft } from '@/db/repositories/drafts'
import { saveHike } from '@/db/repositories/hikes'
import { createId } from '@/domain/ids'
import { FormScreen } from '@/modules/core/components/FormScreen'
import { Notice } from '@/modules/core/components/Notice'
import { useDraft } from '@/modules/core/editing/useDraft'
import { describeError } from '@/modules/core/formatting/describeError'
import { playHaptic } from '@/modules/core/haptics'
import { useUnsavedChangesGuard } from '@/modules/core/hooks/useUnsavedChangesGuard'
import { useProfile } from '@/modules/core/session/useProfile'
import { useToday } from '@/modules/core/session/useToday'
import { useHikeWrite } from '../hooks/useHikeWrite'
import { createFormValues, type HikeFormValues } from './formValues'
import { applyDraft, type HikeDraftValues } from './hikeDraft'
import type { ParsedHikeForm } from './parseForm'
import { ScheduleFields } from './ScheduleFields'
import { SectionFields } from './SectionFields'
import { TrailFields } from './TrailFields'
import { useHikeForm } from './useHikeForm'

type Props = { stored: EditableHike | null; restoredDraft: Draft<HikeDraftValues> | null; draftKey: string }

export function HikeEditorForm({ stored, restoredDraft, draftKey }: Props) {
    const { t } = useTranslation('hikes')
    const navigation = useNavigation()
    const today = useToday()
    const { distanceUnit } = useProfile()
    const [id] = useState(() => stored?.hike.id ?? createId())
    const [savedValues] = useState(() => createFormValues(stored, restoredDraft?.values.edited.unit ?? distanceUnit))
    const [saveError, setSaveError] = useState<unknown>(null)
    const baseUpdatedAt = restoredDraft?.baseUpdatedAt ?? stored?.hike.updatedAt ?? null

    const form = useHikeForm(restoredDraft ? applyDraft(savedValues, restoredDraft.values) : savedValues, stored, today)
    const values = useWatch({ control: form.control, compute: (current: HikeFormValues) => current })
    const draft = useDraft({
        key: draftKey,
        saved: { values: { edited: savedValues, initial: savedValues }, photos: [] },
        current: { values: { edited: values, initial: savedValues }, photos: [], baseUpdatedAt },
    })
    const allowRemoval = useUnsavedChangesGuard(draft.hasChanges, draft.close)
    const writeHike = useHikeWrite(id)

    async function saveForm(parsedForm: ParsedHikeForm) {
        setSaveError(null)
        const input = { ...parsedForm, id, baseUpdatedAt, draftKey }
        const isSaved = await writeHike((database, options) => saveHike(database, { ...input, ...options })).catch(
            setSaveError
        )
        if (!isSaved) return
        await draft.close()
        // The user can leave during a slow write; navigating then would remove another screen.
        if (!navigation.isFocused()) return
        allowRemoval()
        if (stored) router.back()
        else router.replace(`/hikes/${id}`)
    }

    const { errors, isSubmitting } = form.formState
    const failure = saveError ?? draft.error
    const validationSummary = Object.keys(errors).length > 0 ? t('editor.errors.summary') : null

    return (
        <FormScreen
            title={t(stored ? 'editor.editTitle' : 'editor.newTitle')}
            onCancel={() => router.back()}
            error={validationSummary ?? (failure ? describeError(failure) : null)}
            primaryAction={{
                label: t('editor.save'),
                isLoading: isSubmitting,
                onPress: form.handleSubmit(saveForm, () => playHaptic('error')),
            }}
        >
            {restoredDraft && <Notice icon="history" message={t('editor.draftRestored')} />}
            <TrailFields form={form} values={values} />
            <ScheduleFields form={form} values={values} stored={stored} today={today} />
            <SectionFields form={form} values={values} />
        </FormScreen>
    )
}
