import { screen } from '@testing-library/react-native'
import { StorageFullError } from '@/db/errors'
import { listDayLogsForExport } from '@/db/queries/history'
import { createDayLog, createHike } from '@/test/builders'
import { readSample } from '@/test/csvFixtures'
import { renderApp } from '@/test/renderApp'

const findButton = (name: string | RegExp) => screen.findByRole('button', { name })

async function renderImport(text: string, { sizeBytes = text.length, loggedDate = '' } = {}) {
    const { user, adapters, account, seeded } = await renderApp({
        isOnline: false,
        async seed({ database }) {
            const hike = await createHike(database)
            if (loggedDate) await createDayLog(database, hike.id, { date: loggedDate })
            return hike
        },
        getPath: (hike) => `/hikes/${hike.id}/import`,
    })
    const readBytes = jest.fn(async () => new TextEncoder().encode(text))
    adapters.documents.pickTextFile.mockResolvedValue({ name: 'hike.csv', sizeBytes, readBytes })
    await user.press(await findButton('Choose a CSV file'))

    const listDayLogs = () => listDayLogsForExport(account.database, seeded.id)
    async function confirmImport() {
        await user.press(await findButton(/^Import \d/))
        await screen.findByText(/days? imported$/)
        return listDayLogs()
    }
    return { user, readBytes, listDayLogs, confirmImport, database: account.database }
}

describe('Import', () => {
    it('previews the days without writing them', async () => {
        const { listDayLogs } = await renderImport(readSample('plain'))

        expect(await screen.findByText('11.4 to 26.0 · Oak grove · Hot, dry')).toBeOnTheScreen()
        expect(await listDayLogs()).toEqual([])
    })

    it('writes the previewed days', async () => {
        const { confirmImport } = await renderImport(readSample('plain'))

        expect(await confirmImport()).toMatchObject([{ miles: 11.4 }, { miles: 14.6 }, { miles: 0 }])
    })

    it('skips a date that the hike has logged', async () => {
        const { confirmImport } = await renderImport(readSample('plain'), { loggedDate: '2026-04-15' })

        expect(await confirmImport()).toMatchObject([{ miles: 11.4 }, { miles: 14.2 }, { miles: 0 }])
    })

    it('applies the selected order to an ambiguous date', async () => {
        const { user, confirmImport } = await renderImport(readSample('ambiguous-date'))

        await user.press(await screen.findByRole('radio', { name: 'May 4, 2026' }))

        expect(await confirmImport()).toMatchObject([{ date: '2026-05-04' }])
    })

    it('blocks the import on a row over the daily limit', async () => {
        await renderImport(readSample('over-daily-limit'))

        expect(await findButton('Import 2 days')).toBeDisabled()
        expect(screen.getByText('146.0 mi on one date is over the limit of 60 mi a day.')).toBeOnTheScreen()
    })

    it('imports the other rows once the hiker skips a problem', async () => {
        const { user, confirmImport } = await renderImport(readSample('over-daily-limit'))

        await user.press(await screen.findByRole('switch'))

        expect(await confirmImport()).toHaveLength(2)
    })

    it('lets the hiker correct the column mapping', async () => {
        const { user, confirmImport } = await renderImport('Jour,Parcours\n2026-04-14,11.4')

        await user.press(await findButton(/^Distance/))
        await user.press(await screen.findByRole('radio', { name: /^Parcours/ }))

        expect(await confirmImport()).toMatchObject([{ miles: 11.4 }])
    })

    it('applies the selected unit when the file names none', async () => {
        const { user, confirmImport } = await renderImport('Date,Distance\nApr 14,23.5')

        await user.press(await screen.findByRole('radio', { name: 'Kilometers' }))

        expect(await confirmImport()).toMatchObject([{ miles: 14.6 }])
    })

    it('applies the selected year when the dates have none', async () => {
        const { user, confirmImport } = await renderImport('Date,Miles\nApr 14,14.6')

        await user.press(await findButton('Earlier year'))

        expect(await confirmImport()).toMatchObject([{ date: '2025-04-14' }])
    })

    it('refuses a file over 5 MB without reading it', async () => {
        const { readBytes } = await renderImport('', { sizeBytes: 6_000_000 })

        expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen()
        expect(readBytes).not.toHaveBeenCalled()
    })

    it('explains a failed write', async () => {
        const { user, database } = await renderImport(readSample('plain'))
        jest.spyOn(database, 'transact').mockRejectedValue(new StorageFullError(null))

        await user.press(await findButton('Import 3 days'))

        expect(await screen.findByText(/^Nothing was imported. Your phone is out of storage/)).toBeOnTheScreen()
    })
})
