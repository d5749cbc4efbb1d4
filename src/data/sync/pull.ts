import { getDeviceSetting, writeDeviceSetting } from '@/db/repositories/deviceSettings'
import { unwrapResponse } from '../api/client'
import { isTimeout } from '../api/errors'
import { applyServerRecords } from './applyServerRecords'
import { MAX_TRANSFER_LIMITS, type SyncContext } from './context'
import { parsePullResponse } from './protocol'

const MIN_PAGE_SIZE = 25

async function fetchPage({ api, limits }: SyncContext, cursor: string | null) {
    const limit = limits.pageSize < MAX_TRANSFER_LIMITS.pageSize ? limits.pageSize : undefined
    const query = { since: cursor ?? undefined, limit }
    try {
        return parsePullResponse(await unwrapResponse(api.GET('/sync/pull', { params: { query } })))
    } catch (error) {
        if (isTimeout(error)) limits.pageSize = Math.max(MIN_PAGE_SIZE, Math.floor(limits.pageSize / 2))
        throw error
    }
}

/** Pulls every page after the stored cursor. A page and its cursor commit together. */
export async function pullChanges(context: SyncContext): Promise<void> {
    const { database } = context
    let hasMore = true
    while (hasMore) {
        const cursor = await getDeviceSetting(database, 'syncCursor')
        const page = await fetchPage(context, cursor)
        hasMore = page.hasMore
        if (page.changes.length === 0 && page.cursor === cursor) break

        const appliedCount = await database.transact(async (transaction) => {
            await writeDeviceSetting(transaction, 'syncCursor', page.cursor ?? cursor)
            return applyServerRecords(transaction, page.changes, 'pull')
        })
        await context.reportCommit(appliedCount > 0)
    }
    context.limits.pageSize = MAX_TRANSFER_LIMITS.pageSize
}
