import type { PushResponse, PushResult, ServerRecord } from '@/data/sync/protocol'
import { createId } from '@/domain/ids'

export interface PushItem extends Omit<ServerRecord, 'deletedAt'> {
    op: 'upsert' | 'delete'
    baseUpdatedAt?: string
}

/** Returns a reason to reject the item, or null. */
export type ItemFilter = (item: PushItem) => PushResult['error']

/** The server's basic sync rules. The fault simulation covers the others, against the real server. */
export class RecordStore {
    rejectItem: ItemFilter = () => null
    pageSize = 1000
    private entries = new Map<string, { record: ServerRecord; changeNumber: number }>()
    private lastChangeNumber = 0

    find(entity: string, recordId: unknown): ServerRecord | undefined {
        return this.entries.get(`${entity}:${recordId}`)?.record
    }

    list(entity: string): ServerRecord[] {
        return [...this.entries.values()].map(({ record }) => record).filter((record) => record.entity === entity)
    }

    write(record: ServerRecord): void {
        this.lastChangeNumber += 1
        this.entries.set(`${record.entity}:${record.recordId}`, { record, changeNumber: this.lastChangeNumber })
    }

    /** Returns a function that restores the current records, as from a backup. */
    createBackup(): () => void {
        const entries = new Map(this.entries)
        return () => {
            this.entries = entries
        }
    }

    pull(since: string | null, limit = this.pageSize) {
        const entries = [...this.entries.values()]
            .filter(({ changeNumber }) => changeNumber > Number(since))
            .sort((first, second) => first.changeNumber - second.changeNumber)
        const page = entries.slice(0, limit)
        const hasMore = page.length < entries.length
        const cursor = String(hasMore ? page.at(-1)?.changeNumber : this.lastChangeNumber)
        return { changes: page.map(({ record }) => record), cursor, hasMore }
    }

    push({ since, items }: { since?: string; items: PushItem[] }): PushResponse {
        const wasBehind = Number(since ?? 0) !== this.lastChangeNumber
        const conflictCount = this.list('conflictCopy').length
        const results = items.map((item) => this.applyItem(item))
        const hasMore = wasBehind || this.list('conflictCopy').length > conflictCount
        return { results, cursor: hasMore ? since : String(this.lastChangeNumber), hasMore }
    }

    private findMissingParent({ payload }: PushItem): PushResult['error'] {
        const isMissing =
            (payload.hikeId && !this.find('hike', payload.hikeId)) ||
            (payload.dayLogId && !this.find('dayLog', payload.dayLogId))
        return isMissing ? { code: 'missing_parent', message: 'The parent record does not exist' } : null
    }

    private applyItem(item: PushItem): PushResult {
        const error = this.rejectItem(item) ?? this.findMissingParent(item)
        if (error) return { status: 'rejected', error }

        const { entity, recordId, updatedAt, baseUpdatedAt } = item
        const stored = this.find(entity, recordId)
        const payload = { ...stored?.payload, ...item.payload }
        const record = { entity, recordId, payload, updatedAt, deletedAt: item.op === 'delete' ? updatedAt : null }
        const appliedResult: PushResult = { status: 'applied', record: payload.remoteKey ? record : null }
        if (JSON.stringify(stored) === JSON.stringify(record)) return appliedResult

        const isNewer = stored === undefined || updatedAt > stored.updatedAt
        if (stored && baseUpdatedAt && baseUpdatedAt !== stored.updatedAt && stored.payload.notes !== payload.notes) {
            const copy = { dayLogId: recordId, notes: (isNewer ? stored : record).payload.notes ?? '' }
            this.write({ entity: 'conflictCopy', recordId: createId(), payload: copy, updatedAt })
        }
        if (!isNewer) return { status: 'superseded', record: stored }
        this.write(record)
        return appliedResult
    }
}
