import { openSeededHike } from '../steps/dayLogs'
import { selectHikeAction } from '../steps/hikes'
import { interceptSql } from '../steps/interceptSql'
import { createLongCsv, pickCsv, previewImport, readSample } from '../steps/transfer'
import { captureScreen } from '../support/captureScreen'
import { buildHike } from '../support/records'
import { expect, test } from '../support/test'

const PREVIEWS = {
    preview: readSample('title-and-cumulative-markers'),
    'ambiguous-date': readSample('ambiguous-date'),
    'over-daily-limit': readSample('over-daily-limit'),
    'missing-year-and-unit': 'Date,Distance\nApr 14,18.3\nApr 15,23.5',
    'missing-column': 'Jour,Parcours,Refuge\n2026-04-14,11.4,Ortu di u Piobbu',
}

test('import', async ({ device: { page } }) => {
    await openSeededHike(page, buildHike())
    await selectHikeAction(page, 'Import days from CSV')
    await captureScreen(page, 'import-intro')
    await pickCsv(page, 'Date,Notes\n2026-04-14,"Unclosed')
    await captureScreen(page, 'import-file-error')

    await pickCsv(page, createLongCsv(1800), {
        name: 'Pacific Crest Trail and every other walk, final version (2).csv',
    })
    await captureScreen(page, 'import-long')
    for (const [name, text] of Object.entries(PREVIEWS)) {
        await pickCsv(page, text, { buttonName: 'Change file' })
        await captureScreen(page, `import-${name}`)
    }
    await page.getByRole('button', { name: /^Distance/ }).click()
    await captureScreen(page, 'import-column-sheet')

    await page.getByRole('radio', { name: /^Parcours/ }).click()
    await page.getByRole('button', { name: 'Import 1 day' }).click()
    await expect(page.getByText('1 day imported')).toBeVisible()
    await captureScreen(page, 'import-done')
})

test('import in progress', async ({ device: { page } }) => {
    await openSeededHike(page, buildHike())
    await previewImport(page, createLongCsv(450))
    await interceptSql(page, 'milestones', 'pending')
    await page.getByRole('button', { name: 'Import 450 days' }).click()
    await expect(page.getByText('450 of 450')).toBeVisible()
    await captureScreen(page, 'import-progress')
})
