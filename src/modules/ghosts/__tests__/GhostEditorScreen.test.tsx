import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { listTrailGhosts } from '@/db/queries/trailGhosts'
import { findDraft, saveDraft } from '@/db/repositories/drafts'
import { saveTrailGhost } from '@/db/repositories/trailGhosts'
import { createId } from '@/domain/ids'
import { renderApp } from '@/test/renderApp'
import { createSocialServer } from '@/test/socialBuilders'

const GHOST_ID = createId()

async function seedGhost({ database, photos }) {
    const photo = await photos.importImage('file:///camera.jpg')
    await saveTrailGhost(database, { id: GHOST_ID, values: { name: 'Old Smokey' }, photo })
}

/** Opens the editor from People, by pressing the element with `text`. */
async function openEditor(text: string, options = {}) {
    const app = await renderApp({ path: '/people', server: createSocialServer(), ...options })
    await app.user.press(await screen.findByRole('radio', { name: 'Trail Ghosts' }))
    await app.user.press(await screen.findByText(text))
    const saveButton = await screen.findByRole('button', { name: 'Save Trail Ghost' })
    return { ...app, pressSave: () => app.user.press(saveButton) }
}

it('lists a ghost with its camera photo after saving offline', async () => {
    const { user, pressSave } = await openEditor('Add a Trail Ghost', { isOnline: false })

    fireEvent.changeText(screen.getByLabelText('Name'), 'Old Smokey')
    await user.press(screen.getByRole('button', { name: 'Camera' }))
    await screen.findByRole('button', { name: 'Remove photo' })
    await pressSave()

    expect(await screen.findByLabelText('Photo of Old Smokey')).toBeOnTheScreen()
})

it('saves nothing without a name', async () => {
    const { pressSave, account } = await openEditor('Add a Trail Ghost')

    await pressSave()

    expect(await screen.findByRole('alert')).toBeOnTheScreen()
    expect(await listTrailGhosts(account.database)).toEqual([])
})

it('keeps the photo when the note is edited', async () => {
    const { pressSave, account } = await openEditor('Old Smokey', { seed: seedGhost })

    fireEvent.changeText(screen.getByLabelText('Note'), 'Draws bears.')
    await pressSave()

    await waitFor(async () =>
        expect(await listTrailGhosts(account.database)).toMatchObject([
            { noteExcerpt: 'Draws bears.', photoId: expect.any(String) },
        ])
    )
})

it('deletes a ghost after confirmation', async () => {
    const { user } = await openEditor('Old Smokey', { seed: seedGhost })

    await user.press(screen.getByRole('button', { name: 'Delete Trail Ghost' }))
    await user.press(screen.getByRole('button', { name: 'Delete' }))

    expect(await screen.findByText('No Trail Ghosts yet')).toBeOnTheScreen()
})

it('stores a draft while typing', async () => {
    const { account } = await openEditor('Add a Trail Ghost')

    fireEvent.changeText(screen.getByLabelText('Name'), 'Old Smo')

    await waitFor(async () =>
        expect(await findDraft(account.database, 'trailGhost:new')).toMatchObject({ values: { name: 'Old Smo' } })
    )
})

it('reopens on the stored draft', async () => {
    const draft = { values: { name: 'Old Smo', note: '' }, photos: [], baseUpdatedAt: null }

    await openEditor('Add a Trail Ghost', { seed: ({ database }) => saveDraft(database, 'trailGhost:new', draft) })

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Old Smo')
})
