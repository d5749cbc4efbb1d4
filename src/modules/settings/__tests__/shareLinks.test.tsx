import { fireEvent, screen } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'
import { Share } from 'react-native'
import { cacheResponse } from '@/db/repositories/responseCache'
import { createErrorResponse } from '@/test/inMemoryServer/inMemoryServer'
import { renderApp } from '@/test/renderApp'
import type { ShareLink } from '../hooks/useShareLinks'
import { buildShareLink, createServerWithLinks } from './shareLinkFixtures'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }))

const path = '/account/share-links'
const link = buildShareLink()

function renderLinks(...links: ShareLink[]) {
    return renderApp({ path, server: createServerWithLinks(...links) })
}

async function openNewLinkEditor() {
    const app = await renderLinks()
    await app.user.press(await screen.findByRole('button', { name: 'New share link' }))
    fireEvent.changeText(await screen.findByLabelText('Who is it for?'), 'Grandma')
    return app
}

describe('list', () => {
    it('explains share links when there are none', async () => {
        await renderLinks()
        expect(await screen.findByText('Let people at home follow along')).toBeOnTheScreen()
    })

    it('shows when a link was last opened', async () => {
        await renderLinks(buildShareLink({ lastOpenedAt: '2026-05-20T15:00:00Z' }))
        expect(await screen.findByText('Last opened: 3 h ago')).toBeOnTheScreen()
    })

    it('does not offer to copy an expired link', async () => {
        await renderLinks(buildShareLink({ expiresOn: '2026-05-01', isExpired: true }))
        await screen.findByText('Ended May 1')
        expect(screen.queryByText('Copy')).not.toBeOnTheScreen()
    })

    it('copies the address', async () => {
        const { user } = await renderLinks(link)
        await user.press(await screen.findByText('Copy'))
        await screen.findByText('Copied')
        expect(setStringAsync).toHaveBeenCalledWith(link.url)
    })

    it('opens the share sheet with the address', async () => {
        const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
        const { user } = await renderLinks(link)
        await user.press(await screen.findByText('Share'))
        expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(link.url) })
    })

    it('revokes a link after confirmation', async () => {
        const { user } = await renderLinks(link)
        await user.press(await screen.findByLabelText('More actions for Mom and Dad'))
        await user.press(screen.getByText('Revoke'))
        await user.press(await screen.findByLabelText('Revoke'))
        expect(await screen.findByText('Let people at home follow along')).toBeOnTheScreen()
    })

    it('reports a failed revocation', async () => {
        const { server, user } = await renderLinks(link)
        await user.press(await screen.findByLabelText('More actions for Mom and Dad'))
        server.mode = 'down'
        await user.press(screen.getByText('Revoke'))
        await user.press(await screen.findByLabelText('Revoke'))
        expect(await screen.findByText(/Can’t reach Blazebook/)).toBeOnTheScreen()
    })

    it('loads on Retry after a server error', async () => {
        const server = createServerWithLinks(link)
        server.interceptOnce('GET /share-links', () => createErrorResponse(503, 'service_unavailable'))
        const { user } = await renderApp({ path, server })
        await user.press(await screen.findByRole('button', { name: 'Retry' }))
        expect(await screen.findByText('Mom and Dad')).toBeOnTheScreen()
    })

    it('shows the stored links while offline', async () => {
        await renderApp({
            path,
            isOnline: false,
            seed: ({ database }) => cacheResponse(database, '["shareLinks"]', [link]),
        })
        expect(await screen.findByLabelText('Copy link for Mom and Dad')).toBeEnabled()
    })

    it('shows the offline state when no links are stored', async () => {
        await renderApp({ path, isOnline: false })
        expect(await screen.findByText('You’re offline')).toBeOnTheScreen()
    })
})

describe('editor', () => {
    it('creates a link without the journal or an expiry by default', async () => {
        const { server, user } = await openNewLinkEditor()
        await user.press(screen.getByRole('button', { name: 'Create link' }))
        await screen.findByRole('heading', { name: 'Grandma' })
        const request = server.requests.find(({ route }) => route === 'POST /share-links')
        expect(request?.json).toEqual({ label: 'Grandma', expiresOn: null, includesJournal: false })
    })

    it('creates a link with an expiry date', async () => {
        const { user } = await openNewLinkEditor()
        await user.press(screen.getByText('Works through'))
        fireEvent.changeText(screen.getByTestId('date-picker'), '2026-07-13')
        await user.press(screen.getByRole('button', { name: 'Create link' }))
        expect(await screen.findByText('Works through Jul 13')).toBeOnTheScreen()
    })

    it('says that readers will see the journal once it is included', async () => {
        const { user } = await openNewLinkEditor()
        await user.press(screen.getByText('Include my journal'))
        expect(screen.getByText(/Also your notes, camp names and photos/)).toBeOnTheScreen()
    })

    it('refuses a label of 61 characters', async () => {
        const { user } = await openNewLinkEditor()
        fireEvent.changeText(screen.getByLabelText('Who is it for?'), 'a'.repeat(61))
        await user.press(screen.getByRole('button', { name: 'Create link' }))
        expect(await screen.findByText('Use 60 characters or fewer.')).toBeOnTheScreen()
    })

    it("shows the server's refusal of a past date beside the field", async () => {
        const { server, user } = await openNewLinkEditor()
        server.handlers.set('POST /share-links', () =>
            createErrorResponse(422, 'validation_failed', { expiresOn: 'past' })
        )
        await user.press(screen.getByRole('button', { name: 'Create link' }))
        expect(await screen.findByText('Choose today or a later date')).toBeOnTheScreen()
    })

    it('edits an existing link', async () => {
        const { user } = await renderLinks(link)
        await user.press(await screen.findByLabelText('More actions for Mom and Dad'))
        await user.press(screen.getByText('Edit'))
        await user.press(await screen.findByText('Include my journal'))
        await user.press(screen.getByRole('button', { name: 'Save link' }))
        expect(await screen.findByText('Progress, location and journal')).toBeOnTheScreen()
    })
})
