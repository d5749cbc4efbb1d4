/** A form's values, together with the ones that it opened on. */
export type DraftEdits<Values> = { edited: Values; initial: Values }

/** Returns only the fields that the user edited, so that an old draft does not undo later changes to the others. */
export function getEditedFields<Values extends object>({ edited, initial }: DraftEdits<Values>): Partial<Values> {
    const names = Object.keys(edited) as (keyof Values)[]
    const editedNames = names.filter((name) => JSON.stringify(edited[name]) !== JSON.stringify(initial[name]))
    return Object.fromEntries(editedNames.map((name) => [name, edited[name]])) as Partial<Values>
}
