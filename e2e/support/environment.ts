import { execFileSync } from 'node:child_process'
import path from 'node:path'
import { getDatabaseUrl } from '../../scripts/productionServer'

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.output')

const API_PORT = Number(process.env.E2E_PORT ?? 8100)
export const API_URL = `http://localhost:${API_PORT}`
// No process listens here: each device answers the preview's requests from the exported files.
export const PREVIEW_URL = `http://localhost:${API_PORT + 1}`

export const SERVER_ENVIRONMENT = {
    PORT: String(API_PORT),
    PUBLIC_URL: API_URL,
    DATABASE_URL: getDatabaseUrl(`blazebook_e2e_${API_PORT}`),
    REDIS_KEY_PREFIX: `blazebook-e2e-${API_PORT}`,
    MEDIA_DIRECTORY: path.join(OUTPUT_DIRECTORY, `media-${API_PORT}`),
}

export function findChromiumPath() {
    if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH
    const script = 'command -v chromium || command -v chromium-browser || command -v google-chrome || true'
    const chromiumPath = execFileSync('sh', ['-c', script], { encoding: 'utf8' }).trim()
    if (!chromiumPath) throw new Error('chromium is not on PATH; set CHROMIUM_PATH to its executable')
    return chromiumPath
}
