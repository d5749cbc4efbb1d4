import { screen } from '@testing-library/react-native'
import { createDayLog, createHike } from '@/test/builders'
import { renderApp } from '@/test/renderApp'

function renderActiveHike({ hour, lastLogDate }: { hour: number; lastLogDate: string }) {
    return renderApp({
        seed: async ({ database }) => {
            jest.setSystemTime(new Date(2026, 4, 20, hour))
            const hike = await createHike(database, { plannedMiles: 100, startDate: '2026-05-11' })
            await createDayLog(database, hike.id, { date: lastLogDate, miles: 21.5 })
            return hike
        },
    })
}

it('opens the editor from the empty state', async () => {
    const { user } = await renderApp()

    await user.press(await screen.findByRole('button', { name: 'Add your first hike' }))

    expect(await screen.findByRole('button', { name: 'Save hike' })).toBeOnTheScreen()
})

it('groups hikes as active, planned and completed', async () => {
    await renderApp({
        seed: async ({ database }) => {
            for (const status of ['completed', 'planned', 'active'] as const) await createHike(database, { status })
        },
    })

    const headings = await screen.findAllByRole('heading', { name: /Active|Planned|Completed/ })

    expect(headings.map((heading) => heading.props.children)).toEqual(['Active', 'Planned', 'Completed'])
})

it('shows the progress of the active hike', async () => {
    await renderActiveHike({ hour: 18, lastLogDate: '2026-05-19' })

    expect(await screen.findByText('Appalachian Trail · NOBO · Day 10')).toBeOnTheScreen()
    expect(screen.getByText('21% done')).toBeOnTheScreen()
    expect(screen.getByText('78.5 mi to go')).toBeOnTheScreen()
})

it('opens the day editor on today with one tap', async () => {
    const { user, router, seeded } = await renderActiveHike({ hour: 18, lastLogDate: '2026-05-19' })

    await user.press(await screen.findByRole('button', { name: 'Log today' }))

    expect(router.getPathnameWithParams()).toBe(`/day-editor?hikeId=${seeded.id}&date=2026-05-20`)
})

it('offers to log yesterday before noon when yesterday is empty', async () => {
    const { user, router } = await renderActiveHike({ hour: 11, lastLogDate: '2026-05-18' })

    await user.press(await screen.findByRole('button', { name: 'Log yesterday' }))

    expect(router.getSearchParams()).toMatchObject({ date: '2026-05-19' })
})

it.each([
    ['from noon on', { hour: 12, lastLogDate: '2026-05-18' }],
    ['when yesterday has a log', { hour: 8, lastLogDate: '2026-05-19' }],
])('does not offer to log yesterday %s', async (_description, options) => {
    await renderActiveHike(options)
    await screen.findByRole('button', { name: 'Log today' })

    expect(screen.queryByRole('button', { name: 'Log yesterday' })).not.toBeOnTheScreen()
})

it('recovers from a failed read with Retry', async () => {
    const { user } = await renderApp({
        seed: async ({ database }) => {
            const { getAll } = database
            let hasFailed = false
            jest.spyOn(database, 'getAll').mockImplementation((sql, parameters) => {
                if (hasFailed || !sql.includes('totalMiles')) return getAll(sql, parameters)
                hasFailed = true
                return Promise.reject(new Error('disk I/O error'))
            })
        },
        isOnline: false,
    })

    await user.press(await screen.findByRole('button', { name: 'Retry' }))

    expect(await screen.findByRole('button', { name: 'Add your first hike' })).toBeOnTheScreen()
})
