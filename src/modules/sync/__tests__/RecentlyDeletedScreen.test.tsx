import { screen } from '@testing-library/react-native'
import type { Account } from '@/data/account/account'
import { getRecord } from '@/db/readRecords'
import { deleteRecord } from '@/db/repositories/deletions'
import { createDayLog, createHike } from '@/test/builders'
import { renderApp } from '@/test/renderApp'

const path = '/recently-deleted'

async function seedDeletedDay({ database }: Account) {
    const dayLog = await createDayLog(database, (await createHike(database)).id)
    await deleteRecord(database, 'dayLog', dayLog.id)
    return dayLog
}

it('shows an empty state', async () => {
    await renderApp({ path })
    expect(await screen.findByText('Nothing recently deleted')).toBeOnTheScreen()
})

it('describes a deleted day by its hike, distance and remaining time', async () => {
    await renderApp({ path, seed: seedDeletedDay, isOnline: false })
    expect(await screen.findByText('AT 2026\n14.2 mi · 30 days left')).toBeOnTheScreen()
})

it('restores a day while offline', async () => {
    const { account, seeded: dayLog, user } = await renderApp({ path, seed: seedDeletedDay, isOnline: false })
    await user.press(await screen.findByLabelText('Restore Wed, May 20'))
    await screen.findByText('Restored Wed, May 20.')
    expect((await getRecord(account.database, 'dayLog', dayLog.id)).deletedAt).toBeNull()
})
