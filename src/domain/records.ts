import type { z } from 'zod'
import {
    conflictCopySchema,
    dayLogSchema,
    hikeSchema,
    milestoneSchema,
    photoSchema,
    privacySchema,
    profileSchema,
    sectionSchema,
    trailGhostSchema,
} from './schemas'

export const PAYLOAD_SCHEMAS = {
    profile: profileSchema,
    privacy: privacySchema,
    hike: hikeSchema,
    section: sectionSchema,
    dayLog: dayLogSchema,
    trailGhost: trailGhostSchema,
    photo: photoSchema,
    milestone: milestoneSchema,
    conflictCopy: conflictCopySchema,
}

export type Entity = keyof typeof PAYLOAD_SCHEMAS

/** The fields of an entity that the phone edits and pushes. */
export type Payload<E extends Entity> = z.output<(typeof PAYLOAD_SCHEMAS)[E]>

/** A payload before validation, in which fields that have a default are optional. */
export type PayloadInput<E extends Entity> = z.input<(typeof PAYLOAD_SCHEMAS)[E]>

export interface RecordMetadata {
    id: string
    updatedAt: string
    deletedAt: string | null
}

/** Fields that the server assigns, or that never leave the device. */
interface UnpushedFields {
    profile: { trailName: string }
    photo: {
        remoteKey: string | null
        /** The full image, relative to the photo directory. Null until a photo from another phone is downloaded. */
        localPath: string | null
        uploadState: 'pending' | 'uploaded' | 'failed'
    }
}

export type EntityRecord<E extends Entity> = Payload<E> &
    RecordMetadata &
    (E extends keyof UnpushedFields ? UnpushedFields[E] : unknown)

export type Hike = EntityRecord<'hike'>
export type Section = EntityRecord<'section'>
export type DayLog = EntityRecord<'dayLog'>
export type Photo = EntityRecord<'photo'>
export type Milestone = EntityRecord<'milestone'>
export type TrailGhost = EntityRecord<'trailGhost'>
export type ConflictCopy = EntityRecord<'conflictCopy'>
export type Profile = EntityRecord<'profile'>
export type Privacy = EntityRecord<'privacy'>

export type HikeStatus = Hike['status']
export type HikeDirection = Hike['direction']
export type MilestoneKind = Milestone['kind']

/** A photo in an editor: either saved, or stored on disk and referenced only by a draft. */
export type PhotoAttachment = Pick<Photo, 'id' | 'width' | 'height' | 'localPath'>

/** Returns the time of a write, which is later than the version it replaces even if the clock is behind. */
export function calculateUpdatedAt(now: Date, previousUpdatedAt: string | null): string {
    const earliestTime = previousUpdatedAt === null ? 0 : Date.parse(previousUpdatedAt) + 1
    return new Date(Math.max(now.getTime(), earliestTime)).toISOString()
}
