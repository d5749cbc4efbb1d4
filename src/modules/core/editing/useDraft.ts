import { useEffect, useState } from 'react'
import type { Draft } from '@/db/repositories/drafts'
import { useAccount } from '../session/useAccount'
import { createDraftWriter } from './draftWriter'

export type DraftHandle = {
    key: string
    hasChanges: boolean
    /** The failure of the latest write, such as a full disk. */
    error: unknown
    /** Stores the current state even if it is unchanged, and resolves once the write has ended. */
    flush: () => Promise<void>
    /** Removes the draft and ignores later changes. Call it after a save, a delete or a discard. */
    close: () => Promise<void>
}

type DraftOptions<Values> = {
    /** Constant while the editor is mounted. */
    key: string
    /** The record as it is saved, or the defaults of a new one. */
    saved: Pick<Draft<Values>, 'values' | 'photos'>
    /** The state on screen, with its keys in the order of `saved`. */
    current: Draft<Values>
}

/** Stores `current` on every change, for as long as it differs from `saved`. */
export function useDraft<Values>({ key, saved, current }: DraftOptions<Values>): DraftHandle {
    const { database } = useAccount()
    const [error, setError] = useState<unknown>(null)
    const [writer] = useState(() => createDraftWriter(database, key, setError))
    const hasChanges = serializeContent(current) !== serializeContent(saved)
    const serializedDraft = hasChanges ? JSON.stringify(current) : null

    useEffect(() => {
        void writer.write(serializedDraft === null ? null : JSON.parse(serializedDraft))
        // A flush can have stored an unchanged state.
        return () => void (serializedDraft === null && writer.write(null))
    }, [writer, serializedDraft])

    return { key, hasChanges, error, flush: () => writer.write(current), close: writer.close }
}

function serializeContent({ values, photos }: Pick<Draft<unknown>, 'values' | 'photos'>): string {
    return JSON.stringify([values, photos.map((photo) => photo.id)])
}
