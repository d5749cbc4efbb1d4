import { act, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'
import { updateProfile } from '@/db/repositories/profile'
import { renderApp } from '@/test/renderApp'
import { buildHiker, buildPing, createSocialServer } from '@/test/socialBuilders'

const sparrow = buildHiker({
    isTramily: true,
    todayMiles: 10,
    latestPing: buildPing({ userId: '' }, { hoursAgo: 3 }),
    activeHike: { name: 'NOBO', trailName: 'Appalachian Trail' },
})
const biscuit = buildHiker({ trailName: 'Biscuit' })

function renderDashboard(hikers, options = {}) {
    return renderApp({ path: '/tramily', server: createSocialServer({ hikers }), ...options })
}

it('lists tramily before other followed hikers', async () => {
    await renderDashboard([biscuit, sparrow])

    const names = await screen.findAllByText(/^(Sparrow|Biscuit)$/)

    expect(names.map(({ props }) => props.children)).toEqual(['Sparrow', 'Biscuit'])
})

it('shows the time of the latest location and the active hike', async () => {
    await renderDashboard([sparrow])

    expect(await screen.findByText('3 h ago · Appalachian Trail')).toBeOnTheScreen()
})

it('shows today’s distance in my unit', async () => {
    await renderDashboard([sparrow], { seed: ({ database }) => updateProfile(database, { distanceUnit: 'km' }) })

    expect(await screen.findByText('16.1 km')).toBeOnTheScreen()
})

it.each([
    ['the map for a hiker with a location', sparrow, '/map'],
    ['the profile of a hiker without one', biscuit, `/hikers/${biscuit.userId}`],
])('opens %s', async (_, hiker, expectedPath) => {
    const { user, router } = await renderDashboard([hiker])

    await user.press(await screen.findByText(hiker.trailName))

    expect(router.getPathname()).toBe(expectedPath)
})

it('opens People from the empty state', async () => {
    const { user, router } = await renderDashboard([])

    await user.press(await screen.findByRole('button', { name: 'Find hikers' }))

    expect(router.getPathname()).toBe('/people')
})

it('shows the offline state when nothing is cached', async () => {
    await renderDashboard([sparrow], { isOnline: false })

    expect(await screen.findByText('Your tramily appears once you have signal.')).toBeOnTheScreen()
})

it('shows no spinner after a pull to refresh while offline', async () => {
    const { adapters } = await renderDashboard([sparrow])
    await screen.findByText('Sparrow')
    act(() => adapters.connectivity.setConnected(false))

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())

    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false)
})
