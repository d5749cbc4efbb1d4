import type { PhotoAttachment } from '@/domain/records'
import type { Database, Reader, Transaction } from '../database'

/** The unsaved state of an editor. */
export interface Draft<Values> {
    values: Values
    /** Listing a photo here protects its file from clean-up. */
    photos: PhotoAttachment[]
    /** The version that the editor was opened on, or null for a new record. */
    baseUpdatedAt: string | null
}

interface DraftRow {
    formValues: string
    photos: string
    baseUpdatedAt: string | null
}

export async function findDraft<Values>(reader: Reader, key: string): Promise<Draft<Values> | null> {
    const row = await reader.getFirst<DraftRow>('SELECT * FROM drafts WHERE key = ?', [key])
    if (row === null) return null
    return { values: JSON.parse(row.formValues), photos: JSON.parse(row.photos), baseUpdatedAt: row.baseUpdatedAt }
}

export async function saveDraft<Values>(database: Database, key: string, draft: Draft<Values>): Promise<void> {
    const savedAt = database.getCurrentTime().toISOString()
    await database.transact((transaction) =>
        transaction.run(
            'REPLACE INTO drafts (key, formValues, photos, baseUpdatedAt, savedAt) VALUES (?, ?, ?, ?, ?)',
            [key, JSON.stringify(draft.values), JSON.stringify(draft.photos), draft.baseUpdatedAt, savedAt]
        )
    )
}

/** Removes the draft in the transaction that saves its record, so that exactly one of the two survives a crash. */
export async function removeDraft(transaction: Transaction, key: string | undefined): Promise<void> {
    if (key !== undefined) await transaction.run('DELETE FROM drafts WHERE key = ?', [key])
}

export function discardDraft(database: Database, key: string): Promise<void> {
    return database.transact((transaction) => removeDraft(transaction, key))
}

export async function listDraftPhotoPaths(reader: Reader): Promise<string[]> {
    const rows = await reader.getAll<{ localPath: string }>(
        "SELECT value ->> 'localPath' AS localPath FROM drafts, json_each(drafts.photos) WHERE localPath IS NOT NULL"
    )
    return rows.map(({ localPath }) => localPath)
}
