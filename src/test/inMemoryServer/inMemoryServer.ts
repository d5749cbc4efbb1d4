import { gunzipSync, strFromU8 } from 'fflate'
import { TEST_USER_ID } from '../testDatabase'
import { type PushItem, RecordStore } from './recordStore'

const TEST_TOKEN = 'test-token'
export const TEST_CREDENTIALS = { email: 'juniper@example.com', password: 'granite-switchback' }
const SLOW_RESPONSE_MS = 120_000
const CREATED_AT = '1970-01-01T00:00:00.000Z'
const PUBLIC_ROUTES = ['POST /auth/signup', 'POST /auth/signin', 'POST /auth/password-reset']

export interface ServerRequest {
    /** The method and the path, such as `POST /sync/push`. */
    route: string
    query: URLSearchParams
    headers: Headers
    bytes: Uint8Array
    // biome-ignore lint/suspicious/noExplicitAny: each handler knows the body of its own route
    json: any
}

type Handler = (request: ServerRequest) => Response | Promise<Response>
type Interceptor = (request: ServerRequest, respond: () => Promise<Response>) => Response | Promise<Response>

export function createJsonResponse(body: unknown, status = 200): Response {
    return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } })
}

export function createErrorResponse(status: number, code: string, fields?: Record<string, string>): Response {
    return createJsonResponse({ code, message: `Request failed with ${code}`, fields }, status)
}

export function failConnection(): never {
    throw new TypeError('Network request failed')
}

async function readRequest(request: Request): Promise<ServerRequest> {
    const { pathname, searchParams } = new URL(request.url)
    const { headers, method } = request
    const bytes = new Uint8Array(await request.arrayBuffer())
    const isJson = headers.get('Content-Type') === 'application/json'
    const json = isJson && JSON.parse(strFromU8(headers.has('Content-Encoding') ? gunzipSync(bytes) : bytes))
    return { route: `${method} ${pathname}`, query: searchParams, headers, bytes, json }
}

function delayResponse(signal: AbortSignal | null | undefined): Promise<void> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(resolve, SLOW_RESPONSE_MS)
        signal?.addEventListener('abort', () => {
            clearTimeout(timer)
            reject(new Error('The request was aborted'))
        })
    })
}

/** A stand-in for the API with one account. Pass its `fetch` as the adapter. */
export class InMemoryServer {
    /** `slow` answers after `SLOW_RESPONSE_MS`, `down` fails to connect, and `refusing` answers 422. */
    mode: 'normal' | 'slow' | 'down' | 'refusing' = 'normal'
    readonly takenTrailNames = ['Pockets']
    readonly records = new RecordStore()
    readonly photoFiles = new Map<string, Uint8Array>()
    readonly requests: ServerRequest[] = []
    /** By route. Tests add or replace the routes that they need. */
    readonly handlers = new Map<string, Handler>()
    private readonly interceptors: { route: string; intercept: Interceptor }[] = []

    constructor(readonly userId = TEST_USER_ID) {
        this.writeProfile('Juniper')
        const payload = { profileVisibility: 'private', locationVisibility: 'tramily', sharingEnabled: false }
        this.records.write({ entity: 'privacy', recordId: userId, payload, updatedAt: CREATED_AT })
        this.handlers
            .set('POST /auth/signup', ({ json }) => this.signUp(json))
            .set('POST /auth/signin', ({ json }) => this.signIn(json))
            .set('POST /auth/signout', () => new Response(null, { status: 204 }))
            .set('POST /auth/password-reset', () => new Response(null, { status: 202 }))
            .set('DELETE /account', () => new Response(null, { status: 204 }))
            .set('POST /sync/push', ({ json }) => createJsonResponse(this.records.push(json)))
            .set('GET /sync/pull', ({ query }) =>
                createJsonResponse(this.records.pull(query.get('since'), Number(query.get('limit')) || undefined))
            )
    }

    readonly fetch: typeof fetch = async (input, init) => {
        if (init?.signal?.aborted) throw new Error('The request was aborted')
        const request = await readRequest(input instanceof Request ? input : new Request(input, init))
        this.requests.push(request)
        if (this.mode === 'down') failConnection()
        if (this.mode === 'refusing') return createErrorResponse(422, 'validation_failed')
        if (this.mode === 'slow') await delayResponse(init?.signal)

        const index = this.interceptors.findIndex(({ route }) => request.route.startsWith(route))
        const [interceptor] = index === -1 ? [] : this.interceptors.splice(index, 1)
        return interceptor ? interceptor.intercept(request, () => this.respond(request)) : this.respond(request)
    }

    /** Handles the next request whose route starts with `route`. `respond` runs the normal handler. */
    interceptOnce(route: string, intercept: Interceptor): void {
        this.interceptors.push({ route, intercept })
    }

    listRoutes(): string[] {
        return this.requests.map(({ route }) => route)
    }

    listPushedBatches(): PushItem[][] {
        return this.requests.filter(({ route }) => route === 'POST /sync/push').map(({ json }) => json.items)
    }

    private async respond(request: ServerRequest): Promise<Response> {
        const { route, headers } = request
        if (!PUBLIC_ROUTES.includes(route) && headers.get('Authorization') !== `Bearer ${TEST_TOKEN}`) {
            return createErrorResponse(401, 'unauthorized')
        }
        const handler = this.handlers.get(route)
        return handler ? handler(request) : this.transferPhoto(request)
    }

    private writeProfile(trailName: string): void {
        const payload = { trailName, distanceUnit: 'mi', timeZone: 'UTC' }
        this.records.write({ entity: 'profile', recordId: this.userId, payload, updatedAt: CREATED_AT })
    }

    private signUp({ email, trailName }: { email: string; trailName: string }): Response {
        if (this.takenTrailNames.some((name) => name.toLowerCase() === trailName.toLowerCase())) {
            return createErrorResponse(409, 'trail_name_taken', { trailName: 'is taken' })
        }
        this.takenTrailNames.push(trailName)
        this.writeProfile(trailName)
        return this.createSessionResponse(email, 201)
    }

    private signIn({ email, password }: typeof TEST_CREDENTIALS): Response {
        if (password !== TEST_CREDENTIALS.password) return createErrorResponse(401, 'invalid_credentials')
        return this.createSessionResponse(email, 200)
    }

    private createSessionResponse(email: string, status: number): Response {
        const [profile, privacy] = ['profile', 'privacy'].map((entity) => {
            const record = this.records.find(entity, this.userId)
            return { ...record?.payload, id: this.userId, updatedAt: record?.updatedAt }
        })
        return createJsonResponse({ token: TEST_TOKEN, email, profile, privacy }, status)
    }

    private transferPhoto({ route, bytes }: ServerRequest): Response {
        const [, method, photoId = ''] = route.match(/^(GET|PUT) \/media\/(.+)$/) ?? []
        const photo = this.records.find('photo', photoId)
        if (method === 'PUT' && photo) {
            const remoteKey = `${photoId}.jpg`
            this.photoFiles.set(photoId, bytes)
            this.records.write({ ...photo, payload: { ...photo.payload, remoteKey } })
            return createJsonResponse({ remoteKey })
        }
        const file = this.photoFiles.get(photoId)
        if (file === undefined) return createErrorResponse(404, 'not_found')
        return new Response(new Uint8Array(file), { headers: { 'Content-Type': 'image/jpeg' } })
    }
}
