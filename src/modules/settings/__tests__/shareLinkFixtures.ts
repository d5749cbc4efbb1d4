import { createJsonResponse, InMemoryServer } from '@/test/inMemoryServer/inMemoryServer'
import type { ShareLink } from '../hooks/useShareLinks'

export function buildShareLink(overrides: Partial<ShareLink> = {}): ShareLink {
    return {
        id: 'link-1',
        token: 'token',
        url: 'https://api.test/s/token',
        label: 'Mom and Dad',
        expiresOn: null,
        expiresAt: null,
        isExpired: false,
        includesJournal: false,
        lastOpenedAt: null,
        createdAt: '2026-05-01T00:00:00Z',
        ...overrides,
    }
}

/** A server that lists, creates, edits and revokes the link with id `link-1`. */
export function createServerWithLinks(...initialLinks: ShareLink[]) {
    const server = new InMemoryServer()
    let shareLinks = initialLinks

    function storeLink({ json }: { json: Partial<ShareLink> }) {
        shareLinks = [buildShareLink(json)]
        return createJsonResponse(shareLinks[0])
    }

    server.handlers
        .set('GET /share-links', () => createJsonResponse({ shareLinks }))
        .set('POST /share-links', storeLink)
        .set('PUT /share-links/link-1', storeLink)
        .set('DELETE /share-links/link-1', () => {
            shareLinks = []
            return new Response(null, { status: 204 })
        })
    return server
}
