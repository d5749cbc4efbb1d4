import { isPushDeferred, markPending, markSending, recordFailedAttempt } from '@/db/outbox/itemStates'
import { getDeviceSetting, writeDeviceSetting } from '@/db/repositories/deviceSettings'
import { unwrapResponse } from '../api/client'
import { isPayloadTooLarge, isRejection, isTimeout } from '../api/errors'
import { type Batch, buildBatch } from './batch'
import { MAX_TRANSFER_LIMITS, type SyncContext } from './context'
import { type PushResponse, parsePushResponse } from './protocol'
import { applyPushResults, rejectItem } from './pushResults'
import { calculateRetryTime, MAX_ATTEMPTS, shouldCountAttempt } from './retryPolicy'

/** After a timeout, the batch is not halved below this size, at which the round trip dominates. */
const MIN_TIMEOUT_BATCH_BYTES = 2048

/** `current` means that the server has no changes after the cursor, so that the pull can be skipped. */
export type PushOutcome = 'nothingSent' | 'current' | 'behind'

/** Marks the items in the transaction that reads them, so that no edit is merged into an item in flight. */
function claimBatch({ database, limits }: SyncContext): Promise<Batch | null> {
    return database.transact(async (transaction) => {
        if (await isPushDeferred(transaction)) return null
        const batch = await buildBatch(
            transaction,
            await getDeviceSetting(transaction, 'syncCursor'),
            limits.batchBytes
        )
        if (batch) await markSending(transaction, batch.items)
        return batch
    })
}

async function sendBatch({ api }: SyncContext, { items, body }: Batch): Promise<PushResponse> {
    const call = api.POST('/sync/push', {
        body: { items: [] },
        bodySerializer: () => body,
        bodyBytes: body.length,
        headers: { 'Content-Encoding': 'gzip' },
    })
    return parsePushResponse(await unwrapResponse(call), items.length)
}

/** Returns if the push can continue at once, and rethrows `error` otherwise. */
async function handleBatchFailure(context: SyncContext, { items, body }: Batch, error: unknown): Promise<void> {
    const { database, limits } = context
    const [firstItem] = items
    if (items.length > 1 && (isPayloadTooLarge(error) || isRejection(error))) {
        limits.batchBytes = body.length / 2
        return database.transact((transaction) => markPending(transaction, items))
    }
    if (firstItem && isRejection(error)) {
        const { code, message, fields } = error
        return database.transact((transaction) => rejectItem(transaction, firstItem, { code, message, fields }))
    }

    if (isTimeout(error)) limits.batchBytes = Math.max(body.length / 2, MIN_TIMEOUT_BATCH_BYTES)
    if (await shouldCountAttempt(context, error)) {
        const nextAttemptAt = calculateRetryTime(database.getCurrentTime(), (firstItem?.attempts ?? 0) + 1)
        const retry = { maxAttempts: MAX_ATTEMPTS, nextAttemptAt }
        await database.transact((transaction) => recordFailedAttempt(transaction, items, retry))
    } else {
        await database.transact((transaction) => markPending(transaction, items))
    }
    throw error
}

async function pushBatch(context: SyncContext, batch: Batch): Promise<PushOutcome> {
    let response: PushResponse
    try {
        response = await sendBatch(context, batch)
    } catch (error) {
        await handleBatchFailure(context, batch, error)
        return 'behind'
    }
    const hasChangedRecords = await context.database.transact(async (transaction) => {
        if (response.cursor) await writeDeviceSetting(transaction, 'syncCursor', response.cursor)
        return applyPushResults(transaction, batch.items, response.results)
    })
    await context.reportCommit(hasChangedRecords)
    return response.hasMore ? 'behind' : 'current'
}

/** Pushes batches until no item can be sent. Throws after a transient failure. */
export async function pushOutbox(context: SyncContext): Promise<PushOutcome> {
    let outcome: PushOutcome = 'nothingSent'
    for (let batch = await claimBatch(context); batch !== null; batch = await claimBatch(context)) {
        outcome = await pushBatch(context, batch)
    }
    if (outcome !== 'nothingSent') context.limits.batchBytes = MAX_TRANSFER_LIMITS.batchBytes
    return outcome
}
