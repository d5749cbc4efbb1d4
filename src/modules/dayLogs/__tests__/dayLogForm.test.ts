import { describe, expect, it } from 'vitest'
import type { Payload } from '@/domain/records'
import { buildDayLogValues } from '@/test/builders'
import { TEST_USER_ID } from '@/test/testDatabase'
import { createDayLogFormSchema, type DayLogFormValues, toFormValues } from '../dayLogForm'

function parseForm(changes: Partial<DayLogFormValues>, savedFields?: Partial<Payload<'dayLog'>>) {
    const original = buildDayLogValues(TEST_USER_ID, savedFields ?? { miles: 0 })
    const values = { ...toFormValues(original, changes.unit ?? 'mi', !savedFields), ...changes }
    return createDayLogFormSchema(original).safeParse(values)
}

describe('day log form', () => {
    it('derives the miles from the markers', () => {
        expect(parseForm({ startMarker: '1,220.3', endMarker: '1234,5' }).data?.miles).toBe(14.2)
    })

    it('prefers a typed distance to the markers', () => {
        expect(parseForm({ startMarker: '0', endMarker: '10', distance: '12.5' }).data?.miles).toBe(12.5)
    })

    it('accepts a zero', () => {
        expect(parseForm({ distance: '0' }).data?.miles).toBe(0)
    })

    it('stores descending markers sorted', () => {
        expect(parseForm({ startMarker: '1200', endMarker: '1188.6', isDescending: true }).data).toMatchObject({
            startMile: 1188.6,
            endMile: 1200,
            miles: 11.4,
        })
    })

    it('converts kilometers to miles', () => {
        expect(parseForm({ unit: 'km', distance: '23,5' }).data?.miles).toBe(14.6)
    })

    it('keeps the stored miles when only the notes change in kilometers', () => {
        const savedFields = { miles: 14.25, startMile: 100.01, endMile: 110.03 }

        expect(parseForm({ unit: 'km', notes: 'Rain' }, savedFields).data).toMatchObject(savedFields)
    })

    it.each([
        ['12.5', true],
        ['13', false],
    ])('with a distance of %s, leaves isEstimated %s on an estimate of 12.5', (distance, isEstimated) => {
        expect(parseForm({ distance }, { miles: 12.5, isEstimated: true }).data?.isEstimated).toBe(isEstimated)
    })

    it.each([
        [{}, 'distance', 'required'],
        [{ distance: 'far' }, 'distance', 'numberInvalid'],
        [{ distance: '60.01' }, 'distance', 'dailyMilesTooLarge'],
        [{ distance: '5', startMarker: '1.2.3' }, 'startMarker', 'numberInvalid'],
        [{ distance: '5', startMarker: '100001', isDescending: true }, 'startMarker', 'milesTooLarge'],
        [{ startMarker: '20', endMarker: '10' }, 'endMarker', 'endMileBeforeStartMile'],
        [{ startMarker: '10', endMarker: '20', isDescending: true }, 'endMarker', 'endMileBeforeStartMile'],
        [{ distance: '5', campName: 'a'.repeat(101) }, 'campName', 'nameTooLong'],
    ])('rejects %j on %s as %s', (changes, field, message) => {
        expect(parseForm(changes).error?.issues).toMatchObject([{ path: [field], message }])
    })
})
