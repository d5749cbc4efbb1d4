import { act, fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { createHike } from '@/test/builders'
import { createErrorResponse, createJsonResponse, InMemoryServer } from '@/test/inMemoryServer/inMemoryServer'
import { renderApp } from '@/test/renderApp'

function createServerResponding(route: string, body: unknown) {
    const server = new InMemoryServer()
    server.handlers.set(route, () => createJsonResponse(body))
    return server
}

describe('blocked hikers', () => {
    const path = '/account/blocked'

    it('shows an empty state', async () => {
        await renderApp({ path, server: createServerResponding('GET /blocks', { hikers: [] }) })
        expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen()
    })

    it('unblocks a hiker after confirmation', async () => {
        const server = createServerResponding('GET /blocks', { hikers: [{ userId: 'yogi', trailName: 'Yogi' }] })
        server.handlers.set('DELETE /blocks/yogi', () => {
            server.handlers.set('GET /blocks', () => createJsonResponse({ hikers: [] }))
            return new Response(null, { status: 204 })
        })
        const { user } = await renderApp({ path, server })
        await user.press(await screen.findByLabelText('Unblock Yogi'))
        await user.press(await screen.findByLabelText('Unblock'))
        expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen()
    })

    it('shows the offline state', async () => {
        await renderApp({ path, isOnline: false })
        expect(await screen.findByText('You’re offline')).toBeOnTheScreen()
    })
})

describe('change password', () => {
    async function submitPasswordChange(respond: () => Response) {
        const { server, user } = await renderApp({ path: '/account/change-password' })
        server.handlers.set('PUT /account/password', respond)
        fireEvent.changeText(await screen.findByLabelText('Current password'), 'old password')
        fireEvent.changeText(screen.getByLabelText('New password'), 'new password')
        await user.press(screen.getByRole('button', { name: 'Change password' }))
    }

    it('confirms the change', async () => {
        await submitPasswordChange(() => new Response(null, { status: 204 }))
        expect(await screen.findByText('Password changed')).toBeOnTheScreen()
    })

    it('shows a wrong current password beside its field', async () => {
        await submitPasswordChange(() => createErrorResponse(403, 'wrong_password'))
        expect(await screen.findByRole('alert')).toHaveTextContent('That isn’t your current password.')
    })
})

describe('download my data', () => {
    const path = '/account/download'
    const readyExport = {
        status: 'ready',
        url: 'https://api.test/x',
        sizeBytes: 12e6,
        expiresAt: '2026-05-21T18:00:00Z',
    }

    it('polls a pending export until it is ready', async () => {
        const { server } = await renderApp({
            path,
            server: createServerResponding('GET /account/export', { status: 'pending' }),
        })
        await screen.findByText('Packing your logbook')
        server.handlers.set('GET /account/export', () => createJsonResponse(readyExport))
        await act(() => jest.advanceTimersByTimeAsync(3000))
        expect(await screen.findByText(/^12\.0 MB/)).toBeOnTheScreen()
    })

    it('opens a ready export in the browser', async () => {
        const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
        const { user } = await renderApp({ path, server: createServerResponding('GET /account/export', readyExport) })
        await user.press(await screen.findByRole('button', { name: 'Download ZIP' }))
        expect(openURL).toHaveBeenCalledWith(readyExport.url)
    })

    it('reports a failed export', async () => {
        await renderApp({ path, server: createServerResponding('GET /account/export', { status: 'failed' }) })
        expect(await screen.findByText(/couldn’t prepare your file/)).toBeOnTheScreen()
    })

    it('warns that unsynced changes are not included', async () => {
        await renderApp({ path, isOnline: false, seed: ({ database }) => createHike(database) })
        expect(await screen.findByText(/the file won’t include them/)).toBeOnTheScreen()
    })
})

describe('delete account', () => {
    async function confirmDeletion(server = new InMemoryServer()) {
        const app = await renderApp({ path: '/account/delete', server })
        await app.user.press(await screen.findByRole('button', { name: 'Delete my account' }))
        await app.user.press(await screen.findByRole('button', { name: 'Delete forever' }))
        return app
    }

    it("erases the phone's copy", async () => {
        const { adapters } = await confirmDeletion()
        await screen.findByText(/Your account has been deleted/)
        expect(adapters.sqlite.databases.size).toBe(0)
    })

    it("keeps the phone's copy when the server fails", async () => {
        const server = new InMemoryServer()
        server.handlers.set('DELETE /account', () => createErrorResponse(503, 'service_unavailable'))
        const { adapters } = await confirmDeletion(server)
        await screen.findByText(/Blazebook is having trouble/)
        expect(adapters.sqlite.databases.size).toBe(1)
    })

    it('is unavailable while offline', async () => {
        await renderApp({ path: '/account/delete', isOnline: false })
        await screen.findByText('This needs a connection.')
        expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled()
    })
})
