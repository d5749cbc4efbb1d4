import { readFile } from 'node:fs/promises'
import { openSeededHike } from './steps/dayLogs'
import { createHike, selectHikeAction } from './steps/hikes'
import { confirmImport, createLongCsv, previewImport, readSample } from './steps/transfer'
import { type Hiker, pullRecords } from './support/api'
import { buildDayLog, buildHike } from './support/records'
import { expect, test } from './support/test'

const SYNC_TIMEOUT_MS = 60_000

async function listDayLogs(hiker: Hiker) {
    return (await pullRecords(hiker)).filter((change) => change.entity === 'dayLog').map((change) => change.payload)
}

test('imports a spreadsheet offline, and adds nothing the second time', async ({ device }) => {
    const { page } = device
    await openSeededHike(page, buildHike())
    await device.goOffline()
    await previewImport(page, readSample('title-and-cumulative-markers'))
    await confirmImport(page)
    await expect(page.getByRole('button', { name: /^Day \d/ })).toHaveCount(3)

    await previewImport(page, readSample('title-and-cumulative-markers'))

    await expect(page.getByText(/^3 rows are left out/)).toBeVisible()
    await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled()
})

test('exports a hike that imports back identically', async ({ device }) => {
    const { page } = device
    const hike = buildHike()
    const fields = {
        startMile: 1188.6,
        endMile: 1200,
        isDescending: true,
        campName: 'Café',
        notes: '=1+1\n"Windy", cold',
    }
    const hiker = await openSeededHike(page, hike, [buildDayLog(hike, fields)])
    const download = page.waitForEvent('download')
    await selectHikeAction(page, 'Export as CSV')
    const text = await readFile(await (await download).path(), 'utf8')

    await device.restartApp()
    await createHike(page, { name: 'Copy' })
    await previewImport(page, text)
    await page.getByRole('button', { name: 'Import 1 day' }).click()

    await expect.poll(() => listDayLogs(hiker), { timeout: SYNC_TIMEOUT_MS }).toHaveLength(2)
    const [original, copy] = await listDayLogs(hiker)
    expect({ ...copy, hikeId: hike.recordId }).toEqual(original)
})

test('imports 1,800 days with visible progress, and syncs them in batches', async ({ device: { page } }) => {
    const hiker = await openSeededHike(page, buildHike())
    let pushCount = 0
    page.on('request', (request) => {
        if (request.method() === 'POST' && request.url().endsWith('/sync/push')) pushCount += 1
    })
    await previewImport(page, createLongCsv(1800))
    const intermediateProgress = page.waitForFunction(() => {
        const percent = Number(document.querySelector('[aria-label="Adding your days"]')?.getAttribute('aria-valuenow'))
        return percent > 0 && percent < 100
    })

    await page.getByRole('button', { name: 'Import 1,800 days' }).click()

    await intermediateProgress
    await expect(page.getByText('1,800 days imported')).toBeVisible()
    await expect.poll(async () => (await listDayLogs(hiker)).length, { timeout: SYNC_TIMEOUT_MS }).toBe(1800)
    expect(pushCount).toBeLessThanOrEqual(6)
})
