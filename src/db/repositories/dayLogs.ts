import { MAX_DAILY_MILES, sumMiles } from '@/domain/distance'
import { createId } from '@/domain/ids'
import type { DayLog, Hike, Milestone, PayloadInput, PhotoAttachment } from '@/domain/records'
import { MAX_PHOTOS_PER_DAY } from '@/domain/schemas'
import type { Database, Reader, Transaction } from '../database'
import { DailyMilesExceededError } from '../errors'
import { findRecord } from '../readRecords'
import { SUM_OF_DAY_LOG_MILES, splitIntoChunks } from '../sql'
import { deleteRecords, writeRecords } from '../writeRecords'
import { activatePlannedHike, restoreHike } from './activeHike'
import { removeDraft } from './drafts'
import { deriveMilestones } from './milestones'
import { attachPhotos } from './photos'

/** Small enough that validating one chunk does not delay a frame noticeably. */
const LOGS_PER_CHUNK = 100

export interface SaveDayLogInput {
    id: string
    values: PayloadInput<'dayLog'>
    /** A stored photo that is absent from both lists, such as one pulled meanwhile, is kept. */
    photos?: readonly PhotoAttachment[]
    removedPhotoIds?: readonly string[]
    /** Conflict copies whose text the user has merged into `values.notes` or discarded. */
    resolvedConflictCopyIds?: readonly string[]
    baseUpdatedAt?: string | null
    draftKey?: string
}

export interface DayLogWriteResult {
    newMilestones: Milestone[]
    /** The active hike that kept this log's planned hike from becoming active. The log is saved regardless. */
    blockingActiveHike: Hike | null
}

export type NewDayLog = Omit<PayloadInput<'dayLog'>, 'hikeId'> & { id?: string }

type ProgressListener = (writtenCount: number, totalCount: number) => void

/** Returns the miles of the hike's logs on `date`, without the log `id`. */
export async function sumOtherMilesOnDate(
    reader: Reader,
    { id, hikeId, date }: Pick<DayLog, 'id' | 'hikeId' | 'date'>
): Promise<number> {
    const row = await reader.getFirst<{ miles: number }>(
        `SELECT ${SUM_OF_DAY_LOG_MILES} AS miles FROM dayLogs
         WHERE hikeId = ? AND date = ? AND id != ? AND deletedAt IS NULL`,
        [hikeId, date, id]
    )
    return row?.miles ?? 0
}

/** Two offline phones can exceed the limit together, so an edit that adds no miles to its date always passes. */
async function checkDailyMiles(reader: Reader, { id, values }: SaveDayLogInput, stored: DayLog | null): Promise<void> {
    if (stored?.date === values.date && values.miles <= stored.miles) return
    const loggedMiles = await sumOtherMilesOnDate(reader, { id, hikeId: values.hikeId, date: values.date })
    if (sumMiles([loggedMiles, values.miles]) > MAX_DAILY_MILES) {
        throw new DailyMilesExceededError(values.date, loggedMiles)
    }
}

async function checkPhotoCount(reader: Reader, photos: readonly PhotoAttachment[]): Promise<void> {
    const excessPhoto = photos.length > MAX_PHOTOS_PER_DAY ? photos.at(-1) : undefined
    if (excessPhoto && (await findRecord(reader, 'photo', excessPhoto.id)) === null) {
        throw new RangeError(`photos has ${photos.length} items, and the limit is ${MAX_PHOTOS_PER_DAY}`)
    }
}

/** Creates or updates a day log with its photos. Throws `DailyMilesExceededError`. */
export function saveDayLog(database: Database, input: SaveDayLogInput): Promise<DayLogWriteResult> {
    const { id, values, baseUpdatedAt, photos = [] } = input
    return database.transact(async (transaction) => {
        const stored = await findRecord(transaction, 'dayLog', id)
        await restoreHike(transaction, values.hikeId)
        await writeRecords(transaction, 'dayLog', [{ id, values, baseUpdatedAt }])
        await checkDailyMiles(transaction, input, stored)
        await checkPhotoCount(transaction, photos)
        await attachPhotos(transaction, { dayLogId: id }, photos)
        await deleteRecords(transaction, 'photo', input.removedPhotoIds ?? [])
        await deleteRecords(transaction, 'conflictCopy', input.resolvedConflictCopyIds ?? [])
        await removeDraft(transaction, input.draftKey)
        return {
            blockingActiveHike: stored === null ? await activatePlannedHike(transaction, values.hikeId) : null,
            newMilestones: await deriveMilestones(transaction),
        }
    })
}

function yieldToEventLoop(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0))
}

export async function writeNewDayLogs(
    transaction: Transaction,
    hikeId: string,
    dayLogs: readonly NewDayLog[],
    onProgress?: ProgressListener
): Promise<void> {
    let writtenCount = 0
    for (const chunk of splitIntoChunks(dayLogs, LOGS_PER_CHUNK)) {
        if (writtenCount > 0) await yieldToEventLoop()
        const writes = chunk.map(({ id = createId(), ...values }) => ({ id, values: { ...values, hikeId } }))
        await writeRecords(transaction, 'dayLog', writes)
        writtenCount += chunk.length
        onProgress?.(writtenCount, dayLogs.length)
    }
}

/** Adds all of `dayLogs` in one transaction, or none. The caller removes duplicates and checks the sum per date. */
export function addDayLogs(
    database: Database,
    hikeId: string,
    dayLogs: readonly NewDayLog[],
    onProgress?: ProgressListener
): Promise<DayLogWriteResult> {
    return database.transact(async (transaction) => {
        await restoreHike(transaction, hikeId)
        await writeNewDayLogs(transaction, hikeId, dayLogs, onProgress)
        return {
            blockingActiveHike: dayLogs.length > 0 ? await activatePlannedHike(transaction, hikeId) : null,
            newMilestones: await deriveMilestones(transaction),
        }
    })
}
