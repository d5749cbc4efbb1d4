import { signIn } from './steps/account'
import { getField, PHOTO_PATH, pickFiles } from './steps/dayLogs'
import { openPeople, selectOption } from './steps/tramily'
import { createHiker, pullRecords } from './support/api'
import { expect, test } from './support/test'

test('saves a Trail Ghost and uploads its camera photo', async ({ device: { page } }) => {
    const hiker = await createHiker()
    await signIn(page, hiker)
    await openPeople(page)

    await selectOption(page, 'Trail Ghosts')
    await page.getByRole('button', { name: 'Add a Trail Ghost' }).click()
    await getField(page, 'Name').fill('Old Smokey')
    await pickFiles(page, 'Camera', PHOTO_PATH)
    await expect(page.getByRole('img', { name: 'Photo of this Trail Ghost' })).toBeVisible()
    await page.getByRole('button', { name: 'Save Trail Ghost' }).click()

    await expect(page.getByRole('img', { name: 'Photo of Old Smokey' })).toBeVisible()
    await expect
        .poll(() => pullRecords(hiker))
        .toEqual(
            expect.arrayContaining([
                expect.objectContaining({
                    entity: 'trailGhost',
                    payload: expect.objectContaining({ name: 'Old Smokey' }),
                }),
                expect.objectContaining({
                    entity: 'photo',
                    payload: expect.objectContaining({ remoteKey: expect.any(String) }),
                }),
            ])
        )
})
