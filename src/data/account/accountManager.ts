import type { Database } from '@/db/database'
import { getUnsyncedSummary } from '@/db/outbox/summary'
import { findRecord } from '@/db/readRecords'
import { createSerialQueue } from '@/db/serialQueue'
import type { SignInValues, SignUpValues } from '@/domain/accountSchemas'
import { createApiClient, unwrapResponse } from '../api/client'
import { createSubscribers } from '../subscribers'
import {
    type Account,
    type AccountAdapters,
    type AccountEnvironment,
    createAccount,
    eraseAccountData,
    openAccountDatabase,
} from './account'
import { type Authentication, requestSignIn, requestSignUp, revokeToken, storeAccountRecords } from './authentication'
import { deleteSession, readSession, type StoredSession, writeSession } from './sessionStorage'

export type SignOutReason = 'signedOut' | 'sessionExpired' | 'accountDeleted'

export type AccountState =
    | { status: 'loading' }
    /** The keychain or the database could not be read. Nobody was signed out: call `restore` again. */
    | { status: 'unavailable'; error: unknown }
    /** `reason` and `email` are set if a session ended while the app was running. */
    | { status: 'signedOut'; reason?: SignOutReason; email?: string }
    | { status: 'signedIn'; account: Account }

/** Create one per process: the UI and the background task must share the open account. */
export interface AccountManager {
    /** Returns the same object until the state changes. */
    getState: () => AccountState
    subscribe: (listener: () => void) => () => void
    /** Opens the stored account without a connection, unless one is open. Never rejects. */
    restore(): Promise<void>
    signUp(values: SignUpValues): Promise<void>
    signIn(values: SignInValues): Promise<void>
    requestPasswordReset(email: string): Promise<void>
    /** Works offline. Erases the account's local data only if nothing in it is unsynced. */
    signOut(): Promise<void>
    deleteAccount(): Promise<void>
    /** Syncs text and photos of the stored account, if any. Resolves to whether nothing failed. */
    syncInBackground(): Promise<boolean>
}

async function hasUnsyncedData(database: Database): Promise<boolean> {
    const { changeCount, photoCount, draftCount } = await getUnsyncedSummary(database)
    return changeCount + photoCount + draftCount > 0
}

function logFailure(error: unknown): void {
    console.warn('Account maintenance failed', error)
}

export function createAccountManager(adapters: AccountAdapters & Partial<AccountEnvironment>): AccountManager {
    const environment: AccountEnvironment = {
        getCurrentTime: () => new Date(),
        getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
        ...adapters,
    }
    const { secureStorage } = environment
    const subscribers = createSubscribers()
    const enqueueTransition = createSerialQueue()
    let state: AccountState = { status: 'loading' }
    let requestController = new AbortController()

    function setState(newState: AccountState): void {
        state = newState
        subscribers.notify()
    }

    function getAccount(): Account | null {
        return state.status === 'signedIn' ? state.account : null
    }

    function closeAccount(account: Account | null, reason: SignOutReason): Promise<void> {
        return enqueueTransition(async () => {
            if (account === null || account !== getAccount()) return
            await deleteSession(secureStorage)
            requestController.abort()
            setState({ status: 'signedOut', reason, email: account.email })
            if (reason === 'signedOut') void revokeToken(environment, account.getToken())

            await account.sync.waitUntilIdle()
            const shouldErase =
                reason === 'accountDeleted' || (reason === 'signedOut' && !(await hasUnsyncedData(account.database)))
            await account.database.close()
            if (shouldErase) await eraseAccountData(environment, account.userId)
        })
    }

    async function activateAccount(database: Database, storedSession: StoredSession): Promise<void> {
        let { token } = storedSession
        requestController = new AbortController()
        const { signal } = requestController
        const account = await createAccount(environment, database, storedSession, {
            signal,
            getToken: () => token,
            renewToken(renewedToken) {
                token = renewedToken
                enqueueTransition(async () => {
                    if (!signal.aborted) await writeSession(secureStorage, { ...storedSession, token })
                }).catch(logFailure)
            },
            handleUnauthorized({ code }) {
                closeAccount(account, code === 'account_deleted' ? 'accountDeleted' : 'sessionExpired').catch(
                    logFailure
                )
            },
        })
        setState({ status: 'signedIn', account })
        account.photos.removeOrphanFiles().catch(logFailure)
    }

    function startSession({ session, records }: Authentication): Promise<void> {
        return enqueueTransition(async () => {
            if (getAccount() !== null) throw new Error('Cannot sign in while an account is open')
            const database = await openAccountDatabase(environment, session.userId)
            try {
                await database.transact((transaction) => storeAccountRecords(transaction, records))
                await writeSession(secureStorage, session)
                await activateAccount(database, session)
            } catch (error) {
                await database.close()
                throw error
            }
        })
    }

    async function openStoredAccount(): Promise<void> {
        if (state.status === 'signedIn' || state.status === 'signedOut') return
        const session = await readSession(secureStorage)
        if (session !== null) {
            const database = await openAccountDatabase(environment, session.userId)
            if (await findRecord(database, 'profile', session.userId)) return activateAccount(database, session)
            // The iOS keychain outlives a reinstall, and the database does not.
            await database.close()
            await deleteSession(secureStorage)
        }
        setState({ status: 'signedOut' })
    }

    function restore(): Promise<void> {
        return enqueueTransition(() => openStoredAccount().catch((error) => setState({ status: 'unavailable', error })))
    }

    return {
        getState: () => state,
        subscribe: subscribers.subscribe,
        restore,
        signUp: async (values) => startSession(await requestSignUp(environment, values)),
        signIn: async (values) => startSession(await requestSignIn(environment, values)),
        async requestPasswordReset(email) {
            await unwrapResponse(createApiClient(environment).POST('/auth/password-reset', { body: { email } }))
        },
        signOut: () => closeAccount(getAccount(), 'signedOut'),
        async deleteAccount() {
            const account = getAccount()
            await account?.api.DELETE('/account')
            await closeAccount(account, 'accountDeleted')
        },
        async syncInBackground() {
            await restore()
            const sync = getAccount()?.sync
            if (sync === undefined) return state.status === 'signedOut'
            await sync.syncNow()
            await sync.waitUntilIdle()
            return sync.getStatus().lastFailure === null
        },
    }
}
