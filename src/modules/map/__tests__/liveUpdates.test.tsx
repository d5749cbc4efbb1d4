import { hashKey } from '@tanstack/react-query'
import { act, screen, waitFor } from '@testing-library/react-native'
import { cacheResponse, findCachedResponse } from '@/db/repositories/responseCache'
import { fakeSockets } from '@/test/fakeSocket'
import { renderApp } from '@/test/renderApp'
import { buildHiker, buildPing, createSocialServer } from '@/test/socialBuilders'
import { DASHBOARD_KEY, PINGS_KEY } from '../serverCache'

const sparrow = buildHiker({ markedMeTramily: true, latestPing: buildPing({ userId: '' }) })
const biscuit = buildHiker({ trailName: 'Biscuit', isTramily: true })
const twoHikers = { hikers: [sparrow, biscuit], pings: [buildPing(sparrow), buildPing(biscuit)] }

function receiveEvent(eventName: string, topic?: string) {
    return act(async () => void fakeSockets.at(-1).receive(eventName, { topics: [topic], hikerId: sparrow.userId }))
}

it.each([
    ['a pings event', 'refetch', 'pings'],
    ['a reconnection', 'connect', undefined],
])('shows a new ping after %s', async (_, eventName, topic) => {
    const data = { hikers: [sparrow], pings: [] }
    await renderApp({ path: '/map', server: createSocialServer(data) })
    await screen.findByText('No recent shares from people you follow')

    data.pings.push(buildPing(sparrow))
    await receiveEvent(eventName, topic)

    expect(await screen.findByText('Sparrow')).toBeOnTheScreen()
})

it('pulls after a sync event', async () => {
    const { server, account } = await renderApp({ path: '/map', server: createSocialServer() })
    await act(() => account.sync.waitUntilIdle())
    server.requests.length = 0

    await receiveEvent('refetch', 'sync')

    await waitFor(() => expect(server.listRoutes()).toContain('GET /sync/pull'))
})

it('removes only that hiker from every filter after an access event, even if the refetch fails', async () => {
    const { user, server } = await renderApp({ path: '/map', server: createSocialServer(twoHikers) })
    await user.press(await screen.findByRole('radio', { name: '48 Hrs' }))
    await screen.findByText('Sparrow')
    server.mode = 'down'

    await receiveEvent('refetch', 'access')
    await waitFor(() => expect(screen.queryByText('Sparrow')).not.toBeOnTheScreen())
    await user.press(screen.getByRole('radio', { name: 'All' }))

    expect(screen.queryByText('Sparrow')).not.toBeOnTheScreen()
    expect(screen.getByText('Biscuit')).toBeOnTheScreen()
})

it('erases the stored locations after an access event, with the map and the dashboard unopened', async () => {
    const { account } = await renderApp({
        async seed({ database }) {
            await cacheResponse(database, hashKey(PINGS_KEY), twoHikers)
            await cacheResponse(database, hashKey(DASHBOARD_KEY), { hikers: [sparrow] })
        },
    })
    const readBody = async (key) => (await findCachedResponse(account.database, hashKey(key))).body

    await receiveEvent('refetch', 'access')

    await waitFor(async () => {
        expect(await readBody(PINGS_KEY)).toMatchObject({ pings: [{ userId: biscuit.userId }] })
        expect(await readBody(DASHBOARD_KEY)).toMatchObject({ hikers: [{ latestPing: null }] })
    })
})
