import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { subHours } from 'date-fns'
import {
    callApi,
    createHiker,
    type Hiker,
    pushRecords,
    type SyncRecord,
    updatePrivacy,
    updateProfile,
} from '../support/api'
import { PROJECT_DIRECTORY, SERVER_ENVIRONMENT } from '../support/environment'
import { buildDayLog, buildHike, buildSection, getDateDaysAgo } from '../support/records'

export type Scenario = {
    trailName?: string
    profile?: object
    /** Overrides the hike's fields; null creates no hike. */
    hike?: object | null
    dayCount?: number
    /** Pairs of latitude and longitude, oldest first, one day apart. */
    route?: number[][]
    includesJournal?: boolean
}

export const APPALACHIAN_ROUTE = [
    [36.03, -82.49],
    [36.11, -82.11],
    [36.32, -82.12],
    [36.634, -81.784],
]

const DAILY_MILES = [14.2, 18.3, 16.5, 0, 6.8, 12.9, 17.4, 11.1, 15.6, 12.3, 13.8, 9.5, 10.7]
const NOTES = [
    'Over the pass before lunch. Two milkshakes in town, no regrets.',
    'The ridge was flat for once and I kept going until the light went.\n\nFeet are fine, Mom.',
    'Rain until noon, then the whole lake came out of the clouds.',
]

async function attachPhoto(hiker: Hiker, dayLog: SyncRecord) {
    const recordId = randomUUID()
    await pushRecords(hiker, [
        { entity: 'photo', recordId, payload: { dayLogId: dayLog.recordId, width: 1024, height: 1024 } },
    ])
    const form = new FormData()
    form.set('file', new Blob([await readFile(path.join(PROJECT_DIRECTORY, 'assets/icon.png'))]), 'photo.png')
    await callApi(hiker, 'PUT', `/media/${recordId}`, form)
}

async function pushHike(hiker: Hiker, { hike: fields, dayCount = 0, includesJournal }: Scenario) {
    const hike = buildHike(fields ?? {})
    const sections = ['First stretch', 'The high country', 'Home stretch'].map((name, sortIndex) =>
        buildSection(hike, { name, sortIndex, completed: dayCount > 30 * (sortIndex + 1) })
    )
    const dayLogs = Array.from({ length: dayCount }, (_, index) =>
        buildDayLog(hike, {
            date: getDateDaysAgo(index),
            miles: DAILY_MILES[index % DAILY_MILES.length],
            notes: NOTES[index % NOTES.length],
        })
    )
    await pushRecords(hiker, [hike, ...sections, ...dayLogs])
    if (includesJournal && dayLogs[0]) await attachPhoto(hiker, dayLogs[0])
}

/** Creates a public hiker with a share link, through the API, and returns the addresses of both pages. */
export async function createSharedHike(scenario: Scenario) {
    const { trailName, profile = {}, route = [], includesJournal = false } = scenario
    const hiker = await createHiker(trailName)
    await updateProfile(hiker, { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, ...profile })
    await updatePrivacy(hiker, { profileVisibility: 'public', locationVisibility: 'broad', sharingEnabled: true })
    if (scenario.hike !== null) await pushHike(hiker, scenario)
    for (const [index, [lat, lng]] of route.entries()) {
        const recordedAt = subHours(new Date(), 3 + 24 * (route.length - 1 - index)).toISOString()
        await callApi(hiker, 'POST', '/pings', { lat, lng, accuracyM: 8, recordedAt, visibility: 'broad' })
    }
    const link = await callApi(hiker, 'POST', '/share-links', { label: 'Family', includesJournal })
    return { hiker, linkId: link.id, shareUrl: link.url, profileUrl: `/u/${encodeURIComponent(hiker.trailName)}` }
}

const PRINT_RESET_MAIL_SCRIPT = `
import sys
from blazebook.accounts.password_reset import create_reset_mail
from blazebook.accounts.service import find_account_by_email
from dev.wsgi import app
with app.app_context():
    print(create_reset_mail(find_account_by_email(sys.argv[1])).body)
`

const PRINT_ERROR_PAGE_SCRIPT = `
from blazebook.pages.errors import render_error_page
from dev.wsgi import app
with app.test_request_context():
    print(render_error_page(500).get_data(as_text=True))
`

function runServerScript(script: string, ...scriptArguments: string[]) {
    return execFileSync('.venv/bin/python', ['-c', script, ...scriptArguments], {
        cwd: path.join(PROJECT_DIRECTORY, 'server'),
        env: { ...process.env, ...SERVER_ENVIRONMENT },
        encoding: 'utf8',
    })
}

/** Returns the HTML of the page for status 500, which no request to a working server produces. */
export function renderServerErrorPage() {
    return runServerScript(PRINT_ERROR_PAGE_SCRIPT)
}

/** Returns the link of a new hiker's password reset mail, which the development server only prints to its log. */
export async function createPasswordResetUrl() {
    const { email } = await createHiker()
    const mailBody = runServerScript(PRINT_RESET_MAIL_SCRIPT, email)
    return String(mailBody.match(/http\S+/))
}
