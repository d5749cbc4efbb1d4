import { act, screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { palettes } from '@/constants/colors'
import type { Account } from '@/data/account/account'
import { saveDraft } from '@/db/repositories/drafts'
import { getPrivacy, updatePrivacy } from '@/db/repositories/privacy'
import { getProfile } from '@/db/repositories/profile'
import { buildPhotoAttachment, createDayLog, createHike } from '@/test/builders'
import { renderApp } from '@/test/renderApp'
import { buildShareLink, createServerWithLinks } from './shareLinkFixtures'

const path = '/settings'

function setProfilePublic({ database }: Account) {
    return updatePrivacy(database, { profileVisibility: 'public' })
}

it('opens the profile editor from the profile row', async () => {
    const { router, user } = await renderApp({ path })
    await user.press(await screen.findByText('Edit profile'))
    expect(router.getPathname()).toBe('/profile-editor')
})

describe('profile visibility', () => {
    it('stays private while the explanation is unanswered', async () => {
        const { account, user } = await renderApp({ path })
        await user.press(await screen.findByText('Public profile'))
        await screen.findByText(/tells them roughly where you are/)
        expect((await getPrivacy(account.database)).profileVisibility).toBe('private')
    })

    it('becomes public after confirmation', async () => {
        const { user } = await renderApp({ path })
        await user.press(await screen.findByText('Public profile'))
        await user.press(await screen.findByRole('button', { name: 'Make public' }))
        expect(await screen.findByRole('switch', { name: /Public profile/, checked: true })).toBeOnTheScreen()
    })

    it('becomes private without confirmation', async () => {
        const { user } = await renderApp({ path, seed: setProfilePublic })
        await user.press(await screen.findByText('Public profile'))
        expect(await screen.findByRole('switch', { name: /Public profile/, checked: false })).toBeOnTheScreen()
    })

    it('says that an unsynced change is not in effect yet', async () => {
        await renderApp({ path, seed: setProfilePublic, isOnline: false })
        expect(await screen.findByText(/takes effect for others at the next sync/)).toBeOnTheScreen()
    })

    it('removes that notice once the change has synced', async () => {
        const { adapters } = await renderApp({ path, seed: setProfilePublic, isOnline: false })
        await screen.findByText(/takes effect for others at the next sync/)
        await act(async () => adapters.connectivity.setConnected(true))
        await waitFor(() => expect(screen.queryByText(/takes effect for others/)).not.toBeOnTheScreen())
    })
})

it('stores the distance unit in the profile', async () => {
    const { account, user } = await renderApp({ path })
    await user.press(await screen.findByRole('radio', { name: 'Kilometers' }))
    await screen.findByRole('radio', { name: 'Kilometers', checked: true })
    expect((await getProfile(account.database)).distanceUnit).toBe('km')
})

it('applies the dark appearance', async () => {
    const { user } = await renderApp({ path })
    await user.press(await screen.findByRole('radio', { name: 'Dark' }))
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: palettes.dark.text })
})

describe('See what others see', () => {
    it.each([
        ['Your public page', 'https://api.test/u/Juniper'],
        ['Mom and Dad', buildShareLink().url],
    ])('opens "%s" in the browser', async (title, expectedUrl) => {
        const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
        const { user } = await renderApp({
            path,
            server: createServerWithLinks(buildShareLink()),
            seed: setProfilePublic,
        })
        await user.press(await screen.findByText('See what others see'))
        await user.press(await screen.findByText(title))
        expect(openURL).toHaveBeenCalledWith(expectedUrl)
    })

    it('offers no public page for a private profile', async () => {
        const { user } = await renderApp({ path, server: createServerWithLinks() })
        await user.press(await screen.findByText('See what others see'))
        await screen.findByText('You have no active share links.')
        expect(screen.queryByRole('link')).not.toBeOnTheScreen()
    })
})

describe('sign out', () => {
    it('returns to Sign in', async () => {
        const { user } = await renderApp({ path })
        await user.press(await screen.findByText('Sign out'))
        await screen.findByText(/Everything is backed up/)
        await user.press(screen.getByLabelText('Sign out'))
        expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
    })

    it('lists the unsynced changes, photos and drafts', async () => {
        const { user } = await renderApp({
            path,
            isOnline: false,
            async seed({ database }) {
                await createDayLog(database, (await createHike(database)).id, {}, [buildPhotoAttachment()])
                await saveDraft(database, 'hike:new', { values: {}, photos: [], baseUpdatedAt: null })
            },
        })
        await user.press(await screen.findByText('Sign out'))
        expect(await screen.findByText(/Only on this phone: 2 changes, 1 photo, 1 draft\./)).toBeOnTheScreen()
    })
})
