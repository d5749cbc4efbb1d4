import type { Reader } from '@/db/database'
import {
    type DayLogDraftSummary,
    findFirstLogDate,
    findLatestDayLog,
    getDayLogDraftKey,
    listDayLogDrafts,
    listDayLogPhotos,
} from '@/db/queries/dayLogEditor'
import { findRecord } from '@/db/readRecords'
import { type Draft, findDraft } from '@/db/repositories/drafts'
import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate'
import type { DistanceUnit } from '@/domain/distance'
import { createId } from '@/domain/ids'
import type { Payload } from '@/domain/records'
import { getFirstDate } from '@/domain/statistics'
import { calendarDateSchema } from '@/domain/validation'
import { createNewDayLog, type DayLogFormValues, toFormValues } from './dayLogForm'

/** `dayLogId` alone opens a saved log; with `hikeId` it can also name a log that exists only as a draft. */
export type EditorParams = { hikeId?: string; date?: string; dayLogId?: string }

export type EditorSource = {
    dayLogId: string
    isNew: boolean
    /** The saved log, or the defaults of a new one. */
    original: Payload<'dayLog'>
    saved: Draft<DayLogFormValues>
    draftKey: string
    draft: Draft<DayLogFormValues> | null
    /** The most recent unsaved log of another day of the hike. */
    otherDraft: DayLogDraftSummary | null
    /** The date of day 1, not counting this log. */
    firstDate: CalendarDate | null
}

/** Loads what the editor opens on, or null if the hike or the log no longer exists. */
export async function loadEditorSource(
    reader: Reader,
    params: EditorParams,
    unit: DistanceUnit
): Promise<EditorSource | null> {
    const hikeId = params.hikeId ?? (await findRecord(reader, 'dayLog', params.dayLogId ?? ''))?.hikeId
    const hike = await findRecord(reader, 'hike', hikeId ?? '')
    if (!hike || hike.deletedAt) return null

    const drafts = await listDayLogDrafts(reader, hike.id)
    const requestedDate = calendarDateSchema.safeParse(params.date).data ?? toCalendarDate(reader.getCurrentTime())
    const dayLogId = params.dayLogId ?? (await chooseDayLogId(reader, hike.id, requestedDate, drafts))
    const draftKey = getDayLogDraftKey(hike.id, dayLogId)
    const draft = await findDraft<DayLogFormValues>(reader, draftKey)
    const stored = await findRecord(reader, 'dayLog', dayLogId)
    if (params.dayLogId && !draft && stored?.deletedAt !== null) return null

    const date = draft?.values.date ?? requestedDate
    const original = stored ?? createNewDayLog(hike, date, await findLatestDayLog(reader, hike.id, date))
    return {
        dayLogId,
        isNew: stored === null,
        original,
        saved: {
            values: toFormValues(original, draft?.values.unit ?? unit, stored === null),
            photos: await listDayLogPhotos(reader, dayLogId),
            baseUpdatedAt: stored?.updatedAt ?? null,
        },
        draftKey,
        draft,
        otherDraft: drafts.find((summary) => summary.dayLogId !== dayLogId) ?? null,
        firstDate: getFirstDate(hike.startDate, await findFirstLogDate(reader, hike.id, dayLogId)),
    }
}

/** Prefers a draft on `date`, then a saved log on `date`, then a new log. */
async function chooseDayLogId(
    reader: Reader,
    hikeId: string,
    date: CalendarDate,
    drafts: readonly DayLogDraftSummary[]
): Promise<string> {
    const draft = drafts.find((summary) => summary.date === date)
    if (draft) return draft.dayLogId
    const latestLog = await findLatestDayLog(reader, hikeId, date)
    return latestLog?.date === date ? latestLog.id : createId()
}
