import { act, screen, waitFor } from '@testing-library/react-native'
import { getPrivacy, updatePrivacy } from '@/db/repositories/privacy'
import { fakeSockets } from '@/test/fakeSocket'
import { createErrorResponse, createJsonResponse } from '@/test/inMemoryServer/inMemoryServer'
import { renderApp } from '@/test/renderApp'
import { buildHiker, createSocialServer } from '@/test/socialBuilders'

const activeHike = {
    id: 'hike',
    name: 'NOBO',
    trailName: '',
    status: 'active',
    plannedMiles: 2000,
    loggedMiles: 500,
    startDate: null,
}
const progress = {
    bio: null,
    statusMessage: null,
    todayMiles: 12,
    resume: { lifetimeMiles: 500, hikes: [activeHike], milestones: [] },
}

async function renderProfile(hikerFields = {}, options = {}) {
    const hiker = buildHiker(hikerFields)
    const server = createSocialServer()
    const createBlockHandler = (isBlocked: boolean) => () => {
        Object.assign(hiker, { isBlocked, isFollowing: false })
        return new Response(null, { status: 204 })
    }
    server.handlers
        .set(`GET /hikers/${hiker.userId}`, () => createJsonResponse(hiker))
        .set(`PUT /blocks/${hiker.userId}`, createBlockHandler(true))
        .set(`DELETE /blocks/${hiker.userId}`, createBlockHandler(false))
    const app = await renderApp({ path: `/hikers/${hiker.userId}`, server, ...options })
    await screen.findByRole('heading', { name: 'Sparrow' })
    return { ...app, hiker }
}

async function openBlockDialog(user) {
    await user.press(await screen.findByRole('button', { name: 'More actions' }))
    await user.press(screen.getByRole('button', { name: 'Block' }))
}

it('shows the progress of the active hike', async () => {
    await renderProfile({ progress })

    expect(screen.getByText('500.0 of 2,000.0 mi · 12.0 mi today')).toBeOnTheScreen()
})

it('says that a profile is private', async () => {
    await renderProfile({ progress: null })

    expect(screen.getByText('This profile is private')).toBeOnTheScreen()
})

it('blocks after confirmation', async () => {
    const { user } = await renderProfile()

    await openBlockDialog(user)
    await user.press(screen.getByRole('button', { name: 'Block' }))

    expect(await screen.findByText('You blocked this hiker')).toBeOnTheScreen()
})

it('offers a public profile to go private when blocking', async () => {
    const { user, account } = await renderProfile(
        {},
        { seed: ({ database }) => updatePrivacy(database, { profileVisibility: 'public' }) }
    )

    await openBlockDialog(user)
    await user.press(screen.getByRole('button', { name: 'Block and go private' }))

    await waitFor(async () => expect((await getPrivacy(account.database)).profileVisibility).toBe('private'))
})

it('unblocks', async () => {
    const { user } = await renderProfile({ isBlocked: true, isFollowing: false })

    await user.press(screen.getByRole('button', { name: 'Unblock' }))

    expect(await screen.findByRole('button', { name: 'Follow' })).toBeOnTheScreen()
})

it('replaces an open profile once its owner blocks me', async () => {
    const { server, hiker } = await renderProfile({ progress })
    server.handlers.set(`GET /hikers/${hiker.userId}`, () => createErrorResponse(404, 'not_found'))

    act(() => void fakeSockets.at(-1).receive('refetch', { topics: ['access'], hikerId: hiker.userId }))

    expect(await screen.findByText('This profile isn’t available')).toBeOnTheScreen()
})
