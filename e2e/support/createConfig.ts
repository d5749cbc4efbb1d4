import path from 'node:path'
import { defineConfig } from '@playwright/test'
import { API_URL, findChromiumPath, OUTPUT_DIRECTORY, PROJECT_DIRECTORY, SERVER_ENVIRONMENT } from './environment'

/** Returns a configuration that runs the real server, with its worker, on a newly created database. */
export function createConfig({ hasDemoData }: { hasDemoData: boolean }) {
    const serverCommand = '.venv/bin/python -m dev'
    return defineConfig({
        outputDir: path.join(OUTPUT_DIRECTORY, 'playwright'),
        forbidOnly: true,
        fullyParallel: true,
        workers: 2,
        timeout: 180_000,
        expect: { timeout: 20_000 },
        reporter: 'list',
        use: {
            baseURL: API_URL,
            actionTimeout: 20_000,
            screenshot: 'only-on-failure',
            launchOptions: { executablePath: findChromiumPath() },
        },
        webServer: {
            cwd: path.join(PROJECT_DIRECTORY, 'server'),
            command: [
                `${serverCommand} drop`,
                `${serverCommand} prepare ${hasDemoData ? '--demo' : ''}`,
                `(${serverCommand} worker & ${serverCommand} serve)`,
            ].join(' && '),
            env: SERVER_ENVIRONMENT,
            url: `${API_URL}/health`,
            timeout: 240_000,
            stderr: process.env.E2E_SERVER_LOG ? 'pipe' : 'ignore',
        },
    })
}
