import { fireEvent, screen, type userEvent, waitFor } from '@testing-library/react-native'
import type { Database } from '@/db/database'
import { getRecord } from '@/db/readRecords'
import { updatePrivacy } from '@/db/repositories/privacy'
import type { Payload } from '@/domain/records'
import { createDayLog, createHike, createSection } from '@/test/builders'
import { renderApp } from '@/test/renderApp'

async function renderDetail(
    fields: Partial<Payload<'hike'>>,
    seed?: (database: Database, hikeId: string) => Promise<unknown>
) {
    const app = await renderApp({
        seed: async ({ database }) => {
            const hike = await createHike(database, fields)
            await seed?.(database, hike.id)
            return hike
        },
        getPath: (hike) => `/hikes/${hike.id}`,
    })
    await screen.findByRole('radio', { name: 'Days' })
    return { ...app, getHike: () => getRecord(app.account.database, 'hike', app.seeded.id) }
}

async function selectAction(user: ReturnType<typeof userEvent.setup>, ...labels: string[]) {
    for (const name of ['More actions', ...labels]) await user.press(await screen.findByRole('button', { name }))
}

async function seedThreeDays(database: Database, hikeId: string) {
    await createDayLog(database, hikeId, { date: '2026-05-17', miles: 20, campName: 'Hawk Mountain' })
    await createDayLog(database, hikeId, { date: '2026-05-18', miles: 0 })
    await createDayLog(database, hikeId, { date: '2026-05-19', miles: 10 })
}

describe('progress', () => {
    it('fills the bar with logged over planned miles', async () => {
        await renderDetail({ plannedMiles: 120 }, seedThreeDays)

        expect(screen.getByRole('progressbar', { name: 'Hike progress' })).toHaveAccessibilityValue({ now: 25 })
    })

    it('shows only the total without planned miles', async () => {
        await renderDetail({ plannedMiles: null }, seedThreeDays)

        expect(screen.getByLabelText('30.0 mi logged')).toBeOnTheScreen()
        expect(screen.queryByRole('progressbar', { name: 'Hike progress' })).not.toBeOnTheScreen()
    })

    it('suggests completion once the planned miles are logged', async () => {
        await renderDetail({ plannedMiles: 25 }, seedThreeDays)

        expect(screen.getByRole('button', { name: 'Mark hike complete' })).toBeOnTheScreen()
    })

    it('draws the daily chart with a text alternative', async () => {
        await renderDetail({}, seedThreeDays)
        const chart = screen.getByRole('img', { name: /^Daily distance/ })

        fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } })

        expect(chart).toHaveAccessibleName('Daily distance. May 17: 20.0 mi, May 18: 0 mi, May 19: 10.0 mi')
    })

    it('shows no projection until three days are logged', async () => {
        const { user } = await renderDetail({}, (database, hikeId) => createDayLog(database, hikeId))

        await user.press(screen.getByRole('radio', { name: 'Pace' }))

        expect(screen.getByText('Needs 3 logged days in the last 2 weeks')).toBeOnTheScreen()
    })
})

describe('days', () => {
    it('labels a day without miles as a zero', async () => {
        await renderDetail({}, seedThreeDays)

        expect(await screen.findByRole('button', { name: 'Day 2, Mon, May 18, Zero' })).toBeOnTheScreen()
    })

    it('opens a day in the editor', async () => {
        const { user } = await renderDetail({}, seedThreeDays)

        await user.press(await screen.findByRole('button', { name: /Hawk Mountain/ }))

        expect(await screen.findByLabelText('Camp')).toHaveDisplayValue('Hawk Mountain')
    })

    it('shows an empty state without logs', async () => {
        await renderDetail({})

        expect(await screen.findByText('No days logged yet')).toBeOnTheScreen()
    })
})

it('marks a section completed', async () => {
    const { user } = await renderDetail({}, (database, hikeId) => createSection(database, hikeId, 'Georgia'))
    await user.press(screen.getByRole('radio', { name: 'Sections' }))

    await user.press(screen.getByRole('checkbox', { name: /Georgia/ }))

    expect(await screen.findByRole('checkbox', { name: /Georgia/, checked: true })).toBeOnTheScreen()
})

describe('status', () => {
    it('celebrates a completed hike', async () => {
        const { user } = await renderDetail({}, seedThreeDays)

        await selectAction(user, 'Mark hike complete', 'Mark complete')

        expect(await screen.findByText(/^30.0 mi in 3 days/)).toBeOnTheScreen()
    })

    it('says that completion paused location sharing', async () => {
        const { user } = await renderDetail({ status: 'active' }, (database) =>
            updatePrivacy(database, { sharingEnabled: true })
        )

        await selectAction(user, 'Mark hike complete', 'Mark complete')

        expect(await screen.findByText('Location sharing is paused')).toBeOnTheScreen()
    })

    it('reopens a completed hike', async () => {
        const { user } = await renderDetail({ status: 'completed' })

        await selectAction(user, 'Reopen hike')

        expect(await screen.findByRole('button', { name: 'Log today' })).toBeOnTheScreen()
    })

    it.each([
        ['Switch', 'active'],
        ['Not now', 'planned'],
    ])('after "%s" at the one-active-hike prompt, the hike is %s', async (answer, expectedStatus) => {
        const { user, getHike } = await renderDetail({}, (database) => createHike(database, { status: 'active' }))

        await selectAction(user, 'Start hike', answer)

        await waitFor(async () => expect((await getHike()).status).toBe(expectedStatus))
    })
})

describe('deletion', () => {
    it('returns to the list after confirmation', async () => {
        const { user } = await renderDetail({})

        await selectAction(user, 'Delete hike', 'Delete')

        expect(await screen.findByRole('button', { name: 'Add your first hike' })).toBeOnTheScreen()
    })

    it('keeps the hike after Cancel', async () => {
        const { user, getHike } = await renderDetail({})

        await selectAction(user, 'Delete hike', 'Cancel')

        expect((await getHike()).deletedAt).toBeNull()
    })

    it('explains a link to an unknown hike', async () => {
        await renderApp({ path: '/hikes/unknown' })

        expect(await screen.findByText('This hike isn’t in your logbook')).toBeOnTheScreen()
    })
})
