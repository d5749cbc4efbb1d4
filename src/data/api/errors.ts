import { z } from 'zod'

/** An error response in the format of the API server. */
export class ApiError extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
        /** A message for each invalid field of the request. */
        readonly fields: Record<string, string> = {}
    ) {
        super(message)
    }
}

/** No response of the API server arrived. `foreignResponse` is a page of a captive portal or a proxy. */
export class ConnectionError extends Error {
    constructor(
        readonly reason: 'unreachable' | 'timeout' | 'foreignResponse',
        cause?: unknown
    ) {
        super(`Request failed: ${reason}`, { cause })
    }
}

const PAYLOAD_TOO_LARGE = 413
const UNAUTHORIZED = 401
const RETRYABLE_CLIENT_STATUSES = [UNAUTHORIZED, 408, PAYLOAD_TOO_LARGE, 429]

const errorBodySchema = z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).nullish(),
})

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text)
    } catch {
        return undefined
    }
}

/** Throws `ApiError` or `ConnectionError` unless the response is a success of the API server. */
export function checkResponse(status: number, text: string): void {
    if (status >= 200 && status < 300) {
        const isBodyExpected = status !== 202 && status !== 204
        if (isBodyExpected && !/^\s*[{[]/.test(text)) throw new ConnectionError('foreignResponse')
        return
    }
    const body = errorBodySchema.safeParse(parseJson(text)).data
    if (body) throw new ApiError(status, body.code, body.message, body.fields ?? {})
    if (status === PAYLOAD_TOO_LARGE)
        throw new ApiError(status, 'payload_too_large', 'A proxy refused the request size')
    throw new ConnectionError('foreignResponse')
}

/** Whether the server refused the request's content, so that sending it again cannot succeed. */
export function isRejection(error: unknown): error is ApiError {
    return error instanceof ApiError && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status)
}

export function isUnauthorized(error: unknown): error is ApiError {
    return error instanceof ApiError && error.status === UNAUTHORIZED
}

export function isPayloadTooLarge(error: unknown): boolean {
    return error instanceof ApiError && error.status === PAYLOAD_TOO_LARGE
}

export function isTimeout(error: unknown): boolean {
    return error instanceof ConnectionError && error.reason === 'timeout'
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
    return error instanceof ApiError && codes.includes(error.code)
}
