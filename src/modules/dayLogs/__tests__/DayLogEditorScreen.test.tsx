import { fireEvent, screen } from '@testing-library/react-native'
import { StorageFullError } from '@/db/errors'
import { getRecord } from '@/db/readRecords'
import { listConflictCopies } from '@/db/repositories/conflictCopies'
import { updateProfile } from '@/db/repositories/profile'
import { upsertRows } from '@/db/sql'
import { createId } from '@/domain/ids'
import { createDayLog, createHike } from '@/test/builders'
import { renderApp } from '@/test/renderApp'
import { getButton, renderEditor, TODAY, waitUntilClosed } from './renderEditor'

const YESTERDAY = '2026-05-19'

describe('Day Log Editor', () => {
    it.each(['14,2', '14.2'])('saves "%s", typed key by key, as 14.2 miles', async (text) => {
        const editor = await renderEditor()

        await editor.typeText('Miles', text)
        await editor.pressButton('Save day')

        await waitUntilClosed()
        expect(await editor.listDayLogs()).toMatchObject([{ date: TODAY, miles: 14.2 }])
    })

    it('keeps an intermediate "14." visible', async () => {
        const editor = await renderEditor()

        await editor.typeText('Miles', '14.')

        expect(screen.getByLabelText('Miles')).toHaveDisplayValue('14.')
    })

    it("measures the day from yesterday's end marker", async () => {
        const editor = await renderEditor(({ database }, hikeId) =>
            createDayLog(database, hikeId, { date: YESTERDAY, startMile: 442.2, endMile: 456.4 })
        )

        await editor.typeText('End mile', '470.6')

        expect(screen.getByLabelText('Miles')).toHaveDisplayValue('14.2')
    })

    it('fixes descending markers with one tap', async () => {
        const editor = await renderEditor()
        await editor.typeText('Start mile', '1200')
        await editor.typeText('End mile', '1188.6')

        await editor.user.press(await screen.findByRole('button', { name: 'My markers count down' }))
        await editor.pressButton('Save day')

        await waitUntilClosed()
        expect(await editor.listDayLogs()).toMatchObject([{ startMile: 1188.6, endMile: 1200, isDescending: true }])
    })

    it('asks for a distance', async () => {
        const editor = await renderEditor()

        await editor.pressButton('Save day')

        expect(await screen.findByText('Enter the distance. A rest day is 0.')).toBeOnTheScreen()
    })

    it('applies the 60-mile limit to the sum of a date', async () => {
        const editor = await renderEditor(({ database }, hikeId) =>
            createDayLog(database, hikeId, { date: YESTERDAY, miles: 40 })
        )
        await editor.typeText('Miles', '21')
        await editor.user.press(getButton(/^Date/))
        fireEvent.changeText(screen.getByTestId('date-picker'), YESTERDAY)

        await editor.pressButton('Save day')

        expect(await screen.findByText(/at most 60 mi, and you already logged 40.0 mi/)).toBeOnTheScreen()
    })

    it('converts input to miles when the unit is kilometers', async () => {
        const editor = await renderEditor(({ database }) => updateProfile(database, { distanceUnit: 'km' }))

        await editor.typeText('Kilometers', '23,5')
        await editor.pressButton('Save day')

        await waitUntilClosed()
        expect(await editor.listDayLogs()).toMatchObject([{ miles: 14.6 }])
    })

    it('counts an emoji in the notes as one character', async () => {
        await renderEditor()

        fireEvent.changeText(screen.getByLabelText('Notes'), 'Hi 🐻')

        expect(await screen.findByText('4 / 5,000')).toBeOnTheScreen()
    })

    it('explains a full disk and keeps the text', async () => {
        const editor = await renderEditor()
        jest.spyOn(editor.database, 'transact').mockRejectedValue(new StorageFullError(null))
        await editor.typeText('Miles', '9')
        await editor.typeText('Notes', 'Rain')

        await editor.pressButton('Save day')

        expect(await screen.findByText(/^Not saved yet. Your phone is out of storage/)).toBeOnTheScreen()
        expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Rain')
    })

    it('deletes a day after confirmation', async () => {
        const editor = await renderEditor(({ database }, hikeId) => createDayLog(database, hikeId))

        await editor.pressButton('Delete day')
        await editor.pressButton('Delete')

        await waitUntilClosed()
        expect(await editor.listDayLogs()).toEqual([])
    })

    it('offers to make a planned hike the active one after its first log', async () => {
        const { user, account, seeded } = await renderApp({
            async seed({ database }) {
                await createHike(database, { status: 'active' })
                return createHike(database)
            },
            getPath: (hike) => `/day-editor?hikeId=${hike.id}`,
        })
        await user.type(await screen.findByLabelText('Miles'), '9')
        await user.press(getButton('Save day'))

        await user.press(await screen.findByRole('button', { name: 'Switch' }))

        await waitUntilClosed()
        expect((await getRecord(account.database, 'hike', seeded.id)).status).toBe('active')
    })

    it('shows a not-found state for an unknown day', async () => {
        await renderApp({ path: `/day-editor?dayLogId=${createId()}` })

        expect(await screen.findByText('This day is no longer here')).toBeOnTheScreen()
    })

    it.each([
        ['Keep both', 'Mine\n\nTheirs'],
        ['Use this version', 'Theirs'],
        ['Keep the notes above', 'Mine'],
    ])('resolves a conflict copy with "%s"', async (choice, expectedNotes) => {
        const editor = await renderEditor(async ({ database }, hikeId) => {
            const { id, updatedAt } = await createDayLog(database, hikeId, { notes: 'Mine' })
            const copy = { id: createId(), dayLogId: id, notes: 'Theirs', updatedAt }
            await database.transact((transaction) => upsertRows(transaction, 'conflictCopies', [copy]))
        })

        await editor.user.press(await screen.findByRole('button', { name: choice }))
        await editor.pressButton('Save day')

        await waitUntilClosed()
        const [dayLog] = await editor.listDayLogs()
        expect(dayLog.notes).toBe(expectedNotes)
        expect(await listConflictCopies(editor.database, dayLog.id)).toEqual([])
    })
})
