import { expect, it } from 'vitest'
import { ApiError, ConnectionError } from '@/data/api/errors'
import { StorageFullError } from '@/db/errors'
import { sectionSchema } from '@/domain/schemas'
import { describeError } from '../describeError'
import { describeValidationMessage } from '../describeValidationMessage'

it.each([
    ['a timeout', new ConnectionError('timeout'), 'Check your connection'],
    ['a captive portal', new ConnectionError('foreignResponse'), 'public Wi-Fi'],
    ['a server failure', new ApiError(503, 'unavailable', 'Database is down'), 'having trouble'],
    ['a rate limit', new ApiError(429, 'rate_limited', 'Limit exceeded'), 'Too many tries'],
    ['a missing resource', new ApiError(404, 'not_found', 'No row'), 'isn’t available'],
    ['a full database', new StorageFullError(null), 'out of storage'],
    ['a full file system', new Error('write failed: ENOSPC'), 'out of storage'],
    ['a schema violation', sectionSchema.shape.miles.safeParse(-1).error, 'can’t be negative'],
    ['an unexpected error', new TypeError('undefined is not a function'), 'Something went wrong'],
])('describes %s', (_description, error, expectedText) => {
    expect(describeError(error)).toContain(expectedText)
})

it('leaves a field message that is not a validation code unchanged', () => {
    expect(describeValidationMessage('Trail name taken')).toBe('Trail name taken')
})
