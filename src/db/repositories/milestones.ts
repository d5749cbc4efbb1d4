import { toCalendarDate } from '@/domain/calendarDate'
import { createMilestoneId, findThresholdCrossing, MILEAGE_THRESHOLDS, toAchievedAt } from '@/domain/milestones'
import type { DayLog, Milestone, Payload } from '@/domain/records'
import type { Transaction } from '../database'
import { findRecords } from '../readRecords'
import { SUM_OF_DAY_LOG_MILES } from '../sql'
import { writeRecords } from '../writeRecords'

type MilestonePayload = Payload<'milestone'>

const VISIBLE_DAY_LOGS = `hikes JOIN dayLogs ON dayLogs.hikeId = hikes.id
    WHERE hikes.deletedAt IS NULL AND dayLogs.deletedAt IS NULL`

async function findMileageMilestones(transaction: Transaction): Promise<MilestonePayload[]> {
    const recordedRows = await transaction.getAll<{ kind: string }>(
        "SELECT kind FROM milestones WHERE kind GLOB 'miles_*'"
    )
    const unreachedThresholds = MILEAGE_THRESHOLDS.filter(({ kind }) => !recordedRows.some((row) => row.kind === kind))
    if (unreachedThresholds[0] === undefined) return []

    const total = await transaction.getFirst<{ miles: number }>(
        `SELECT ${SUM_OF_DAY_LOG_MILES} AS miles FROM ${VISIBLE_DAY_LOGS}`
    )
    if ((total?.miles ?? 0) < unreachedThresholds[0].miles) return []

    const dayLogs = await transaction.getAll<Pick<DayLog, 'hikeId' | 'date' | 'miles'>>(
        `SELECT hikeId, date, miles FROM ${VISIBLE_DAY_LOGS} ORDER BY date, hikeId`
    )
    return unreachedThresholds.flatMap(({ kind, miles }) => {
        const dayLog = findThresholdCrossing(dayLogs, miles)
        return dayLog ? [{ kind, hikeId: dayLog.hikeId, sectionId: null, achievedAt: toAchievedAt(dayLog.date) }] : []
    })
}

async function findSectionMilestones(transaction: Transaction): Promise<MilestonePayload[]> {
    const sections = await transaction.getAll<{ id: string; hikeId: string; completedAt: string }>(
        `SELECT sections.id, hikeId, COALESCE(completedAt, sections.updatedAt) AS completedAt
         FROM sections JOIN hikes ON hikes.id = hikeId
         WHERE completed AND sections.deletedAt IS NULL AND hikes.deletedAt IS NULL AND NOT EXISTS
            (SELECT 1 FROM milestones WHERE kind = 'section_completed' AND sectionId = sections.id)`
    )
    return sections.map(({ id, hikeId, completedAt }) => ({
        kind: 'section_completed',
        hikeId,
        sectionId: id,
        achievedAt: toAchievedAt(toCalendarDate(new Date(completedAt))),
    }))
}

async function findHikeMilestones(transaction: Transaction): Promise<MilestonePayload[]> {
    const hikes = await transaction.getAll<{ id: string; endDate: string | null }>(
        `SELECT id, endDate FROM hikes WHERE status = 'completed' AND deletedAt IS NULL AND NOT EXISTS
            (SELECT 1 FROM milestones WHERE kind = 'hike_completed' AND hikeId = hikes.id)`
    )
    const today = toCalendarDate(transaction.getCurrentTime())
    return hikes.map(({ id, endDate }) => ({
        kind: 'hike_completed',
        hikeId: id,
        sectionId: null,
        achievedAt: toAchievedAt(endDate !== null && endDate < today ? endDate : today),
    }))
}

/** Records each milestone that the logbook has reached but does not hold yet, and returns those. */
export async function deriveMilestones(transaction: Transaction): Promise<Milestone[]> {
    const writes = [
        ...(await findMileageMilestones(transaction)),
        ...(await findSectionMilestones(transaction)),
        ...(await findHikeMilestones(transaction)),
    ].map((values) => ({ id: createMilestoneId(transaction.userId, values), values }))
    if (writes.length === 0) return []

    await writeRecords(transaction, 'milestone', writes)
    const ids = writes.map(({ id }) => id)
    const milestones = await findRecords(transaction, 'milestone', ids)
    return ids.flatMap((id) => milestones.get(id) ?? [])
}
