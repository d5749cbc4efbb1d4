import { toCalendarDate } from '@/domain/calendarDate'
import { calculateCompletionDate, canChangeStatus } from '@/domain/hikeStatus'
import type { Hike, HikeStatus, Milestone, PayloadInput, Section } from '@/domain/records'
import type { Database, Transaction } from '../database'
import { ActiveHikeConflictError } from '../errors'
import { findRecord, findRecords, getRecord } from '../readRecords'
import { deleteRecords, updateRecord, writeRecords } from '../writeRecords'
import { listOtherActiveHikes } from './activeHike'
import { type NewDayLog, writeNewDayLogs } from './dayLogs'
import { writeDeviceSetting } from './deviceSettings'
import { removeDraft } from './drafts'
import { deriveMilestones } from './milestones'

export type SectionValues = Pick<Section, 'id' | 'name' | 'miles'>

interface ActivationOptions {
    /** Moves the active hike back to planned, where the write would otherwise throw `ActiveHikeConflictError`. */
    replaceActiveHike?: boolean
}

export interface SaveHikeInput extends ActivationOptions {
    id: string
    values: PayloadInput<'hike'>
    /** In display order. A stored section that is absent from both lists, such as one pulled meanwhile, is kept. */
    sections?: readonly SectionValues[]
    removedSectionIds?: readonly string[]
    /** Logs to add in the same transaction, such as the estimated days of a past hike. */
    dayLogs?: readonly NewDayLog[]
    removedDayLogIds?: readonly string[]
    baseUpdatedAt?: string | null
    draftKey?: string
}

export interface HikeWriteResult {
    newMilestones: Milestone[]
    didPauseLocationSharing: boolean
}

async function deactivateOtherHikes(transaction: Transaction, id: string, options: ActivationOptions): Promise<void> {
    for (const activeHike of await listOtherActiveHikes(transaction, id)) {
        if (!options.replaceActiveHike) throw new ActiveHikeConflictError(activeHike)
        await updateRecord(transaction, 'hike', activeHike.id, { status: 'planned' })
    }
}

/** Without the pause, the next ping after a finished hike would be the hiker's home. */
async function pauseSharingOnCompletion(
    transaction: Transaction,
    stored: Hike | null,
    status: HikeStatus
): Promise<boolean> {
    if (stored?.status !== 'active' || status !== 'completed') return false
    if (!(await findRecord(transaction, 'privacy', transaction.userId))?.sharingEnabled) return false
    await writeDeviceSetting(transaction, 'isLocationPaused', true)
    return true
}

async function writeSections(transaction: Transaction, hikeId: string, sections: readonly SectionValues[]) {
    const ids = sections.map(({ id }) => id)
    const storedSections = await findRecords(transaction, 'section', ids)
    const writes = sections.map(({ id, name, miles }, sortIndex) => ({
        id,
        values: { ...storedSections.get(id), hikeId, name, miles, sortIndex },
    }))
    await writeRecords(transaction, 'section', writes)
}

async function writeHike(transaction: Transaction, input: SaveHikeInput): Promise<HikeWriteResult> {
    const { id, values, baseUpdatedAt } = input
    const stored = await findRecord(transaction, 'hike', id)
    const wasActive = stored?.status === 'active' && stored.deletedAt === null
    if (values.status === 'active' && !wasActive) await deactivateOtherHikes(transaction, id, input)

    await writeRecords(transaction, 'hike', [{ id, values, baseUpdatedAt }])
    await writeSections(transaction, id, input.sections ?? [])
    await deleteRecords(transaction, 'section', input.removedSectionIds ?? [])
    await deleteRecords(transaction, 'dayLog', input.removedDayLogIds ?? [])
    await writeNewDayLogs(transaction, id, input.dayLogs ?? [])
    await removeDraft(transaction, input.draftKey)
    return {
        didPauseLocationSharing: await pauseSharingOnCompletion(transaction, stored, values.status),
        newMilestones: await deriveMilestones(transaction),
    }
}

/** Creates or updates a hike with its sections. Throws `ActiveHikeConflictError`. */
export function saveHike(database: Database, input: SaveHikeInput): Promise<HikeWriteResult> {
    return database.transact((transaction) => writeHike(transaction, input))
}

/** Completing a hike also sets its end date. Throws `ActiveHikeConflictError`. */
export function setHikeStatus(
    database: Database,
    id: string,
    status: HikeStatus,
    options: ActivationOptions = {}
): Promise<HikeWriteResult> {
    return database.transact(async (transaction) => {
        const hike = await getRecord(transaction, 'hike', id)
        if (!canChangeStatus(hike.status, status)) {
            throw new RangeError(`Hike status cannot change from ${hike.status} to ${status}`)
        }
        const endDate = status === 'completed' ? await getCompletionDate(transaction, hike) : hike.endDate
        return writeHike(transaction, { ...options, id, values: { ...hike, status, endDate } })
    })
}

async function getCompletionDate(transaction: Transaction, hike: Hike): Promise<string> {
    const lastLog = await transaction.getFirst<{ date: string | null }>(
        'SELECT MAX(date) AS date FROM dayLogs WHERE hikeId = ? AND deletedAt IS NULL',
        [hike.id]
    )
    return calculateCompletionDate(hike, lastLog?.date ?? null, toCalendarDate(transaction.getCurrentTime()))
}

export function setSectionCompleted(
    database: Database,
    sectionId: string,
    completed: boolean
): Promise<{ newMilestones: Milestone[] }> {
    return database.transact(async (transaction) => {
        const completedAt = completed ? transaction.getCurrentTime().toISOString() : null
        await updateRecord(transaction, 'section', sectionId, { completed, completedAt })
        return { newMilestones: await deriveMilestones(transaction) }
    })
}
