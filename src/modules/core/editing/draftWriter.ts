import type { Database } from '@/db/database'
import { type Draft, discardDraft, saveDraft } from '@/db/repositories/drafts'

type DraftWriter = {
    /** Stores `draft`, or removes the stored one for null. Never rejects: the outcome goes to `onSettled`. */
    write: (draft: Draft<unknown> | null) => Promise<void>
    close: () => Promise<void>
}

/** Writes one draft in order. Changes that arrive during a write are merged into one, so typing builds no backlog. */
export function createDraftWriter(database: Database, key: string, onSettled: (error: unknown) => void): DraftWriter {
    let latestDraft: Draft<unknown> | null = null
    let queueTail = Promise.resolve()
    let isQueued = false
    let isClosed = false

    function writeLatestDraft(): Promise<void> {
        isQueued = false
        const write = latestDraft ? saveDraft(database, key, latestDraft) : discardDraft(database, key)
        return write.then(() => onSettled(null), onSettled)
    }

    function write(draft: Draft<unknown> | null): Promise<void> {
        latestDraft = isClosed ? null : draft
        if (!isQueued) queueTail = queueTail.then(writeLatestDraft)
        isQueued = true
        return queueTail
    }

    return {
        write,
        close() {
            isClosed = true
            return write(null)
        },
    }
}
