import type { HikeFormValues } from './formValues'

/** The form's values, together with the ones that it opened on. */
export type HikeDraftValues = { edited: HikeFormValues; initial: HikeFormValues }

/**
 * Applies the edits in `draft` to `saved`, which must be in the draft's unit. A field that the user did not edit
 * takes its saved value, so an old draft does not undo a later change such as the completion of the hike.
 */
export function applyDraft(saved: HikeFormValues, { edited, initial }: HikeDraftValues): HikeFormValues {
    const names = Object.keys(saved) as (keyof HikeFormValues)[]
    const editedNames = names.filter((name) => JSON.stringify(edited[name]) !== JSON.stringify(initial[name]))
    if (editedNames.includes('sections')) editedNames.push('initialSectionIds')
    return { ...saved, ...Object.fromEntries(editedNames.map((name) => [name, edited[name]])) }
}
