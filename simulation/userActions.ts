import type { Account } from '@/data/account/account'
import { ActiveHikeConflictError, DailyMilesExceededError } from '@/db/errors'
import { selectRecords } from '@/db/readRecords'
import { listConflictCopies } from '@/db/repositories/conflictCopies'
import { type SaveDayLogInput, saveDayLog } from '@/db/repositories/dayLogs'
import { deleteRecord, listRecentlyDeleted, restoreRecord } from '@/db/repositories/deletions'
import { discardDraft, findDraft, saveDraft } from '@/db/repositories/drafts'
import { saveHike, setHikeStatus, setSectionCompleted } from '@/db/repositories/hikes'
import { updatePrivacy } from '@/db/repositories/privacy'
import { updateProfile } from '@/db/repositories/profile'
import { saveTrailGhost } from '@/db/repositories/trailGhosts'
import { addDays } from '@/domain/calendarDate'
import { canChangeStatus } from '@/domain/hikeStatus'
import type { DayLog, Entity } from '@/domain/records'
import { HIKE_STATUSES } from '@/domain/schemas'
import { buildDayLogValues, buildHikeValues } from '@/test/builders'
import type { Random } from './random'

/** What the hiker did, which the invariants compare with what the server ends up holding. */
export class History {
    readonly savedNotes = new Set<string>()
    /** Notes that were on screen when the hiker replaced or deleted them. */
    readonly discardedNotes = new Set<string>()
    readonly savedPhotoIds = new Set<string>()
    readonly removedPhotoIds = new Set<string>()
}

interface ActionContext extends Account {
    random: Random
    history: History
}

const DRAFT_KEY = 'dayLog'

async function pickRecord<E extends Entity>({ database, random }: ActionContext, entity: E) {
    return random.pickItem(await selectRecords(database, entity, 'WHERE deletedAt IS NULL ORDER BY rowid'))
}

function createNotes({ random }: ActionContext): string {
    return `note-${random.nextId().slice(0, 8)}`
}

async function importPhotos({ photos, random }: ActionContext) {
    return random.nextBoolean(30) ? [await photos.importImage('camera')] : []
}

async function saveDay({ database, history }: ActionContext, input: SaveDayLogInput, shownNotes: string[] = []) {
    await saveDayLog(database, input)
    const { notes = '' } = input.values
    if (!shownNotes.includes(notes)) history.savedNotes.add(notes)
    for (const shown of shownNotes) if (shown !== notes) history.discardedNotes.add(shown)
    for (const { id } of input.photos ?? []) history.savedPhotoIds.add(id)
    for (const id of input.removedPhotoIds ?? []) history.removedPhotoIds.add(id)
}

const USER_ACTIONS = {
    async createHike({ database, random }) {
        const values = buildHikeValues({ status: random.nextBoolean(50) ? 'active' : 'planned' })
        const sections = [{ id: random.nextId(), name: 'Georgia', miles: 78.2 }]
        await saveHike(database, { id: random.nextId(), values, sections, replaceActiveHike: true })
    },
    async changeStatus(context) {
        const hike = await pickRecord(context, 'hike')
        const status = context.random.pickItem(HIKE_STATUSES)
        if (!hike || !status || !canChangeStatus(hike.status, status)) return
        await setHikeStatus(context.database, hike.id, status, { replaceActiveHike: context.random.nextBoolean(80) })
    },
    async toggleSection(context) {
        const section = await pickRecord(context, 'section')
        if (section) await setSectionCompleted(context.database, section.id, !section.completed)
    },
    async createDay(context) {
        const { random } = context
        const hike = await pickRecord(context, 'hike')
        if (!hike) return
        const values = buildDayLogValues(hike.id, {
            date: addDays('2026-04-01', random.nextInteger(30)),
            miles: random.nextInteger(6001) / 100,
            notes: createNotes(context),
        })
        await saveDay(context, { id: random.nextId(), values, photos: await importPhotos(context) })
    },
    async editDay(context) {
        const dayLog = await pickRecord(context, 'dayLog')
        if (!dayLog) return
        const changes = context.random.nextBoolean(80)
            ? { notes: createNotes(context) }
            : { miles: Math.floor(dayLog.miles / 2) }
        const input = { id: dayLog.id, values: { ...dayLog, ...changes }, baseUpdatedAt: dayLog.updatedAt }
        await saveDay(context, { ...input, photos: await importPhotos(context) }, [dayLog.notes])
    },
    /** Saves the open draft, which syncs may have outdated, or opens one. */
    async continueDraft(context) {
        const draft = await findDraft<DayLog>(context.database, DRAFT_KEY)
        if (draft) {
            const values = { ...draft.values, notes: createNotes(context) }
            const input = { ...draft, id: values.id, values, draftKey: DRAFT_KEY }
            return saveDay(context, input, [draft.values.notes]).finally(() =>
                discardDraft(context.database, DRAFT_KEY)
            )
        }
        const values = await pickRecord(context, 'dayLog')
        if (!values) return
        const photos = await importPhotos(context)
        await saveDraft(context.database, DRAFT_KEY, { values, photos, baseUpdatedAt: values.updatedAt })
    },
    async resolveConflicts(context) {
        const dayLog = await pickRecord(context, 'dayLog')
        const copies = dayLog ? await listConflictCopies(context.database, dayLog.id) : []
        if (!dayLog || copies.length === 0) return
        const values = { ...dayLog, notes: createNotes(context) }
        const resolvedConflictCopyIds = copies.map(({ id }) => id)
        const input = { id: dayLog.id, values, resolvedConflictCopyIds, baseUpdatedAt: dayLog.updatedAt }
        await saveDay(
            context,
            input,
            [dayLog, ...copies].map(({ notes }) => notes)
        )
    },
    async removePhoto(context) {
        const dayLog = await pickRecord(context, 'dayLog')
        if (!dayLog) return
        const photos = await selectRecords(context.database, 'photo', 'WHERE dayLogId = ?', [dayLog.id])
        const removedPhotoIds = photos.slice(0, 1).map(({ id }) => id)
        await saveDay(context, { id: dayLog.id, values: dayLog, removedPhotoIds }, [dayLog.notes])
    },
    async deleteDay(context) {
        const dayLog = await pickRecord(context, 'dayLog')
        if (!dayLog) return
        await deleteRecord(context.database, 'dayLog', dayLog.id)
        context.history.discardedNotes.add(dayLog.notes)
    },
    async deleteHike(context) {
        const hike = await pickRecord(context, 'hike')
        if (hike) await deleteRecord(context.database, 'hike', hike.id)
    },
    async restoreDeleted({ database, random }) {
        const record = random.pickItem(await listRecentlyDeleted(database))
        if (record) await restoreRecord(database, record.entity, record.id)
    },
    async saveGhost(context) {
        const { database, history, photos, random } = context
        const ghost = await pickRecord(context, 'trailGhost')
        const [shownPhoto] = await selectRecords(database, 'photo', 'WHERE id = ?', [ghost?.photoId ?? null])
        const photo = shownPhoto && random.nextBoolean(50) ? shownPhoto : await photos.importImage('camera')
        await saveTrailGhost(database, {
            id: ghost?.id ?? random.nextId(),
            values: { name: createNotes(context) },
            photo,
        })
        history.savedPhotoIds.add(photo.id)
        if (ghost?.photoId && ghost.photoId !== photo.id) history.removedPhotoIds.add(ghost.photoId)
    },
    editProfile: (context) => updateProfile(context.database, { bio: createNotes(context) }),
    editPrivacy: ({ database, random }) =>
        updatePrivacy(database, {
            sharingEnabled: random.nextBoolean(50),
            profileVisibility: random.nextBoolean(50) ? 'public' : 'private',
        }),
} satisfies Record<string, (context: ActionContext) => Promise<unknown>>

export type UserAction = keyof typeof USER_ACTIONS

export const USER_ACTION_WEIGHTS: Record<UserAction, number> = {
    createHike: 2,
    changeStatus: 4,
    toggleSection: 3,
    createDay: 7,
    editDay: 20,
    continueDraft: 12,
    resolveConflicts: 3,
    removePhoto: 2,
    deleteDay: 3,
    deleteHike: 2,
    restoreDeleted: 4,
    saveGhost: 4,
    editProfile: 1,
    editPrivacy: 2,
}

/** A save that the app refuses with a question or a message is a normal outcome. */
export async function performUserAction(action: UserAction, context: ActionContext): Promise<void> {
    try {
        await USER_ACTIONS[action](context)
    } catch (error) {
        if (!(error instanceof ActiveHikeConflictError || error instanceof DailyMilesExceededError)) throw error
    }
}
