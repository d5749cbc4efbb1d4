import { describe, expect, it } from 'vitest'
import cases from '../../../fixtures/records.json'
import { signUpSchema } from '../accountSchemas'
import { calculateUpdatedAt, type Entity, PAYLOAD_SCHEMAS } from '../records'
import { dayLogSchema, trailGhostSchema } from '../schemas'

describe('record schemas', () => {
    it.each(cases.valid)('accepts: $description', ({ entity, payload }) => {
        expect(PAYLOAD_SCHEMAS[entity as Entity].safeParse(payload).error).toBeUndefined()
    })

    it.each(cases.invalid)('refuses and names the field: $description', ({ entity, payload, field }) => {
        const { error } = PAYLOAD_SCHEMAS[entity as Entity].safeParse(payload)
        expect(error?.issues.map(({ path }) => path[0])).toContain(field)
    })

    it('strips NUL from text', () => {
        expect(trailGhostSchema.parse({ name: 'Lan\0tern' }).name).toBe('Lantern')
    })

    it('replaces half of an emoji and keeps a whole one', () => {
        expect(trailGhostSchema.parse({ name: '🥾\ud83e' }).name).toBe('🥾\uFFFD')
    })

    it('reports a code that the UI can translate', () => {
        const values = { hikeId: crypto.randomUUID(), date: '2026-05-20', miles: 5, startMile: 10, endMile: 5 }
        expect(dayLogSchema.safeParse(values).error?.issues[0]?.message).toBe('endMileBeforeStartMile')
    })
})

describe('signUpSchema', () => {
    const values = { email: 'juniper@example.com', password: '12345678', trailName: 'Jo' }

    it('trims the email address and the trail name', () => {
        expect(signUpSchema.parse({ ...values, email: ' juniper@example.com ', trailName: ' Jo ' })).toEqual(values)
    })

    it.each([
        [{ email: 'juniper' }, 'emailInvalid'],
        [{ password: '1234567' }, 'passwordTooShort'],
        [{ password: 'a'.repeat(257) }, 'passwordTooLong'],
        [{ trailName: ' J ' }, 'trailNameLength'],
        [{ trailName: 'a'.repeat(31) }, 'trailNameLength'],
    ])('refuses case %# with its code', (changes, code) => {
        const { error } = signUpSchema.safeParse({ ...values, ...changes })
        expect(error?.issues.map(({ message }) => message)).toEqual([code])
    })
})

describe('calculateUpdatedAt', () => {
    const now = new Date('2026-05-20T10:00:00.000Z')

    it('uses the clock when it is past the previous version', () => {
        expect(calculateUpdatedAt(now, '2026-05-20T09:00:00.000Z')).toBe('2026-05-20T10:00:00.000Z')
    })

    it('adds 1 ms to the previous version when the clock is behind it', () => {
        expect(calculateUpdatedAt(now, '2026-05-20T11:00:00.000Z')).toBe('2026-05-20T11:00:00.001Z')
    })
})
