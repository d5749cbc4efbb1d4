import { existsSync, statSync } from 'node:fs'
import path from 'node:path'
import type { Browser, BrowserContextOptions, Route } from '@playwright/test'
import { API_URL, PREVIEW_URL, PROJECT_DIRECTORY } from './environment'

const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', 'dist')

export type Device = Awaited<ReturnType<typeof createDevice>>

// Like an installed app, the preview then starts without a connection.
function serveExportedFile(route: Route) {
    const filePath = path.join(EXPORT_DIRECTORY, decodeURIComponent(new URL(route.request().url()).pathname))
    const isFile = existsSync(filePath) && statSync(filePath).isFile()
    return route.fulfill({ path: isFile ? filePath : path.join(EXPORT_DIRECTORY, 'index.html') })
}

/** Creates one phone: a browser context with its own storage. The app starts on the first `page.goto`. */
export async function createDevice(browser: Browser, options: BrowserContextOptions = {}) {
    const context = await browser.newContext({
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        reducedMotion: 'reduce',
        ...options,
        permissions: ['local-network-access', ...(options.permissions ?? [])],
    })
    await context.route(`${PREVIEW_URL}/**`, serveExportedFile)
    await context.addInitScript((apiUrl) => {
        if (location.protocol === 'http:') localStorage.setItem('preview.apiUrl', apiUrl)
    }, API_URL)

    const page = await context.newPage()
    const uncaughtErrors: Error[] = []
    page.on('pageerror', (error) => uncaughtErrors.push(error))

    function setVisibilityState(visibilityState: DocumentVisibilityState) {
        return page.evaluate((value) => {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true })
            Object.defineProperty(document, 'hidden', { value: value === 'hidden', configurable: true })
            document.dispatchEvent(new Event('visibilitychange'))
        }, visibilityState)
    }

    return {
        context,
        page,
        uncaughtErrors,
        goOffline: () => context.setOffline(true),
        goOnline: () => context.setOffline(false),
        restartApp: () => page.goto('/'),
        moveToBackground: () => setVisibilityState('hidden'),
        moveToForeground: () => setVisibilityState('visible'),
    }
}
