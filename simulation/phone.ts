import { setImmediate as flushPromises } from 'node:timers/promises'
import type { SqliteAdapter } from '@/adapters/sqlite'
import type { Account } from '@/data/account/account'
import { type AccountManager, createAccountManager } from '@/data/account/accountManager'
import type { SignUpValues } from '@/domain/accountSchemas'
import { createTestEnvironment, getOpenAccount, type TestEnvironment } from '@/test/testDevice'

export type Network = (phone: Phone, request: Request) => Promise<Response>

/** One run of the app. Once it is killed, none of its database calls or requests ever returns. */
class AppProcess {
    isKilled = false
    remainingStepCount = Number.POSITIVE_INFINITY
    readonly manager: AccountManager
    private resolveExit: () => void = () => undefined
    readonly exit = new Promise<void>((resolve) => {
        this.resolveExit = resolve
    })

    constructor(environment: TestEnvironment) {
        this.manager = createAccountManager({ ...environment, sqlite: this.wrapSqlite(environment.sqlite) })
    }

    kill(): void {
        this.isKilled = true
        this.resolveExit()
    }

    runStep<Result>(step: () => Promise<Result>): Promise<Result> {
        this.remainingStepCount -= 1
        if (this.remainingStepCount < 0) this.kill()
        return this.isKilled ? new Promise(() => undefined) : step()
    }

    private wrapSqlite(sqlite: SqliteAdapter): SqliteAdapter {
        return {
            delete: sqlite.delete,
            open: async (name) => {
                const connection = await sqlite.open(name)
                return {
                    exec: (sql) => this.runStep(() => connection.exec(sql)),
                    run: (sql, parameters) => this.runStep(() => connection.run(sql, parameters)),
                    getAll: (sql, parameters) => this.runStep(() => connection.getAll(sql, parameters)),
                    close: connection.close,
                }
            },
        }
    }
}

/** A phone whose storage outlives its app processes. */
export class Phone {
    readonly environment: TestEnvironment
    isSyncing = false
    /** A request stays in transit when the app that sent it is killed. */
    inFlightRequests: Promise<unknown> = Promise.resolve()
    private appProcess: AppProcess

    constructor(
        readonly name: string,
        apiUrl: string,
        private readonly credentials: SignUpValues,
        network: Network
    ) {
        const sendRequest: typeof fetch = async (input, init) => {
            const { appProcess } = this
            const response = await appProcess.runStep(() => {
                const pendingResponse = network(this, new Request(input, init))
                this.inFlightRequests = Promise.allSettled([this.inFlightRequests, pendingResponse])
                return pendingResponse
            })
            return appProcess.runStep(async () => response)
        }
        this.environment = createTestEnvironment(sendRequest, apiUrl)
        this.appProcess = new AppProcess(this.environment)
    }

    signUp(): Promise<void> {
        return this.appProcess.manager.signUp(this.credentials)
    }

    /** Kills the app before its database call, request or response number `stepCount` from now. */
    scheduleKill(stepCount: number): void {
        this.appProcess.remainingStepCount = stepCount
    }

    /** Starts the app and signs in where needed, then runs `action`. Also resolves if the app is killed. */
    async run(action: (account: Account) => Promise<unknown>): Promise<void> {
        if (this.appProcess.isKilled) this.appProcess = new AppProcess(this.environment)
        const { appProcess } = this
        await Promise.race([appProcess.exit, this.openAccount(appProcess.manager).then(action)])
        await flushPromises()
    }

    private async openAccount(manager: AccountManager): Promise<Account> {
        await manager.restore()
        if (manager.getState().status === 'signedOut') {
            this.environment.connectivity.setConnected(true)
            await manager.signIn(this.credentials)
        }
        return getOpenAccount(manager)
    }
}
