import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { Account } from '@/data/account/account'
import { saveDraft } from '@/db/repositories/drafts'
import { getProfile, updateProfile } from '@/db/repositories/profile'
import { createErrorResponse, createJsonResponse } from '@/test/inMemoryServer/inMemoryServer'
import { renderApp } from '@/test/renderApp'

async function renderEditor(options = {}) {
    const app = await renderApp({ path: '/profile-editor', ...options })
    const saveButton = await screen.findByRole('button', { name: 'Save profile' })
    return {
        ...app,
        pressSave: () => app.user.press(saveButton),
        waitForProfile: (fields: object) =>
            waitFor(async () => expect(await getProfile(app.account.database)).toMatchObject(fields)),
    }
}

it('saves the bio and the status message offline', async () => {
    const { pressSave, waitForProfile } = await renderEditor({ isOnline: false })

    fireEvent.changeText(screen.getByLabelText('Bio'), ' Slow uphill. ')
    fireEvent.changeText(screen.getByLabelText('Status message'), 'Into the Sierra')
    await pressSave()

    await waitForProfile({ bio: 'Slow uphill.', statusMessage: 'Into the Sierra' })
})

it('saves an avatar', async () => {
    const { user, pressSave, waitForProfile } = await renderEditor()

    await user.press(screen.getByRole('button', { name: 'Library' }))
    await screen.findByRole('button', { name: 'Remove photo' })
    await pressSave()

    await waitForProfile({ avatarPhotoId: expect.any(String) })
})

it('keeps a field that another phone changed while the editor was open', async () => {
    const { account, pressSave, waitForProfile } = await renderEditor()
    fireEvent.changeText(screen.getByLabelText('Bio'), 'Slow uphill.')
    await updateProfile(account.database, { statusMessage: 'In town' })

    await pressSave()

    await waitForProfile({ bio: 'Slow uphill.', statusMessage: 'In town' })
})

it('keeps a field that another phone changed after a draft was stored', async () => {
    async function seed({ database }: Account) {
        const initial = { trailName: (await getProfile(database)).trailName, bio: '', statusMessage: '' }
        const values = { initial, edited: { ...initial, bio: 'Slow uphill.' } }
        await saveDraft(database, 'profile', { values, photos: [], baseUpdatedAt: null })
        await updateProfile(database, { statusMessage: 'In town' })
    }
    const { pressSave, waitForProfile } = await renderEditor({ seed })

    await pressSave()

    await waitForProfile({ bio: 'Slow uphill.', statusMessage: 'In town' })
})

it('changes the trail name on the server', async () => {
    const { server, pressSave, waitForProfile } = await renderEditor()
    server.handlers.set('PUT /account/trail-name', ({ json }) => createJsonResponse(json))

    fireEvent.changeText(screen.getByLabelText('Trail name'), 'Moss')
    await pressSave()

    await waitForProfile({ trailName: 'Moss' })
})

it('shows "Trail name taken" beside the field', async () => {
    const { server, pressSave } = await renderEditor()
    server.handlers.set('PUT /account/trail-name', () => createErrorResponse(409, 'trail_name_taken'))

    fireEvent.changeText(screen.getByLabelText('Trail name'), 'Pockets')
    await pressSave()

    expect(await screen.findByText('Trail name taken')).toBeOnTheScreen()
})

it('says that changing the trail name needs a connection', async () => {
    await renderEditor({ isOnline: false })

    expect(screen.getByText('Changing your trail name needs a connection.')).toBeOnTheScreen()
})
