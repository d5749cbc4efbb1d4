import { confirmDialog, signIn } from './steps/account'
import { getField, PHOTO_PATH, pickFiles } from './steps/dayLogs'
import { followHiker, openPeople, openProfileBySearch } from './steps/tramily'
import { callApi, createCredentials, createHiker } from './support/api'
import { expect, test } from './support/test'

test('finds a hiker without typing accents, follows them and marks them as tramily', async ({ device: { page } }) => {
    const suffix = createCredentials().trailName.slice(-8)
    const [hiker, other] = await Promise.all([createHiker(), createHiker(`Señor ${suffix}`)])
    await signIn(page, hiker)
    await openPeople(page)

    await page.getByRole('searchbox').fill(`SENOR ${suffix}`)
    await page.getByRole('button', { name: `Follow ${other.trailName}` }).click()
    await page.getByRole('button', { name: `Following ${other.trailName}` }).click()
    await page.getByRole('switch', { name: 'Tramily' }).click()

    await expect(page.getByRole('switch', { name: 'Tramily' })).toBeChecked()
    expect((await callApi(hiker, 'GET', '/follows')).hikers).toMatchObject([{ userId: other.id, isTramily: true }])
})

test('blocks a follower', async ({ device: { page } }) => {
    const [hiker, follower] = await Promise.all([createHiker(), createHiker()])
    await followHiker(follower, hiker)
    await signIn(page, hiker)
    await openPeople(page)
    await openProfileBySearch(page, follower.trailName)

    await page.getByRole('button', { name: 'More actions' }).click()
    await page.getByRole('button', { name: 'Block', exact: true }).click()
    await confirmDialog(page, 'Block')

    await expect(page.getByText('You blocked this hiker')).toBeVisible()
    expect((await callApi(hiker, 'GET', '/followers')).hikers).toEqual([])
})

test('shows my edited profile to my tramily', async ({ device: { page } }) => {
    const [hiker, member] = await Promise.all([createHiker(), createHiker()])
    const { trailName } = createCredentials()
    await followHiker(hiker, member, { isTramily: true })
    await signIn(page, hiker)
    await openPeople(page)

    await page.getByRole('button', { name: 'Edit my profile' }).click()
    await getField(page, 'Trail name').fill(trailName)
    await getField(page, 'Bio').fill('Slow uphill, fast to town.')
    await pickFiles(page, 'Library', PHOTO_PATH)
    await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible()
    await page.getByRole('button', { name: 'Save profile' }).click()

    await expect
        .poll(() => callApi(member, 'GET', `/hikers/${hiker.id}`))
        .toMatchObject({
            trailName,
            avatarPhotoId: expect.any(String),
            progress: { bio: 'Slow uphill, fast to town.' },
        })
})
