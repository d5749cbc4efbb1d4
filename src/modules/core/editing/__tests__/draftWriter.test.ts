import { describe, expect, it, vi } from 'vitest'
import { findDraft } from '@/db/repositories/drafts'
import { createTestDatabase } from '@/test/testDatabase'
import { createDraftWriter } from '../draftWriter'

const buildDraft = (notes: string) => ({ values: { notes }, photos: [], baseUpdatedAt: null })

async function createWriter() {
    const database = await createTestDatabase()
    const onSettled = vi.fn()
    return { database, onSettled, writer: createDraftWriter(database, 'key', onSettled) }
}

describe('createDraftWriter', () => {
    it('merges a burst of changes into one write of the last', async () => {
        const { database, writer, onSettled } = await createWriter()

        await Promise.all(['a', 'ab', 'abc'].map((notes) => writer.write(buildDraft(notes))))

        expect(await findDraft(database, 'key')).toEqual(buildDraft('abc'))
        expect(onSettled).toHaveBeenCalledTimes(1)
    })

    it('stores nothing after it is closed', async () => {
        const { database, writer } = await createWriter()
        await writer.write(buildDraft('a'))

        await writer.close()
        await writer.write(buildDraft('ab'))

        expect(await findDraft(database, 'key')).toBeNull()
    })

    it('keeps writing after a failure', async () => {
        const { database, writer, onSettled } = await createWriter()
        const error = new Error('database or disk is full')
        vi.spyOn(database, 'transact').mockRejectedValueOnce(error)

        await writer.write(buildDraft('a'))
        await writer.write(buildDraft('ab'))

        expect(onSettled.mock.calls).toEqual([[error], [null]])
    })
})
