import '@/test/mockGoogleMaps'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import MapView, { Marker, Polyline } from 'react-native-maps'
import { GoogleMapView } from '@/adapters/native/googleMap/GoogleMapView'
import { createErrorResponse } from '@/test/inMemoryServer/inMemoryServer'
import { renderApp } from '@/test/renderApp'
import { buildHiker, buildPing, createSocialServer } from '@/test/socialBuilders'
import { TEST_USER_ID } from '@/test/testDatabase'

const sparrow = buildHiker({ isTramily: true, todayMiles: 14.2 })
const biscuit = buildHiker({ trailName: 'Biscuit' })
const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation()
jest.spyOn(Marker.prototype, 'redraw').mockImplementation()

const listPinLabels = () => screen.UNSAFE_queryAllByType(Marker).map(({ props }) => props.accessibilityLabel)
const getCameraRegion = () => animateToRegion.mock.lastCall[0]

/** Simulates the native map, which reports the region once the camera has stopped. */
function finishCameraMove(region = getCameraRegion(), isGesture = false) {
    act(() => screen.UNSAFE_getByType(MapView).props.onRegionChangeComplete(region, { isGesture }))
}

function pressMarker(label: RegExp) {
    const marker = screen.UNSAFE_getAllByType(Marker).find(({ props }) => label.test(props.accessibilityLabel))
    act(() => marker.props.onPress())
}

async function renderMap(data = {}, options = {}) {
    const app = await renderApp({
        path: '/map',
        server: createSocialServer(data),
        adapters: { MapView: GoogleMapView },
        ...options,
    })
    await screen.findByRole('radio', { name: 'All' })
    await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen())
    fireEvent(
        screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && node.props.onMapReady)[0],
        'mapReady',
        {}
    )
    finishCameraMove()
    return app
}

it('uses the Google provider', async () => {
    await renderMap()

    expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google')
})

it('shows an empty state without pings', async () => {
    await renderMap()

    expect(screen.getByText('No recent shares from people you follow')).toBeOnTheScreen()
})

it.each([
    ['48 Hrs', 1],
    ['1 Week', 2],
    ['All', 3],
])('shows the pings within %s as %i pins', async (name, expectedCount) => {
    const pings = [1, 72, 720].map((hoursAgo, index) => buildPing(sparrow, { hoursAgo, lat: 36.6 - index }))
    const { user } = await renderMap({ hikers: [sparrow], pings })

    await user.press(screen.getByRole('radio', { name }))

    await waitFor(() => expect(listPinLabels()).toHaveLength(expectedCount))
})

it('selects All again when the tab is reopened', async () => {
    const { user } = await renderMap()
    await user.press(screen.getByRole('radio', { name: '48 Hrs' }))

    await user.press(screen.getByText('Hikes'))
    await user.press(screen.getByText('Map'))

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked()
})

it('joins the pings of a hiker with a line', async () => {
    await renderMap({ hikers: [sparrow], pings: [buildPing(sparrow), buildPing(sparrow, { hoursAgo: 5, lat: 36.5 })] })

    expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toHaveLength(2)
})

it('fits pins on both sides of the antimeridian without spanning the globe', async () => {
    const pings = [buildPing(sparrow, { lng: 179.9 }), buildPing(biscuit, { lng: -179.9 })]

    await renderMap({ hikers: [sparrow, biscuit], pings })

    expect(getCameraRegion().longitudeDelta).toBeLessThan(0.3)
})

it('does not move the camera after a gesture', async () => {
    await renderMap({ hikers: [sparrow], pings: [buildPing(sparrow)] })
    finishCameraMove({ ...getCameraRegion(), latitude: 40 }, true)
    animateToRegion.mockClear()

    await act(() => jest.advanceTimersByTimeAsync(61_000))

    expect(animateToRegion).not.toHaveBeenCalled()
})

it('returns to the pins on request', async () => {
    const { user } = await renderMap({ hikers: [sparrow], pings: [buildPing(sparrow)] })
    finishCameraMove({ ...getCameraRegion(), latitude: 40 }, true)
    animateToRegion.mockClear()

    await user.press(screen.getByRole('button', { name: 'Show all pins' }))

    expect(getCameraRegion().latitude).toBeCloseTo(36.6)
})

it('clusters nearby hikers when zoomed out', async () => {
    await renderMap({ hikers: [sparrow, biscuit], pings: [buildPing(sparrow), buildPing(biscuit, { lat: 36.5 })] })

    finishCameraMove({ ...getCameraRegion(), latitudeDelta: 30, longitudeDelta: 30 }, true)

    expect(listPinLabels()).toEqual(['2 hikers'])
})

it('zooms into a pressed cluster', async () => {
    await renderMap({ hikers: [sparrow, biscuit], pings: [buildPing(sparrow), buildPing(biscuit, { lat: 36.5 })] })
    finishCameraMove({ ...getCameraRegion(), latitudeDelta: 30, longitudeDelta: 30 }, true)

    pressMarker(/2 hikers/)
    finishCameraMove()

    expect(listPinLabels()).toHaveLength(2)
})

it('lists the hikers of a cluster that no zoom can separate', async () => {
    await renderMap({ hikers: [sparrow, biscuit], pings: [buildPing(sparrow), buildPing(biscuit)] })

    pressMarker(/2 hikers/)

    expect(await screen.findByText('Biscuit')).toBeOnTheScreen()
})

it('links a pressed pin to the profile, with its time and distance', async () => {
    const { user, router } = await renderMap({ hikers: [sparrow], pings: [buildPing(sparrow, { hoursAgo: 3 })] })

    pressMarker(/Sparrow/)
    await user.press(screen.getByText('3 h ago · 14.2 mi today'))

    expect(router.getPathname()).toBe(`/hikers/${sparrow.userId}`)
})

it('deletes one of my pins', async () => {
    const me = buildHiker({ userId: TEST_USER_ID })
    const ping = buildPing(me)
    const { user, server } = await renderMap({ hikers: [me], pings: [ping] })
    server.handlers.set(`DELETE /pings/${ping.id}`, () => new Response(null, { status: 204 }))

    pressMarker(/You/)
    await user.press(screen.getByRole('button', { name: 'Delete this pin' }))
    await user.press(screen.getByRole('button', { name: 'Delete' }))

    await waitFor(() => expect(server.listRoutes()).toContain(`DELETE /pings/${ping.id}`))
})

it('selects a linked hiker', async () => {
    await renderMap({ hikers: [sparrow], pings: [buildPing(sparrow)] }, { path: `/map?userId=${sparrow.userId}` })

    expect(screen.getByText('Profile')).toBeOnTheScreen()
})

it('filters and dates the cached pins offline', async () => {
    const pings = [buildPing(sparrow), buildPing(biscuit, { lat: 35 })]
    const { user, adapters } = await renderMap({ hikers: [sparrow, biscuit], pings })

    act(() => adapters.connectivity.setConnected(false))
    await user.press(screen.getByRole('radio', { name: 'Tramily' }))

    expect(listPinLabels()).toEqual([expect.stringContaining('Sparrow')])
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen()
})

it('omits the distance of a response cached on an earlier day', async () => {
    const { adapters } = await renderMap({ hikers: [sparrow], pings: [buildPing(sparrow)] })
    act(() => adapters.connectivity.setConnected(false))

    jest.setSystemTime(Date.now() + 24 * 3_600_000)
    await act(() => jest.advanceTimersByTimeAsync(60_000))

    expect(listPinLabels()).toEqual(['Pin: Sparrow, 1 d ago'])
})

it('offers Retry when the pins fail to load', async () => {
    const server = createSocialServer()
    server.interceptOnce('GET /pings', () => createErrorResponse(500, 'internal_error'))
    const { user } = await renderMap({}, { server })

    await user.press(screen.getByRole('button', { name: 'Retry' }))

    expect(await screen.findByText('No recent shares from people you follow')).toBeOnTheScreen()
})

it('lists the hikers in a build without a Maps key', async () => {
    await renderApp({ path: '/map', server: createSocialServer({ hikers: [sparrow], pings: [buildPing(sparrow)] }) })

    expect(await screen.findByText('1 h ago · 14.2 mi today')).toBeOnTheScreen()
})
