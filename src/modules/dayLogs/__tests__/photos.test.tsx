import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { buildPhotoAttachment, createDayLog } from '@/test/builders'
import { renderApp } from '@/test/renderApp'
import { renderEditor, waitUntilClosed } from './renderEditor'

const renderEditorWithPhotos = (length: number) =>
    renderEditor(({ database }, hikeId) =>
        createDayLog(database, hikeId, {}, Array.from({ length }, buildPhotoAttachment))
    )

describe('day log photos', () => {
    it('saves a camera photo with the day', async () => {
        const editor = await renderEditor()
        await editor.typeText('Miles', '9')
        await editor.pressButton('Camera')
        await screen.findByText('Photos · 1 of 6')

        await editor.pressButton('Save day')

        await waitUntilClosed()
        expect(await editor.listPhotos()).toMatchObject([{ uploadState: 'pending' }])
    })

    it('limits a day to six photos', async () => {
        const editor = await renderEditorWithPhotos(4)
        editor.adapters.imagePicker.pickFromLibrary.mockResolvedValue({ status: 'picked', uris: ['a', 'b', 'c'] })

        await editor.pressButton('Library')

        expect(await screen.findByText('Photos · 6 of 6')).toBeOnTheScreen()
        expect(screen.queryByRole('button', { name: 'Camera' })).not.toBeOnTheScreen()
    })

    it('deletes a removed photo on save', async () => {
        const editor = await renderEditorWithPhotos(2)

        await editor.pressButton('Remove photo 1')
        await editor.pressButton('Save day')

        await waitUntilClosed()
        expect(await editor.listPhotos()).toHaveLength(1)
    })

    it('links to Settings when the camera is denied', async () => {
        const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
        const editor = await renderEditor()
        editor.adapters.imagePicker.takePhoto.mockResolvedValue({ status: 'denied' })
        await editor.pressButton('Camera')

        await editor.user.press(await screen.findByRole('button', { name: 'Open Settings' }))

        expect(openSettings).toHaveBeenCalled()
    })
})

describe('photo viewer', () => {
    it('opens on the tapped photo, including an unsaved one', async () => {
        const editor = await renderEditorWithPhotos(1)
        await editor.pressButton('Camera')

        await editor.user.press(await screen.findByRole('button', { name: 'Photo 2' }))

        expect(await screen.findByText('2 of 2')).toBeOnTheScreen()
    })

    it('moves to the next photo', async () => {
        const editor = await renderEditorWithPhotos(2)
        await editor.pressButton('Photo 1')

        await editor.user.press(await screen.findByRole('button', { name: 'Next photo' }))

        expect(screen.getByText('2 of 2')).toBeOnTheScreen()
    })

    it('shows a not-found state without photos', async () => {
        await renderApp({ path: '/photo-viewer?dayLogId=unknown' })

        expect(await screen.findByText('This photo is no longer here')).toBeOnTheScreen()
    })
})
