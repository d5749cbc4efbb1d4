import { act, screen, waitFor } from '@testing-library/react-native'
import { useKeepAwake } from 'expo-keep-awake'
import type { Account } from '@/data/account/account'
import { createDayLog, createHike } from '@/test/builders'
import { createErrorResponse, InMemoryServer } from '@/test/inMemoryServer/inMemoryServer'
import { renderApp } from '@/test/renderApp'

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))

const path = '/sync'

function seedHike({ database }: Account) {
    return createHike(database)
}

async function seedDayWithPhoto({ database, photos }: Account) {
    const hike = await createHike(database)
    await createDayLog(database, hike.id, {}, [await photos.importImage('file:///camera.jpg')])
}

async function renderWithRejectedHike() {
    const server = new InMemoryServer()
    const app = await renderApp({
        path,
        server,
        seed(account) {
            server.interceptOnce('POST /sync/push', () => createErrorResponse(422, 'validation_failed'))
            return seedHike(account)
        },
    })
    await screen.findByText(/Something in it wasn’t accepted/)
    return app
}

describe('badge', () => {
    it('counts the unsynced records and photos', async () => {
        await renderApp({ isOnline: false, seed: seedDayWithPhoto })
        expect(await screen.findByRole('button', { name: 'Sync: 3 waiting' })).toBeOnTheScreen()
    })

    it('clears on reconnect', async () => {
        const { adapters } = await renderApp({ isOnline: false, seed: seedDayWithPhoto })
        await act(async () => adapters.connectivity.setConnected(true))
        expect(await screen.findByRole('button', { name: 'Sync: Backed up' })).toBeOnTheScreen()
    })

    it('opens the Sync screen', async () => {
        const { user } = await renderApp()
        await user.press(await screen.findByRole('button', { name: /^Sync: / }))
        expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen()
    })
})

it('names pending items by their name or date', async () => {
    await renderApp({ path, isOnline: false, seed: seedDayWithPhoto })
    expect(await screen.findByText('AT 2026')).toBeOnTheScreen()
    expect(screen.getAllByText('Wed, May 20')).toHaveLength(2)
})

it('explains that syncing resumes after being offline', async () => {
    await renderApp({ path, isOnline: false })
    expect(await screen.findByText(/Syncing picks up on its own/)).toBeOnTheScreen()
})

it('explains an unreachable server', async () => {
    const { server, user } = await renderApp({ path })
    await screen.findByText('Everything is backed up')
    server.mode = 'down'
    await user.press(await screen.findByRole('button', { name: 'Sync now', disabled: false }))
    expect(await screen.findByText(/The connection isn’t getting through/)).toBeOnTheScreen()
})

it('keeps the display awake while a photo uploads', async () => {
    const server = new InMemoryServer()
    server.interceptOnce('PUT /media', () => new Promise(() => undefined))
    await renderApp({ path, server, seed: seedDayWithPhoto })
    await screen.findByRole('progressbar', { name: 'Photo 1 of 1' })
    expect(useKeepAwake).toHaveBeenCalled()
})

it('lets the display sleep when no photo uploads', async () => {
    await renderApp({ path, seed: seedHike })
    await screen.findByText('Everything is backed up')
    expect(useKeepAwake).not.toHaveBeenCalled()
})

it('opens the editor of a rejected item', async () => {
    const { router, seeded: hike, user } = await renderWithRejectedHike()
    await user.press(screen.getByLabelText('Edit AT 2026'))
    expect(router.getPathnameWithParams()).toBe(`/hike-editor?hikeId=${hike.id}`)
})

it('sends a rejected item again on Retry', async () => {
    const { user } = await renderWithRejectedHike()
    await user.press(screen.getByLabelText('Retry AT 2026'))
    await screen.findByText('Everything is backed up')
    await waitFor(() => expect(screen.queryByText('AT 2026')).not.toBeOnTheScreen())
})

it('sends synced records again on repair', async () => {
    const { seeded: hike, server, user } = await renderApp({ path, seed: seedHike })
    await waitFor(() => expect(server.listPushedBatches()).toHaveLength(1))
    await user.press(await screen.findByLabelText('More actions'))
    await user.press(screen.getByText('Repair backup'))
    await user.press(await screen.findByRole('button', { name: 'Send everything' }))
    await waitFor(() =>
        expect(server.listPushedBatches()[1]).toContainEqual(expect.objectContaining({ recordId: hike.id }))
    )
})
