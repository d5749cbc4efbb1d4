import { ApiError } from './errors'

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
    return error instanceof ApiError && codes.includes(error.code)
}
