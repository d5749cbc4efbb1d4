import { screen, waitFor } from '@testing-library/react-native'
import type { Account } from '@/data/account/account'
import { selectRecords } from '@/db/readRecords'
import { createHike } from '@/test/builders'
import { renderApp } from '@/test/renderApp'

export const TODAY = '2026-05-20'

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name })

export const waitUntilClosed = () =>
    waitFor(() => expect(screen.queryByRole('button', { name: 'Save day' })).not.toBeOnTheScreen())

/** Opens today's editor on a new active hike, offline. */
export async function renderEditor(seedHike?: (account: Account, hikeId: string) => Promise<unknown>) {
    const app = await renderApp({
        isOnline: false,
        async seed(account) {
            const hike = await createHike(account.database, { status: 'active' })
            await seedHike?.(account, hike.id)
            return hike
        },
        getPath: (hike) => `/day-editor?hikeId=${hike.id}&date=${TODAY}`,
    })
    await screen.findByRole('button', { name: 'Save day' })
    const { database } = app.account
    return {
        ...app,
        database,
        pressButton: (name: string) => app.user.press(getButton(name)),
        typeText: (label: string, text: string) => app.user.type(screen.getByLabelText(label), text),
        listDayLogs: () => selectRecords(database, 'dayLog', 'WHERE deletedAt IS NULL ORDER BY date'),
        listPhotos: () => selectRecords(database, 'photo', 'WHERE deletedAt IS NULL'),
        listDrafts: () => database.getAll<{ formValues: string }>('SELECT * FROM drafts'),
    }
}
