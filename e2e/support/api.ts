import { randomUUID } from 'node:crypto'
import { API_URL } from './environment'

export type Hiker = { id: string; email: string; password: string; trailName: string; token: string }
export type SyncRecord = {
    entity: string
    recordId: string
    payload: object
    updatedAt?: string
    baseUpdatedAt?: string
}

const MAX_PUSH_ITEM_COUNT = 500

/** Calls the real server and returns the JSON body, if any. Throws on a status other than 2xx. */
export async function callApi(hiker: Hiker | null, method: string, pathname: string, body?: object | FormData) {
    const isJson = body !== undefined && !(body instanceof FormData)
    const response = await fetch(API_URL + pathname, {
        method,
        headers: {
            ...(hiker && { Authorization: `Bearer ${hiker.token}` }),
            ...(isJson && { 'Content-Type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : body,
    })
    const text = await response.text()
    if (!response.ok) throw new Error(`${method} ${pathname} returned ${response.status}: ${text}`)
    return text ? JSON.parse(text) : undefined
}

/** Returns unused credentials. Without `trailName`, the name is unique too. */
export function createCredentials(trailName?: string) {
    const suffix = randomUUID().slice(0, 8)
    return { email: `${suffix}@example.com`, password: `password-${suffix}`, trailName: trailName ?? `Hiker ${suffix}` }
}

export async function createHiker(trailName?: string): Promise<Hiker> {
    const credentials = createCredentials(trailName)
    const { token, profile } = await callApi(null, 'POST', '/auth/signup', credentials)
    return { ...credentials, id: profile.id, token }
}

export async function pushRecords(hiker: Hiker, records: SyncRecord[]) {
    const items = records.map((record) => ({ op: 'upsert', updatedAt: new Date().toISOString(), ...record }))
    for (let offset = 0; offset < items.length; offset += MAX_PUSH_ITEM_COUNT) {
        const batch = items.slice(offset, offset + MAX_PUSH_ITEM_COUNT)
        const { results } = await callApi(hiker, 'POST', '/sync/push', { items: batch })
        const unappliedResult = results.find((result: { status: string }) => result.status !== 'applied')
        if (unappliedResult) throw new Error(`A pushed item was not applied: ${JSON.stringify(unappliedResult)}`)
    }
}

/** Returns every stored record of the account, as pull changes. */
export async function pullRecords(hiker: Hiker) {
    let page = await callApi(hiker, 'GET', '/sync/pull')
    const changes = [...page.changes]
    while (page.hasMore) {
        page = await callApi(hiker, 'GET', `/sync/pull?since=${encodeURIComponent(page.cursor)}`)
        changes.push(...page.changes)
    }
    return changes
}

/** Changes the given privacy fields, based on the stored version so that the edit is not concurrent. */
export async function updatePrivacy(hiker: Hiker, fields: object) {
    await updateAccountRecord(hiker, 'privacy', fields)
}

export async function updateProfile(hiker: Hiker, fields: object) {
    await updateAccountRecord(hiker, 'profile', fields)
}

async function updateAccountRecord(hiker: Hiker, entity: string, fields: object) {
    const stored = (await pullRecords(hiker)).find((change) => change.entity === entity)
    const updatedAt = new Date(Math.max(Date.now(), Date.parse(stored.updatedAt) + 1)).toISOString()
    const item = { entity, recordId: hiker.id, payload: { ...stored.payload, ...fields }, updatedAt }
    await pushRecords(hiker, [{ ...item, baseUpdatedAt: stored.updatedAt }])
}
