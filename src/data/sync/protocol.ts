import { z } from 'zod'
import { ConnectionError } from '../api/errors'

const serverRecordSchema = z.object({
    entity: z.string(),
    recordId: z.string(),
    payload: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
    updatedAt: z.string(),
    deletedAt: z.string().nullish(),
})

const pushResultSchema = z.object({
    status: z.enum(['applied', 'superseded', 'rejected']),
    record: serverRecordSchema.nullish(),
    error: z
        .object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).nullish() })
        .nullish(),
})

const pushResponseSchema = z.object({
    results: z.array(pushResultSchema),
    cursor: z.string().nullish(),
    /** False if `cursor` is current, so that no pull is needed. */
    hasMore: z.boolean().default(true),
})

const pullResponseSchema = z.object({
    changes: z.array(serverRecordSchema),
    cursor: z.string().nullish(),
    hasMore: z.boolean(),
})

export type ServerRecord = z.output<typeof serverRecordSchema>
export type PushResult = z.output<typeof pushResultSchema>
export type PushResponse = z.output<typeof pushResponseSchema>

// Both responses are checked at run time, because JSON from a captive portal must not acknowledge an item.

export function parsePushResponse(body: unknown, itemCount: number): PushResponse {
    const { data, error } = pushResponseSchema.safeParse(body)
    if (data?.results.length !== itemCount) throw new ConnectionError('foreignResponse', error)
    return data
}

export function parsePullResponse(body: unknown): z.output<typeof pullResponseSchema> {
    const { data, error } = pullResponseSchema.safeParse(body)
    if (data === undefined) throw new ConnectionError('foreignResponse', error)
    return data
}
