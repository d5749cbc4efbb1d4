import { screen } from '@testing-library/react-native'
import { Share } from 'react-native'
import type { Database } from '@/db/database'
import { updatePrivacy } from '@/db/repositories/privacy'
import { updateProfile } from '@/db/repositories/profile'
import { createDayLog, createHike } from '@/test/builders'
import { renderApp } from '@/test/renderApp'

function renderResume(seed?: (database: Database) => Promise<unknown>) {
    return renderApp({ path: '/resume', seed: async ({ database }) => seed?.(database) })
}

async function seedTwoDays(database: Database) {
    const hike = await createHike(database)
    await createDayLog(database, hike.id, { date: '2026-05-18', miles: 55 })
    await createDayLog(database, hike.id, { date: '2026-05-19', miles: 50 })
}

it('shows an empty state without hikes', async () => {
    await renderResume()

    expect(await screen.findByRole('button', { name: 'Add a hike' })).toBeOnTheScreen()
})

it('shows lifetime miles', async () => {
    await renderResume(seedTwoDays)

    expect(await screen.findByLabelText('105.0 lifetime miles')).toBeOnTheScreen()
})

it('shows the date of a reached milestone and the distance to the next', async () => {
    await renderResume(seedTwoDays)

    expect(await screen.findByRole('img', { name: '100 mi milestone, reached May 2026' })).toBeOnTheScreen()
    expect(screen.getByRole('img', { name: '500 mi milestone, not reached yet. 395.0 to go' })).toBeOnTheScreen()
})

it('shows the total and milestones in kilometers', async () => {
    await renderResume(async (database) => {
        await seedTwoDays(database)
        await updateProfile(database, { distanceUnit: 'km' })
    })

    expect(await screen.findByLabelText('169.0 lifetime kilometers')).toBeOnTheScreen()
    expect(screen.getByText('161 lifetime kilometers')).toBeOnTheScreen()
})

it('lists a planned hike', async () => {
    await renderResume((database) => createHike(database, { name: 'Colorado Trail' }))

    expect(await screen.findByRole('button', { name: /Colorado Trail/ })).toBeOnTheScreen()
})

it('opens the hike of a timeline event', async () => {
    const { user } = await renderResume(seedTwoDays)

    await user.press(await screen.findByRole('button', { name: /100 lifetime miles/ }))

    expect(await screen.findByRole('radio', { name: 'Days' })).toBeOnTheScreen()
})

it('shares the page of a public profile', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })
    const { user } = await renderResume((database) => updatePrivacy(database, { profileVisibility: 'public' }))

    await user.press(await screen.findByRole('button', { name: 'Share your resume' }))
    await user.press(screen.getByRole('button', { name: 'Share public page' }))

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('/u/') })
})

it('offers share links instead of a page for a private profile', async () => {
    const { user } = await renderResume()

    await user.press(await screen.findByRole('button', { name: 'Share your resume' }))

    expect(screen.getByRole('button', { name: /Share links/ })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Share public page' })).not.toBeOnTheScreen()
})
