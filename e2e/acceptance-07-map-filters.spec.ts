import { openTab, signIn } from './steps/account'
import { createSharingHiker, followHiker, getPins, postPing, selectOption } from './steps/tramily'
import { createHiker } from './support/api'
import { expect, test } from './support/test'

const PING_AGES_HOURS = [1, 3 * 24, 30 * 24]

for (const hikerCount of [1, 3]) {
    test(`shows 1, 2 and 3 pins for the pings of ${hikerCount} hiker(s)`, async ({ device: { page } }) => {
        const viewer = await createHiker()
        const owners = await Promise.all(Array.from({ length: hikerCount }, () => createSharingHiker()))
        for (const [index, hoursAgo] of PING_AGES_HOURS.entries()) {
            const owner = owners[index % hikerCount]
            await followHiker(owner, viewer, { isTramily: true })
            await postPing(owner, { hoursAgo, southDegrees: index * 0.4 })
        }
        await signIn(page, viewer)

        await openTab(page, 'Map')
        await expect(page.getByRole('radio', { name: 'All' })).toBeChecked()

        await selectOption(page, '48 Hrs')
        await expect(getPins(page)).toHaveCount(1)
        await selectOption(page, '1 Week')
        await expect(getPins(page)).toHaveCount(2)
        await selectOption(page, 'All')
        await expect(getPins(page)).toHaveCount(3)
    })
}
