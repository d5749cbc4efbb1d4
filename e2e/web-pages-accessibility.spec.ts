import { AxeBuilder } from '@axe-core/playwright'
import { format } from 'date-fns'
import { APPALACHIAN_ROUTE, createPasswordResetUrl, createSharedHike } from './steps/webPages'
import { getDateDaysAgo } from './support/records'
import { expect, test } from './support/test'

const ACTIVE_HIKE = {
    dayCount: 40,
    route: APPALACHIAN_ROUTE,
    includesJournal: true,
    profile: { bio: 'Slow uphill, fast to town.', statusMessage: 'No news until Friday' },
}

const PAGES: Record<string, () => Promise<string>> = {
    'share page': async () => (await createSharedHike(ACTIVE_HIKE)).shareUrl,
    'share page of a month': async () =>
        `${(await createSharedHike(ACTIVE_HIKE)).shareUrl}/days/${format(new Date(), 'yyyy/M')}`,
    'share page before the start': async () =>
        (await createSharedHike({ hike: { status: 'planned', startDate: getDateDaysAgo(-12) } })).shareUrl,
    'share page of a finished hike': async () =>
        (await createSharedHike({ hike: { status: 'completed' }, dayCount: 20 })).shareUrl,
    'share page without a hike': async () => (await createSharedHike({ hike: null })).shareUrl,
    'public profile': async () => (await createSharedHike(ACTIVE_HIKE)).profileUrl,
    'password reset form': createPasswordResetUrl,
    'expired password reset page': async () => '/reset-password/unknown',
    'expired download page': async () => '/downloads/unknown',
    'inactive link page': async () => '/s/unknown',
    'not found page': async () => '/u/unknown',
}

for (const [name, createPage] of Object.entries(PAGES)) {
    for (const colorScheme of ['light', 'dark'] as const) {
        test(`the ${name} has no accessibility violations in ${colorScheme}`, async ({ page }) => {
            await page.emulateMedia({ colorScheme })
            await page.goto(await createPage())

            expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])
        })
    }
}
