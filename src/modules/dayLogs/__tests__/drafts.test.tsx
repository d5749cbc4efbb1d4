import { screen, waitFor } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { createAccountManager } from '@/data/account/accountManager'
import { AppServices } from '@/modules/core/session/AppServices'
import { renderEditor, TODAY, waitUntilClosed } from './renderEditor'

type Editor = Awaited<ReturnType<typeof renderEditor>>

/** Starts a new process on the same storage. */
function restartApp({ adapters, router }: Editor, path: string) {
    router.unmount()
    const accountManager = createAccountManager(adapters)
    renderRouter('./app', {
        initialUrl: path,
        wrapper: ({ children }) => (
            <AppServices adapters={adapters} accountManager={accountManager}>
                {children}
            </AppServices>
        ),
    })
}

async function renderEditorWithDraft() {
    const editor = await renderEditor()
    await editor.typeText('Notes', 'Ponies')
    await waitFor(async () => expect((await editor.listDrafts())[0]?.formValues).toContain('Ponies'))
    return editor
}

describe('day log drafts', () => {
    it('restores typed text after a restart', async () => {
        const editor = await renderEditorWithDraft()

        restartApp(editor, `/day-editor?hikeId=${editor.seeded.id}&date=${TODAY}`)

        expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Ponies')
    })

    it('returns with the notes and the photo after Android kills the app behind the camera', async () => {
        const editor = await renderEditorWithDraft()
        const { imagePicker } = editor.adapters
        imagePicker.takePhoto.mockReturnValue(new Promise(() => undefined))
        imagePicker.getPendingUris.mockResolvedValue(['file:///camera.jpg'])
        await editor.pressButton('Camera')
        await waitFor(() => expect(imagePicker.takePhoto).toHaveBeenCalled())

        restartApp(editor, '/')

        expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Ponies')
        expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen()
    })

    it('recovers at most six photos from a library picker that ignores the selection limit', async () => {
        const editor = await renderEditorWithDraft()
        const { imagePicker } = editor.adapters
        imagePicker.pickFromLibrary.mockReturnValue(new Promise(() => undefined))
        imagePicker.getPendingUris.mockResolvedValue(Array(7).fill('file:///library.jpg'))
        await editor.pressButton('Library')
        await waitFor(() => expect(imagePicker.pickFromLibrary).toHaveBeenCalled())

        restartApp(editor, '/')

        expect(await screen.findByText('Photos · 6 of 6')).toBeOnTheScreen()
    })

    it("opens the draft from the next day's editor", async () => {
        const editor = await renderEditorWithDraft()
        restartApp(editor, `/day-editor?hikeId=${editor.seeded.id}&date=2026-05-21`)

        await editor.user.press(await screen.findByRole('button', { name: 'Open it' }))

        expect(await screen.findByDisplayValue('Ponies')).toBeOnTheScreen()
    })

    it('removes the draft on save', async () => {
        const editor = await renderEditorWithDraft()
        await editor.typeText('Miles', '9')

        await editor.pressButton('Save day')

        await waitUntilClosed()
        expect(await editor.listDrafts()).toEqual([])
    })

    it('removes the draft once the hiker confirms a discard', async () => {
        const editor = await renderEditorWithDraft()

        await editor.pressButton('Cancel')
        await editor.user.press(await screen.findByRole('button', { name: 'Discard' }))

        await waitUntilClosed()
        expect(await editor.listDrafts()).toEqual([])
    })
})
