import type { Page } from '@playwright/test'
import { openSeededHike } from './steps/dayLogs'
import { buildDayLog, buildHike, getDateDaysAgo } from './support/records'
import { expect, test } from './support/test'

async function openLongHike(page: Page, dayCount: number) {
    const hike = buildHike()
    const dayLogs = Array.from({ length: dayCount }, (_, index) => buildDayLog(hike, { date: getDateDaysAgo(index) }))
    await openSeededHike(page, hike, dayLogs)
    await page.getByRole('button', { name: new RegExp(`^Day ${dayCount},`) }).hover()
}

async function expectScrollToReachFirstDay(page: Page) {
    await expect(async () => {
        await page.mouse.wheel(0, 3000)
        await expect(page.getByRole('button', { name: /^Day 1,/ })).toBeInViewport({ timeout: 200 })
    }).toPass({ intervals: [0] })
}

test('the first day of a 180-day hike is reached by scrolling', async ({ device: { page } }) => {
    await openLongHike(page, 180)

    await expectScrollToReachFirstDay(page)
})

test('days that have scrolled far out of view are unmounted', async ({ device: { page } }) => {
    await openLongHike(page, 360)

    await expectScrollToReachFirstDay(page)

    await expect.poll(() => page.getByRole('button', { name: /^Day \d+,/ }).count()).toBeLessThan(90)
})
