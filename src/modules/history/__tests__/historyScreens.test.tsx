import { screen } from '@testing-library/react-native'
import type { Database } from '@/db/database'
import { deleteRecord } from '@/db/repositories/deletions'
import { buildPhotoAttachment, createDayLog, createHike } from '@/test/builders'
import { renderApp } from '@/test/renderApp'

/** Renders `path`, with `:id` replaced, for an active hike with logs on May 17 and 19. */
function renderHike(path: string, seedExtraRecords?: (database: Database, hikeId: string) => Promise<unknown>) {
    return renderApp({
        isOnline: false,
        async seed({ database }) {
            const { id } = await createHike(database, { status: 'active' })
            await createDayLog(database, id, { date: '2026-05-17', campName: 'Café Meadow', notes: 'Saw a bear' })
            await createDayLog(database, id, { date: '2026-05-19', miles: 0 })
            await seedExtraRecords?.(database, id)
            return id
        },
        getPath: (id) => path.replace(':id', id),
    })
}

async function createOtherHike(database: Database) {
    const { id } = await createHike(database, { name: 'Long Trail', status: 'completed' })
    await createDayLog(database, id, { date: '2025-09-01', notes: 'Moose' })
    return id
}

describe('Calendar', () => {
    it.each(['Sun, May 17, 14.2 mi', 'Mon, May 18, not logged', 'Tue, May 19, zero'])('shows "%s"', async (name) => {
        await renderHike('/hikes/:id/calendar')

        expect(await screen.findByRole('button', { name })).toBeOnTheScreen()
    })

    it('opens the editor on a missed day with one tap', async () => {
        const { user, router } = await renderHike('/hikes/:id/calendar')

        await user.press(await screen.findByRole('button', { name: 'Mon, May 18, not logged' }))

        await screen.findByRole('button', { name: 'Save day' })
        expect(router.getSearchParams()).toMatchObject({ date: '2026-05-18' })
    })

    it('moves to the previous month', async () => {
        const { user } = await renderHike('/hikes/:id/calendar')

        await user.press(await screen.findByRole('button', { name: 'Previous month' }))

        expect(await screen.findByRole('button', { name: 'Thu, Apr 30' })).toBeOnTheScreen()
    })
})

describe('Search', () => {
    it('finds a camp name without its accent and opens the day', async () => {
        const { user } = await renderHike('/search?hikeId=:id')
        await user.type(await screen.findByLabelText('Search notes and camps'), 'CAFE')

        await user.press(await screen.findByRole('button', { name: /Café Meadow/ }))

        expect(await screen.findByDisplayValue('Saw a bear')).toBeOnTheScreen()
    })

    it('searches all hikes on request', async () => {
        const { user } = await renderHike('/search?hikeId=:id', createOtherHike)
        await user.type(await screen.findByLabelText('Search notes and camps'), 'moose')
        await screen.findByText('Nothing matches “moose”')

        await user.press(screen.getByRole('radio', { name: 'All hikes' }))

        expect(await screen.findByRole('button', { name: /Long Trail/ })).toBeOnTheScreen()
    })

    it('excludes a deleted hike', async () => {
        const { user } = await renderHike('/search', async (database) =>
            deleteRecord(database, 'hike', await createOtherHike(database))
        )

        await user.type(await screen.findByLabelText('Search notes and camps'), 'moose')

        expect(await screen.findByText('Nothing matches “moose”')).toBeOnTheScreen()
    })
})

describe('Photo grid', () => {
    it('has an empty state', async () => {
        await renderHike('/hikes/:id/photos')

        expect(await screen.findByText('No photos yet')).toBeOnTheScreen()
    })

    it("opens a photo among the hike's photos, newest first", async () => {
        const { user } = await renderHike('/hikes/:id/photos', async (database, hikeId) => {
            await createDayLog(database, hikeId, { date: '2026-05-15' }, [buildPhotoAttachment()])
            await createDayLog(database, hikeId, { date: '2026-05-16' }, [buildPhotoAttachment()])
        })

        await user.press(await screen.findByRole('button', { name: 'Photo from May 15' }))

        expect(await screen.findByText('2 of 2')).toBeOnTheScreen()
    })
})
