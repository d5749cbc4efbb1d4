import { expect } from 'vitest'
import type { Account } from '@/data/account/account'
import { syncFully } from '@/test/testDevice'
import { FAULT_WEIGHTS, FAULTS, forwardRequest, ServerFailure } from './faults'
import * as invariants from './invariants'
import { Phone } from './phone'
import type { Random } from './random'
import { History, performUserAction, USER_ACTION_WEIGHTS, type UserAction } from './userActions'

const STEP_COUNT = 80
const MAX_NESTING_DEPTH = 2
const DAY_MS = 86_400_000

/** One round sends the edits, one sends what phones derive from each other's edits, and one distributes that. */
const FINAL_SYNC_ROUND_COUNT = 3

const STEP_WEIGHTS = { userAction: 55, sync: 32, toggleConnection: 3, skewClock: 4, scheduleKill: 5, repair: 1 }

/** Three phones on one account, which act and fail in an order that the seed decides. */
export class Simulation {
    readonly trace: string[] = []
    private readonly history = new History()
    private readonly phones: [Phone, Phone, Phone]
    /** Errors inside a request, which the sync engine would take for a connection failure. */
    private readonly suppressedErrors: unknown[] = []
    private areFaultsEnabled = false
    private nestingDepth = 0

    constructor(
        private readonly random: Random,
        apiUrl: string
    ) {
        const name = random.nextId().slice(0, 18)
        const credentials = { email: `${name}@example.com`, password: 'simulated-password', trailName: name }
        const createPhone = (phoneName: string) => new Phone(phoneName, apiUrl, credentials, this.sendRequest)
        this.phones = [createPhone('A'), createPhone('B'), createPhone('C')]
    }

    async run(): Promise<void> {
        const [firstPhone] = this.phones
        for (const { environment } of this.phones) environment.clock.advance((this.random.nextInteger(3) - 1) * DAY_MS)
        await firstPhone.signUp()
        for (const action of ['createHike', 'createDay', 'createDay'] as const)
            await this.runUserAction(firstPhone, action)
        await this.syncAllPhones()

        this.areFaultsEnabled = true
        for (let index = 0; index < STEP_COUNT && this.suppressedErrors.length === 0; index++) await this.runStep()
        this.areFaultsEnabled = false

        if (this.suppressedErrors.length > 0) throw this.suppressedErrors[0]
        for (let round = 0; round < FINAL_SYNC_ROUND_COUNT; round++) await this.syncAllPhones()
        await this.checkFinalState()
    }

    private log(phone: Phone, event: string): void {
        this.trace.push(`${'    '.repeat(this.nestingDepth)}${phone.name} ${event}`)
    }

    private readonly sendRequest = async (phone: Phone, request: Request): Promise<Response> => {
        const { pathname } = new URL(request.url)
        if (!this.areFaultsEnabled || pathname.startsWith('/auth/')) return forwardRequest(request)
        await phone.run(invariants.checkPendingRows).catch((error) => this.suppressedErrors.push(error))
        const fault = this.random.pickWeighted(FAULT_WEIGHTS)
        await this.interleaveSteps()
        this.log(phone, `${request.method} ${pathname}: ${fault}`)
        try {
            return await FAULTS[fault](request)
        } catch (error) {
            if (error instanceof ServerFailure) this.suppressedErrors.push(error)
            throw error
        } finally {
            await this.interleaveSteps()
        }
    }

    /** Lets any phone act while a request or its response is in transit. */
    private async interleaveSteps(): Promise<void> {
        if (this.nestingDepth === MAX_NESTING_DEPTH) return
        this.nestingDepth += 1
        while (this.random.nextBoolean(25)) await this.runStep().catch((error) => this.suppressedErrors.push(error))
        this.nestingDepth -= 1
    }

    private async runStep(): Promise<void> {
        const { random } = this
        const phone = random.pickItem(this.phones) as Phone
        const { clock, connectivity } = phone.environment
        const elapsedMs = random.nextInteger(3) * 30_000
        for (const { environment } of this.phones) environment.clock.advance(elapsedMs)

        const step = random.pickWeighted(STEP_WEIGHTS)
        if (step !== 'userAction') this.log(phone, step)
        switch (step) {
            case 'userAction':
                return this.runUserAction(phone, random.pickWeighted(USER_ACTION_WEIGHTS))
            case 'sync':
                return this.runSync(phone, ({ sync }) =>
                    random.nextBoolean(50) ? sync.syncNow() : sync.syncDueItems()
                )
            case 'repair':
                return this.runSync(phone, ({ sync }) => sync.repair())
            case 'toggleConnection':
                return connectivity.setConnected(random.nextBoolean(50))
            case 'skewClock':
                return clock.advance(random.nextBoolean(50) ? DAY_MS : -DAY_MS)
            case 'scheduleKill':
                return phone.scheduleKill(random.nextInteger(60))
        }
    }

    private async runUserAction(phone: Phone, action: UserAction): Promise<void> {
        const { random, history } = this
        this.log(phone, action)
        await phone.run((account) => performUserAction(action, { ...account, random, history }))
    }

    private async runSync(phone: Phone, startSync: (account: Account) => Promise<void>): Promise<void> {
        if (phone.isSyncing) return
        phone.isSyncing = true
        await phone.run(async (account) => {
            await startSync(account)
            await account.sync.waitUntilIdle()
            expect(account.sync.getStatus().lastFailure).not.toBe('unexpected')
            await invariants.checkPendingRows(account)
        })
        await phone.inFlightRequests
        phone.isSyncing = false
    }

    private async syncAllPhones(): Promise<void> {
        for (const phone of this.phones) {
            phone.scheduleKill(Number.POSITIVE_INFINITY)
            phone.environment.connectivity.setConnected(true)
            await phone.run(syncFully)
        }
    }

    private async checkFinalState(): Promise<void> {
        await this.phones[0].run(async (firstAccount) => {
            const records = await invariants.fetchServerRecords(firstAccount)
            for (const phone of this.phones)
                await phone.run((account) => invariants.checkPhoneEqualsServer(account, records))
            await invariants.checkPhotos(firstAccount, records, this.history)
            invariants.checkNotes(records, this.history)
            invariants.checkActiveHikes(records)
            invariants.checkMilestones(records)
        })
    }
}
