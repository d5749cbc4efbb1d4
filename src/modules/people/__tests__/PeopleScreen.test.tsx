import { act, screen, waitFor } from '@testing-library/react-native'
import { createErrorResponse, createJsonResponse } from '@/test/inMemoryServer/inMemoryServer'
import { renderApp } from '@/test/renderApp'
import { buildHiker, createSocialServer } from '@/test/socialBuilders'

async function renderPeople(hikerFields = {}) {
    const hiker = buildHiker(hikerFields)
    const server = createSocialServer({ hikers: [hiker] })
    server.handlers.set(`PUT /follows/${hiker.userId}`, ({ json }) =>
        createJsonResponse(Object.assign(hiker, { isFollowing: true, ...json }))
    )
    server.handlers.set(`DELETE /follows/${hiker.userId}`, () => {
        Object.assign(hiker, { isFollowing: false, isTramily: false })
        return new Response(null, { status: 204 })
    })
    const app = await renderApp({ path: '/people', server })
    await screen.findByText('Sparrow')
    return app
}

it('searches once, for the trimmed text, after typing stops', async () => {
    const { user, server } = await renderPeople()

    await user.type(screen.getByLabelText('Search by trail name'), ' spar ')

    const listQueries = () =>
        server.requests.filter(({ route }) => route === 'GET /hikers').map(({ query }) => query.get('query'))
    await waitFor(() => expect(listQueries()).toEqual(['spar']))
})

it('follows a follower back', async () => {
    const { user } = await renderPeople({ isFollowing: false, followsMe: true })
    await user.press(screen.getByRole('radio', { name: 'Followers' }))

    await user.press(await screen.findByRole('button', { name: 'Follow Sparrow' }))

    expect(await screen.findByRole('button', { name: 'Following Sparrow' })).toBeOnTheScreen()
})

it('marks tramily with a switch that says what it grants', async () => {
    const { user } = await renderPeople()
    await user.press(screen.getByRole('button', { name: 'Following Sparrow' }))

    await user.press(screen.getByRole('switch', { name: /Lets Sparrow see your progress/ }))

    await waitFor(() => expect(screen.getByRole('switch')).toBeChecked())
})

it('unfollows a tramily member after a warning', async () => {
    const { user } = await renderPeople({ isTramily: true })
    await user.press(screen.getByRole('button', { name: 'Tramily: Sparrow' }))

    await user.press(screen.getByRole('button', { name: 'Unfollow' }))
    await screen.findByText(/also leave your tramily/)
    await user.press(screen.getAllByRole('button', { name: 'Unfollow' }).at(-1))

    expect(await screen.findByRole('button', { name: 'Follow Sparrow' })).toBeOnTheScreen()
})

it('explains the follow limit', async () => {
    const { user, server } = await renderPeople({ isFollowing: false })
    server.interceptOnce('PUT /follows', () => createErrorResponse(409, 'follow_limit_reached'))

    await user.press(screen.getByRole('button', { name: 'Follow Sparrow' }))

    expect(await screen.findByText(/reached the limit/)).toBeOnTheScreen()
})

it('says that following needs a connection', async () => {
    const { adapters } = await renderPeople({ isFollowing: false })

    act(() => adapters.connectivity.setConnected(false))

    expect(screen.getByRole('button', { name: 'Follow Sparrow' })).toBeDisabled()
    expect(screen.getByText(/need a connection/)).toBeOnTheScreen()
})
