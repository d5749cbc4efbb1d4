import type { CalendarDate } from '@/domain/calendarDate'
import { MAX_DAILY_MILES } from '@/domain/distance'
import type { Entity, Hike } from '@/domain/records'

/** The device has no space for a write. Nothing was changed. */
export class StorageFullError extends Error {
    constructor(cause: unknown) {
        super('Device storage is full', { cause })
    }
}

// Neither expo-sqlite nor expo-file-system exposes an error code, so only the message identifies the cause.
const STORAGE_FULL_MESSAGE = /disk is full|ENOSPC|no space left|(isn.t|not) enough space/i

export function mapStorageError(error: unknown): unknown {
    return error instanceof Error && STORAGE_FULL_MESSAGE.test(error.message) ? new StorageFullError(error) : error
}

export class RecordNotFoundError extends Error {
    constructor(entity: Entity, id: string) {
        super(`No ${entity} has id ${id}`)
    }
}

/** Another hike is active. Repeat the write with `replaceActiveHike` to move that hike back to planned. */
export class ActiveHikeConflictError extends Error {
    constructor(readonly activeHike: Hike) {
        super(`Hike ${activeHike.id} is already active`)
    }
}

export class DailyMilesExceededError extends Error {
    constructor(
        readonly date: CalendarDate,
        /** The sum of the hike's other logs on `date`. */
        readonly loggedMiles: number
    ) {
        super(`The logs on ${date} would exceed ${MAX_DAILY_MILES} miles (${loggedMiles} already logged)`)
    }
}
