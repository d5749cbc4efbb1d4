import type { Account } from '@/data/account/account'
import { type AccountManager, createAccountManager } from '@/data/account/accountManager'
import { failConnection, InMemoryServer, TEST_CREDENTIALS } from './inMemoryServer/inMemoryServer'
import { createTestAppState, createTestConnectivity, createTestSecureStorage } from './testAdapters'
import { createTestClock } from './testClock'
import { TestPhotoFiles } from './testPhotoFiles'
import { createTestSqliteAdapter } from './testSqlite'

/** The adapters of one phone, whose requests go to `sendRequest` while it is connected. */
export function createTestEnvironment(sendRequest: typeof fetch, apiUrl = 'https://api.test') {
    const clock = createTestClock()
    const connectivity = createTestConnectivity()
    const fetchIfConnected: typeof fetch = async (input, init) => {
        if (!(await connectivity.isConnected())) failConnection()
        return sendRequest(input, init)
    }
    return {
        apiUrl,
        fetch: fetchIfConnected,
        clock,
        getCurrentTime: clock.getCurrentTime,
        getTimeZone: () => 'UTC',
        appState: createTestAppState(),
        connectivity,
        photoFiles: new TestPhotoFiles(fetchIfConnected),
        secureStorage: createTestSecureStorage(),
        sqlite: createTestSqliteAdapter(),
    }
}

export type TestEnvironment = ReturnType<typeof createTestEnvironment>

export type TestDevice = Account & TestEnvironment & { manager: AccountManager; server: InMemoryServer }

export function getOpenAccount(manager: AccountManager): Account {
    const state = manager.getState()
    if (state.status !== 'signedIn') throw new Error(`Expected status signedIn, received ${state.status}`)
    return state.account
}

export async function syncFully({ sync }: Pick<Account, 'sync'>): Promise<void> {
    await sync.syncNow()
    await sync.waitUntilIdle()
}

/** Returns a phone that is signed in and synced, and clears the server's request log. No scheduler runs. */
export async function createTestDevice(server = new InMemoryServer()): Promise<TestDevice> {
    const environment = createTestEnvironment(server.fetch)
    const manager = createAccountManager(environment)
    await manager.signIn(TEST_CREDENTIALS)
    const account = getOpenAccount(manager)
    await syncFully(account)
    server.requests.length = 0
    return { ...environment, ...account, manager, server }
}

/** Starts a new process on the same storage. */
export async function restartDevice(device: TestDevice): Promise<TestDevice> {
    const manager = createAccountManager(device)
    await manager.restore()
    return { ...device, ...getOpenAccount(manager), manager }
}
