import { act, screen, waitFor } from '@testing-library/react-native'
import { updatePrivacy } from '@/db/repositories/privacy'
import { createFakeLocation } from '@/test/fakeLocation'
import { renderApp } from '@/test/renderApp'
import { createSocialServer } from '@/test/socialBuilders'
import { syncFully } from '@/test/testDevice'

const getSwitch = (name = /^Share my location/) => screen.getByRole('switch', { name })

async function openPanel({ privacy = {}, locationState = {}, isOnline = true } = {}) {
    const location = Object.assign(createFakeLocation(), locationState)
    const app = await renderApp({
        path: '/map',
        server: createSocialServer(),
        adapters: { location },
        isOnline,
        async seed(account) {
            await updatePrivacy(account.database, privacy)
            await syncFully(account)
        },
    })
    await app.user.press(await screen.findByRole('button', { name: /^Share location/ }))
    return { ...app, location }
}

async function openRecordingPanel(options = {}) {
    const panel = await openPanel({ privacy: { sharingEnabled: true }, ...options })
    await waitFor(() => expect(panel.location.isWatching()).toBe(true))
    return panel
}

it('is off for a new account', async () => {
    const { location } = await openPanel()

    expect(getSwitch()).not.toBeChecked()
    expect(location.isWatching()).toBe(false)
})

it('posts a ping once sharing is turned on and the prompt is accepted', async () => {
    const { user, location, server } = await openPanel({ locationState: { access: 'undetermined' } })

    await user.press(getSwitch())
    await waitFor(() => expect(location.isWatching()).toBe(true))
    act(() => location.emitPosition())

    await waitFor(() => expect(server.listRoutes()).toContain('POST /pings/batch'))
})

it('stays off and links to Settings when the prompt is denied', async () => {
    const { user, location } = await openPanel({ locationState: { access: 'undetermined', promptResult: 'denied' } })

    await user.press(getSwitch())
    await user.press(await screen.findByRole('button', { name: 'Open Settings' }))

    expect(getSwitch()).not.toBeChecked()
    expect(location.settingsOpenCount).toBe(1)
})

it('starts recording on return from Settings with access granted', async () => {
    const { adapters, location } = await openPanel({
        privacy: { sharingEnabled: true },
        locationState: { access: 'denied' },
    })
    await screen.findByText('Blazebook can’t see your location')

    act(() => adapters.appState.setForeground(false))
    location.access = 'granted'
    act(() => adapters.appState.setForeground(true))

    await waitFor(() => expect(location.isWatching()).toBe(true))
})

it.each([
    ['sharing is turned off', /^Share my location/],
    ['paused', /^Pause/],
])('stops the receiver when %s', async (_, switchName) => {
    const { user, location } = await openRecordingPanel()

    await user.press(getSwitch(switchName))

    await waitFor(() => expect(location.isWatching()).toBe(false))
})

it('explains that Everyone means tramily on a private profile', async () => {
    const { user } = await openRecordingPanel()

    await user.press(screen.getByRole('radio', { name: 'Everyone' }))

    expect(await screen.findByText(/^Your profile is private, so only your tramily/)).toBeOnTheScreen()
})

it('says that an offline change waits for the next sync', async () => {
    const { user } = await openRecordingPanel({ isOnline: false })

    await user.press(getSwitch())

    expect(await screen.findByText(/takes effect for others at the next sync/)).toBeOnTheScreen()
})

it('shows the count of queued pings', async () => {
    const { location } = await openRecordingPanel({ isOnline: false })

    act(() => location.emitPosition())

    expect(await screen.findByText('1 waiting for signal')).toBeOnTheScreen()
})

it('deletes the history after confirmation', async () => {
    const { user, server } = await openPanel()
    server.handlers.set('DELETE /pings', () => new Response(null, { status: 204 }))

    await user.press(await screen.findByRole('button', { name: 'Delete location history' }))
    await user.press(screen.getByRole('button', { name: 'Delete' }))

    await waitFor(() => expect(server.listRoutes()).toContain('DELETE /pings'))
})

it('says that deleting the history needs a connection', async () => {
    await openPanel({ isOnline: false })

    expect(await screen.findByText('Deleting pins needs a connection.')).toBeOnTheScreen()
})

it('points to the list for deleting a pin in a build without a map', async () => {
    await openPanel()

    expect(await screen.findByText(/use its button in the list/)).toBeOnTheScreen()
})
