import { type DraftEdits, getEditedFields } from '@/modules/core/editing/draftEdits'
import type { HikeFormValues } from './formValues'

export type HikeDraftValues = DraftEdits<HikeFormValues>

/** Applies the edits in `draft` to `saved`, which must be in the draft's unit. */
export function applyDraft(saved: HikeFormValues, draft: HikeDraftValues): HikeFormValues {
    const editedFields = getEditedFields(draft)
    const { initialSectionIds } = editedFields.sections ? draft.edited : saved
    return { ...saved, ...editedFields, initialSectionIds }
}
