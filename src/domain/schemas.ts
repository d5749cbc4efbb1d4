import { z } from 'zod'
import { DISTANCE_UNITS, MAX_DAILY_MILES } from './distance'
import {
    calendarDateSchema,
    createIssue,
    createMilesSchema,
    createTextSchema,
    createTrimmedTextSchema,
    timestampSchema,
} from './validation'

export const MAX_NAME_LENGTH = 100
export const MAX_NOTES_LENGTH = 5000
export const MAX_BIO_LENGTH = 500
export const MAX_STATUS_MESSAGE_LENGTH = 200
export const MAX_TRAIL_MILES = 100_000
export const MAX_PHOTOS_PER_DAY = 6

export const HIKE_DIRECTIONS = ['NOBO', 'SOBO', 'flip', 'section', 'other'] as const
export const HIKE_STATUSES = ['planned', 'active', 'completed'] as const

const optionalNameSchema = createTrimmedTextSchema(MAX_NAME_LENGTH, 'nameTooLong')
const nameSchema = optionalNameSchema.min(1, createIssue('required'))
const notesSchema = createTextSchema(MAX_NOTES_LENGTH, 'notesTooLong')
const trailMilesSchema = createMilesSchema(MAX_TRAIL_MILES, 'milesTooLarge')
const idSchema = z.guid()
const sortIndexSchema = z.int32().default(0)

export const hikeSchema = z
    .object({
        name: nameSchema,
        trailName: optionalNameSchema.default(''),
        direction: z.enum(HIKE_DIRECTIONS),
        status: z.enum(HIKE_STATUSES),
        plannedMiles: trailMilesSchema.nullable().default(null),
        startDate: calendarDateSchema.nullable().default(null),
        endDate: calendarDateSchema.nullable().default(null),
    })
    .refine(
        ({ startDate, endDate }) => startDate === null || endDate === null || endDate >= startDate,
        createIssue('endDateBeforeStartDate', 'endDate')
    )

export const sectionSchema = z.object({
    hikeId: idSchema,
    name: nameSchema,
    miles: trailMilesSchema,
    completed: z.boolean().default(false),
    completedAt: timestampSchema.nullable().default(null),
    sortIndex: sortIndexSchema,
})

export const dayLogSchema = z
    .object({
        hikeId: idSchema,
        date: calendarDateSchema,
        startMile: trailMilesSchema.nullable().default(null),
        endMile: trailMilesSchema.nullable().default(null),
        miles: createMilesSchema(MAX_DAILY_MILES, 'dailyMilesTooLarge'),
        notes: notesSchema.default(''),
        campName: optionalNameSchema.nullable().default(null),
        isDescending: z.boolean().default(false),
        isEstimated: z.boolean().default(false),
    })
    .refine(
        ({ startMile, endMile }) => startMile === null || endMile === null || endMile >= startMile,
        createIssue('endMileBeforeStartMile', 'endMile')
    )

export const photoSchema = z.object({
    dayLogId: idSchema.nullable().default(null),
    ghostId: idSchema.nullable().default(null),
    width: z.int32().positive(),
    height: z.int32().positive(),
    sortIndex: sortIndexSchema,
})

export const milestoneSchema = z.object({
    kind: z.enum(['miles_100', 'miles_500', 'miles_1000', 'miles_2000', 'hike_completed', 'section_completed']),
    hikeId: idSchema.nullable().default(null),
    sectionId: idSchema.nullable().default(null),
    achievedAt: timestampSchema,
})

export const trailGhostSchema = z.object({
    name: nameSchema,
    note: notesSchema.nullable().default(null),
    photoId: idSchema.nullable().default(null),
})

export const conflictCopySchema = z.object({ dayLogId: idSchema, notes: notesSchema.default('') })

export const profileSchema = z.object({
    bio: createTrimmedTextSchema(MAX_BIO_LENGTH, 'bioTooLong').nullable().default(null),
    statusMessage: createTrimmedTextSchema(MAX_STATUS_MESSAGE_LENGTH, 'statusMessageTooLong').nullable().default(null),
    avatarPhotoId: idSchema.nullable().default(null),
    distanceUnit: z.enum(DISTANCE_UNITS).default('mi'),
    timeZone: z.string().min(1).default('UTC'),
})

export const privacySchema = z.object({
    profileVisibility: z.enum(['public', 'private']),
    locationVisibility: z.enum(['tramily', 'broad']),
    sharingEnabled: z.boolean(),
})
