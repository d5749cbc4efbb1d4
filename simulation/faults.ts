import { createErrorResponse, failConnection } from '@/test/inMemoryServer/inMemoryServer'

/** Resolves once the whole response has arrived, so that the server has finished with the request. */
export async function forwardRequest(request: Request): Promise<Response> {
    const response = await fetch(request.clone())
    const body = await response.arrayBuffer()
    if (response.status >= 500) throw new ServerFailure(`${request.url} answered ${response.status}`)
    return new Response(body.byteLength > 0 ? body : null, response)
}

/** A 5xx of the real server, which no fault explains. */
export class ServerFailure extends Error {}

export const FAULTS = {
    none: forwardRequest,
    droppedRequest: async () => failConnection(),
    lostResponse: (request) => forwardRequest(request).then(failConnection),
    duplicateRequest: (request) => forwardRequest(request).then(() => forwardRequest(request)),
    truncatedResponse: async (request) => new Response((await (await forwardRequest(request)).text()).slice(0, -5)),
    captivePortal: async () => new Response('<html><body>Accept the terms to continue</body></html>'),
    serverError: async () => createErrorResponse(500, 'internal_error'),
    gatewayErrorAfterCommit: (request) => forwardRequest(request).then(() => new Response('<html>', { status: 502 })),
    payloadTooLarge: async () => createErrorResponse(413, 'payload_too_large'),
    expiredToken: async (request) => {
        const headers = { Authorization: request.headers.get('Authorization') ?? '' }
        await forwardRequest(new Request(new URL('/auth/signout', request.url), { method: 'POST', headers }))
        return forwardRequest(request)
    },
    /** Not a failure: it spreads a pull over many pages, between which other phones can push. */
    smallPage: (request) => {
        const url = new URL(request.url)
        if (url.pathname !== '/sync/pull') return forwardRequest(request)
        url.searchParams.set('limit', '2')
        return forwardRequest(new Request(url, request))
    },
} satisfies Record<string, (request: Request) => Promise<Response>>

export const FAULT_WEIGHTS: Record<keyof typeof FAULTS, number> = {
    none: 45,
    droppedRequest: 4,
    lostResponse: 8,
    duplicateRequest: 5,
    truncatedResponse: 2,
    captivePortal: 3,
    serverError: 3,
    gatewayErrorAfterCommit: 3,
    payloadTooLarge: 4,
    expiredToken: 1,
    smallPage: 22,
}
