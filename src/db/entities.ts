import type { Entity } from '@/domain/records'

interface EntityDefinition {
    table: string
    booleanFields?: readonly string[]
    timestampFields?: readonly string[]
    /** Payload fields that name a record which the server must already have. */
    parentFields?: readonly string[]
    /** Fields that the server assigns: stored from pulls and never pushed. */
    serverFields?: readonly string[]
}

/** Every synced entity, parents before children. */
export const ENTITY_DEFINITIONS: Record<Entity, EntityDefinition> = {
    privacy: { table: 'privacySettings', booleanFields: ['sharingEnabled'] },
    profile: { table: 'profiles', serverFields: ['trailName'] },
    hike: { table: 'hikes' },
    section: {
        table: 'sections',
        booleanFields: ['completed'],
        timestampFields: ['completedAt'],
        parentFields: ['hikeId'],
    },
    dayLog: { table: 'dayLogs', booleanFields: ['isDescending', 'isEstimated'], parentFields: ['hikeId'] },
    trailGhost: { table: 'trailGhosts' },
    photo: { table: 'photos', parentFields: ['dayLogId', 'ghostId'], serverFields: ['remoteKey'] },
    milestone: { table: 'milestones', timestampFields: ['achievedAt'], parentFields: ['hikeId', 'sectionId'] },
    conflictCopy: { table: 'conflictCopies', parentFields: ['dayLogId'] },
}

export const ENTITIES = Object.keys(ENTITY_DEFINITIONS) as Entity[]
