import { z } from 'zod'
import type { Transaction } from '@/db/database'
import { findRecord } from '@/db/readRecords'
import { writeDeviceSetting } from '@/db/repositories/deviceSettings'
import { getPrivacy } from '@/db/repositories/privacy'
import type { SignInValues, SignUpValues } from '@/domain/accountSchemas'
import { createApiClient, unwrapResponse } from '../api/client'
import { ConnectionError } from '../api/errors'
import { applyServerRecords } from '../sync/applyServerRecords'
import type { ServerRecord } from '../sync/protocol'
import type { AccountEnvironment } from './account'
import type { StoredSession } from './sessionStorage'

export interface Authentication {
    session: StoredSession
    /** The profile and the privacy settings, which the app needs before its first pull. */
    records: ServerRecord[]
}

const fieldSchema = z.union([z.string(), z.number(), z.boolean(), z.null()])

const authResponseSchema = z.object({
    token: z.string(),
    email: z.string(),
    profile: z.object({ id: z.guid(), updatedAt: z.string() }).catchall(fieldSchema),
    privacy: z.object({ updatedAt: z.string() }).catchall(fieldSchema),
})

function toAuthentication(body: unknown): Authentication {
    const { data, error } = authResponseSchema.safeParse(body)
    if (data === undefined) throw new ConnectionError('foreignResponse', error)
    const { token, email, profile, privacy } = data
    return {
        session: { userId: profile.id, email, token },
        records: [
            { entity: 'profile', recordId: profile.id, payload: profile, updatedAt: profile.updatedAt },
            { entity: 'privacy', recordId: profile.id, payload: privacy, updatedAt: privacy.updatedAt },
        ],
    }
}

export async function requestSignUp(environment: AccountEnvironment, values: SignUpValues): Promise<Authentication> {
    const body = { ...values, timeZone: environment.getTimeZone() }
    return toAuthentication(await unwrapResponse(createApiClient(environment).POST('/auth/signup', { body })))
}

export async function requestSignIn(environment: AccountEnvironment, body: SignInValues): Promise<Authentication> {
    return toAuthentication(await unwrapResponse(createApiClient(environment).POST('/auth/signin', { body })))
}

/** Pauses sharing on a new database: the pause setting is not synced, and a sign-in often happens at home. */
export async function storeAccountRecords(transaction: Transaction, records: ServerRecord[]): Promise<void> {
    const isNewDatabase = (await findRecord(transaction, 'profile', transaction.userId)) === null
    await applyServerRecords(transaction, records, 'pull')
    if (isNewDatabase && (await getPrivacy(transaction)).sharingEnabled) {
        await writeDeviceSetting(transaction, 'isLocationPaused', true)
    }
}

/** Best effort, because signing out works offline. The stored token is deleted in either case. */
export async function revokeToken(environment: AccountEnvironment, token: string): Promise<void> {
    await createApiClient(environment)
        .POST('/auth/signout', { headers: { Authorization: `Bearer ${token}` } })
        .catch(() => undefined)
}
