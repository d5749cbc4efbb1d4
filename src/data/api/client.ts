import createClient, { type Client } from 'openapi-fetch'
import type { Adapters } from '@/adapters/adapters'
import { type ApiError, ConnectionError, checkResponse, isUnauthorized } from './errors'
import type { paths } from './generated/schema'
import { runWithStallTimeout, type Transfer } from './stallTimeout'

/** Every call throws `ApiError` or `ConnectionError` on failure, so a result's `error` is never set. */
export type ApiClient = Client<paths>

/** The signed-in state that requests read and update. */
export interface AuthSession {
    getToken(): string
    renewToken(token: string): void
    handleUnauthorized(error: ApiError): void
    /** Aborts all requests when the account closes. */
    signal: AbortSignal
}

/** openapi-fetch copies unknown options of a call, here the size of a large body, onto its request. */
type SizedRequest = Request & { bodyBytes?: number }

export function formatAuthorization(session: AuthSession): string {
    return `Bearer ${session.getToken()}`
}

/** Like `checkResponse`, and also reports a 401 to `session`. */
export function checkSessionResponse(session: AuthSession | undefined, status: number, text: string): void {
    try {
        checkResponse(status, text)
    } catch (error) {
        if (isUnauthorized(error)) session?.handleUnauthorized(error)
        throw error
    }
}

async function readText(response: Response, transfer: Transfer): Promise<string> {
    const reader = response.body?.getReader()
    const decoder = new TextDecoder()
    let text = ''
    for (let chunk = await reader?.read(); chunk && !chunk.done; chunk = await reader?.read()) {
        transfer.reportProgress()
        text += decoder.decode(chunk.value, { stream: true })
    }
    return text + decoder.decode()
}

/** Without `session`, the client calls the endpoints that need no sign-in. */
export function createApiClient(adapters: Pick<Adapters, 'apiUrl' | 'fetch'>, session?: AuthSession): ApiClient {
    async function sendRequest(request: SizedRequest): Promise<Response> {
        if (session) request.headers.set('Authorization', formatAuthorization(session))
        const { response, text } = await runWithStallTimeout([request.signal, session?.signal], async (transfer) => {
            transfer.reportProgress(request.bodyBytes)
            const response = await adapters.fetch(request, { signal: transfer.signal })
            transfer.reportProgress()
            return { response, text: await readText(response, transfer) }
        })
        checkSessionResponse(session, response.status, text)
        const renewedToken = response.headers.get('Renewed-Token')
        if (renewedToken) session?.renewToken(renewedToken)
        return new Response(text === '' ? null : text, { status: response.status })
    }

    return createClient<paths>({ baseUrl: adapters.apiUrl, fetch: sendRequest })
}

/** Resolves to the body of a successful call. */
export async function unwrapResponse<Body>(call: Promise<{ data?: Body }>): Promise<Body> {
    try {
        return (await call).data as Body
    } catch (error) {
        throw error instanceof SyntaxError ? new ConnectionError('foreignResponse', error) : error
    }
}
