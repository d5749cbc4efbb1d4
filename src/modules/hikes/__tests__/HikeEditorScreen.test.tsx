import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { Platform } from 'react-native'
import type { Database } from '@/db/database'
import { StorageFullError } from '@/db/errors'
import { listHikeSummaries, listSections } from '@/db/queries/hikes'
import { findDraft, saveDraft } from '@/db/repositories/drafts'
import { createDayLog, createHike, createSection } from '@/test/builders'
import { renderApp } from '@/test/renderApp'
import { createFormValues } from '../editor/formValues'

/** Edits the hike whose id `seed` returns, or else a new one. */
async function renderEditor(seed?: (database: Database) => Promise<unknown>) {
    const { user, account, seeded } = await renderApp({
        seed: async ({ database }) => seed?.(database),
        getPath: (hikeId) => (typeof hikeId === 'string' ? `/hike-editor?hikeId=${hikeId}` : '/hike-editor'),
    })
    await screen.findByRole('button', { name: 'Save hike' })

    async function press(name: string | RegExp, role = 'button') {
        await user.press(await screen.findByRole(role, { name }))
    }

    async function selectTrail(query: string, optionName: RegExp) {
        await press(/^Trail/)
        fireEvent.changeText(screen.getByLabelText('Search or type any route'), query)
        await press(optionName, 'radio')
    }

    async function selectDate(name: RegExp, date: string) {
        await press(name)
        const picker = screen.getByTestId('date-picker')
        const isIos = Platform.OS === 'ios'
        // The iOS calendar emits no event for the date that it already shows.
        if (!isIos || picker.props.value !== date) fireEvent.changeText(picker, date)
        if (isIos) await press('Done')
    }

    async function save() {
        await press('Save hike')
        await waitFor(() => expect(screen.queryByRole('button', { name: 'Save hike' })).not.toBeOnTheScreen())
        return listHikeSummaries(account.database)
    }

    return { press, selectTrail, selectDate, save, database: account.database, hikeId: String(seeded) }
}

function typeText(label: string, text: string) {
    fireEvent.changeText(screen.getByLabelText(label), text)
}

async function seedHikeWithSection(database: Database) {
    const hike = await createHike(database, { trailName: '' })
    await createSection(database, hike.id, 'First leg')
    return hike.id
}

describe('saving', () => {
    it('stores a new hike', async () => {
        const { save } = await renderEditor()
        typeText('Name', ' Home loop ')
        typeText('Planned miles', '42,5')

        expect(await save()).toMatchObject([{ name: 'Home loop', plannedMiles: 42.5, status: 'planned' }])
    })

    it('shows an error beside a blank name', async () => {
        const { press } = await renderEditor()

        await press('Save hike')

        expect(await screen.findByText('Give this hike a name.')).toBeOnTheScreen()
    })

    it('keeps the form and names the cause when the disk is full', async () => {
        const { press, database } = await renderEditor()
        typeText('Name', 'Home loop')
        jest.spyOn(database, 'transact').mockRejectedValue(new StorageFullError(null))

        await press('Save hike')

        expect(await screen.findByText(/out of storage/)).toBeOnTheScreen()
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home loop')
    })

    it('moves the active hike back to planned after confirmation', async () => {
        const { press, database } = await renderEditor((db) => createHike(db, { name: 'Old', status: 'active' }))
        typeText('Name', 'New')
        await press('Active', 'radio')

        await press('Save hike')
        await press('Switch')

        await screen.findByRole('radio', { name: 'Days' })
        expect(await listHikeSummaries(database)).toMatchObject([
            { name: 'New', status: 'active' },
            { name: 'Old', status: 'planned' },
        ])
    })

    it('stays on the list when the user leaves before a slow save ends', async () => {
        const { press, database } = await renderEditor(seedHikeWithSection)
        let endWriteDelay = () => {}
        const back = jest.spyOn(router, 'back')
        void database.transact(
            () =>
                new Promise<void>((resolve) => {
                    endWriteDelay = resolve
                })
        )

        await press('Save hike')
        await press('Cancel')
        await act(async () => endWriteDelay())
        await screen.findByRole('button', { name: /AT 2026/ })

        expect(back).toHaveBeenCalledTimes(1)
    })

    it('deletes a removed section', async () => {
        const { press, save, database, hikeId } = await renderEditor(seedHikeWithSection)

        await press('Remove section 1')
        await save()

        expect(await listSections(database, hikeId)).toEqual([])
    })

    it('ends a hike on its last log when it becomes completed', async () => {
        const { press, save } = await renderEditor(async (database) => {
            const hike = await createHike(database, { endDate: '2026-10-01' })
            return (await createDayLog(database, hike.id, { date: '2026-05-18' })).hikeId
        })

        await press('Completed', 'radio')

        expect(await save()).toMatchObject([{ status: 'completed', endDate: '2026-05-18' }])
    })

    it('accepts the date that the picker opens on', async () => {
        const { selectDate, save } = await renderEditor()
        typeText('Name', 'Home loop')

        await selectDate(/^Start date/, '2026-05-20')

        expect(await save()).toMatchObject([{ startDate: '2026-05-20' }])
    })

    it('stores a past hike as estimated days', async () => {
        const { press, selectDate, save } = await renderEditor()
        typeText('Name', 'West Highland Way')
        await press('Completed', 'radio')
        await selectDate(/^Start date/, '2024-09-01')
        await selectDate(/^End date/, '2024-09-07')
        typeText('Distance hiked', '96')

        expect(await save()).toMatchObject([{ totalMiles: 96, loggedDayCount: 7 }])
    })
})

describe('trail catalog', () => {
    it('fills in the name, length and sections', async () => {
        const { selectTrail } = await renderEditor()

        await selectTrail('pct', /^Pacific Crest Trail/)

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pacific Crest Trail')
        expect(screen.getByLabelText('Planned miles')).toHaveDisplayValue('2652.6')
        expect(screen.getByLabelText('Section 1 name')).toHaveDisplayValue('Southern California')
    })

    it('reverses the sections for a southbound hike', async () => {
        const { press, selectTrail } = await renderEditor()
        await selectTrail('pct', /^Pacific Crest Trail/)

        await press('SOBO', 'radio')

        expect(screen.getByLabelText('Section 1 name')).toHaveDisplayValue('Washington')
    })

    it('drops the defaults of a catalog trail when another route is typed', async () => {
        const { selectTrail } = await renderEditor()
        await selectTrail('pct', /^Pacific Crest Trail/)

        await selectTrail('Home loop', /^Use/)

        expect(screen.getByLabelText('Planned miles')).toHaveDisplayValue('')
        expect(screen.queryByLabelText('Section 1 name')).not.toBeOnTheScreen()
    })

    it('keeps saved sections unless their replacement is confirmed', async () => {
        const { press, selectTrail } = await renderEditor(seedHikeWithSection)

        await selectTrail('pct', /^Pacific Crest Trail/)
        await press('Keep mine')

        expect(screen.getByLabelText('Section 1 name')).toHaveDisplayValue('First leg')
    })
})

describe('drafts', () => {
    it('stores each change', async () => {
        const { database } = await renderEditor()

        typeText('Name', 'Home loop')

        await waitFor(async () =>
            expect(await findDraft(database, 'hike:new')).toMatchObject({ values: { edited: { name: 'Home loop' } } })
        )
    })

    it('restores a stored draft', async () => {
        const initial = createFormValues(null, 'mi')
        const values = { initial, edited: { ...initial, name: 'Home loop' } }

        await renderEditor((database) => saveDraft(database, 'hike:new', { values, photos: [], baseUpdatedAt: null }))

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home loop')
    })

    it('keeps the form when the user declines to discard', async () => {
        const { press } = await renderEditor()
        typeText('Name', 'Home loop')

        await press('Cancel')
        await press('Keep editing')

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home loop')
    })

    it('removes the draft on Discard', async () => {
        const { press, database } = await renderEditor()
        typeText('Name', 'Home loop')

        await press('Cancel')
        await press('Discard')

        await screen.findByRole('button', { name: 'Add your first hike' })
        expect(await findDraft(database, 'hike:new')).toBeNull()
    })

    it('closes an unchanged form without a question', async () => {
        const { press } = await renderEditor(seedHikeWithSection)

        await press('Cancel')

        expect(await screen.findByRole('button', { name: 'Add hike' })).toBeOnTheScreen()
    })
})
