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

    async function pressControl(name: string | RegExp, role = 'button') {
        await user.press(await screen.findByRole(role, { name }))
    }

    async function selectTrail(query: string, optionName: RegExp) {
        await pressControl(/^Trail/)
        fireEvent.changeText(screen.getByLabelText('Search or type any route'), query)
        await pressControl(optionName, 'radio')
    }

    async function selectDate(name: RegExp, date: string) {
        await pressControl(name)
        const picker = screen.getByTestId('date-picker')
        const isIos = Platform.OS === 'ios'
        // The iOS calendar emits no event for the date that it already shows.
        if (!isIos || picker.props.value !== date) fireEvent.changeText(picker, date)
        if (isIos) await pressControl('Done')
    }

    async function saveForm() {
        await pressControl('Save hike')
        await waitFor(() => expect(screen.queryByRole('button', { name: 'Save hike' })).not.toBeOnTheScreen())
        return listHikeSummaries(account.database)
    }

    return { pressControl, selectTrail, selectDate, saveForm, database: account.database, hikeId: String(seeded) }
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
        const { saveForm } = await renderEditor()
        typeText('Name', ' Home loop ')
        typeText('Planned miles', '42,5')

        expect(await saveForm()).toMatchObject([{ name: 'Home loop', plannedMiles: 42.5, status: 'planned' }])
    })

    it('shows an error beside a blank name', async () => {
        const { pressControl } = await renderEditor()

        await pressControl('Save hike')

        expect(await screen.findByText('Give this hike a name.')).toBeOnTheScreen()
    })

    it('keeps the form and names the cause when the disk is full', async () => {
        const { pressControl, database } = await renderEditor()
        typeText('Name', 'Home loop')
        jest.spyOn(database, 'transact').mockRejectedValue(new StorageFullError(null))

        await pressControl('Save hike')

        expect(await screen.findByText(/out of storage/)).toBeOnTheScreen()
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home loop')
    })

    it('moves the active hike back to planned after confirmation', async () => {
        const { pressControl, database } = await renderEditor((database) =>
            createHike(database, { name: 'Old', status: 'active' })
        )
        typeText('Name', 'New')
        await pressControl('Active', 'radio')

        await pressControl('Save hike')
        await pressControl('Switch')

        await screen.findByRole('radio', { name: 'Days' })
        expect(await listHikeSummaries(database)).toMatchObject([
            { name: 'New', status: 'active' },
            { name: 'Old', status: 'planned' },
        ])
    })

    it('stays on the list when the user leaves before a slow save ends', async () => {
        const { pressControl, database } = await renderEditor(seedHikeWithSection)
        let endWriteDelay = () => {}
        const back = jest.spyOn(router, 'back')
        void database.transact(
            () =>
                new Promise<void>((resolve) => {
                    endWriteDelay = resolve
                })
        )

        await pressControl('Save hike')
        await pressControl('Cancel')
        await act(async () => endWriteDelay())
        await screen.findByRole('button', { name: /AT 2026/ })

        expect(back).toHaveBeenCalledTimes(1)
    })

    it('deletes a removed section', async () => {
        const { pressControl, saveForm, database, hikeId } = await renderEditor(seedHikeWithSection)

        await pressControl('Remove section 1')
        await saveForm()

        expect(await listSections(database, hikeId)).toEqual([])
    })

    it('ends a hike on its last log when it becomes completed', async () => {
        const { pressControl, saveForm } = await renderEditor(async (database) => {
            const hike = await createHike(database, { endDate: '2026-10-01' })
            return (await createDayLog(database, hike.id, { date: '2026-05-18' })).hikeId
        })

        await pressControl('Completed', 'radio')

        expect(await saveForm()).toMatchObject([{ status: 'completed', endDate: '2026-05-18' }])
    })

    it('accepts the date that the picker opens on', async () => {
        const { selectDate, saveForm } = await renderEditor()
        typeText('Name', 'Home loop')

        await selectDate(/^Start date/, '2026-05-20')

        expect(await saveForm()).toMatchObject([{ startDate: '2026-05-20' }])
    })

    it('stores a past hike as estimated days', async () => {
        const { pressControl, selectDate, saveForm } = await renderEditor()
        typeText('Name', 'West Highland Way')
        await pressControl('Completed', 'radio')
        await selectDate(/^Start date/, '2024-09-01')
        await selectDate(/^End date/, '2024-09-07')
        typeText('Distance hiked', '96')

        expect(await saveForm()).toMatchObject([{ totalMiles: 96, loggedDayCount: 7 }])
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
        const { pressControl, selectTrail } = await renderEditor()
        await selectTrail('pct', /^Pacific Crest Trail/)

        await pressControl('SOBO', 'radio')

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
        const { pressControl, selectTrail } = await renderEditor(seedHikeWithSection)

        await selectTrail('pct', /^Pacific Crest Trail/)
        await pressControl('Keep mine')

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
        const { pressControl } = await renderEditor()
        typeText('Name', 'Home loop')

        await pressControl('Cancel')
        await pressControl('Keep editing')

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home loop')
    })

    it('removes the draft on Discard', async () => {
        const { pressControl, database } = await renderEditor()
        typeText('Name', 'Home loop')

        await pressControl('Cancel')
        await pressControl('Discard')

        await screen.findByRole('button', { name: 'Add your first hike' })
        expect(await findDraft(database, 'hike:new')).toBeNull()
    })

    it('closes an unchanged form without confirmation', async () => {
        const { pressControl } = await renderEditor(seedHikeWithSection)

        await pressControl('Cancel')

        expect(await screen.findByRole('button', { name: 'Add hike' })).toBeOnTheScreen()
    })
})
