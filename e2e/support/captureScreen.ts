import path from 'node:path'
import { expect, type Locator, type Page } from '@playwright/test'
import { OUTPUT_DIRECTORY } from './environment'

const PHONE_VIEWPORTS = [
    { width: 390, height: 844 },
    { width: 320, height: 640 },
]
const COLOR_SCHEMES = ['light', 'dark'] as const
// React Native lays out and recolors asynchronously, and reports no event when it has finished.
const LAYOUT_DELAY_MS = 350

type CaptureOptions = { viewports?: typeof PHONE_VIEWPORTS; fullPage?: boolean; scrollTarget?: Locator }

/**
 * Saves the page in each color scheme and viewport as `.output/screenshots/<name>.<scheme>.<width>.png`.
 * It waits for a skeleton if `name` ends with `-loading`, and otherwise until there is none.
 */
export async function captureScreen(page: Page, name: string, options: CaptureOptions = {}) {
    const { viewports = PHONE_VIEWPORTS, fullPage = false, scrollTarget } = options
    const skeleton = page.getByRole('progressbar', { name: 'Loading' }).first()
    await expect(skeleton).toBeVisible({ visible: name.endsWith('-loading') })
    const initialViewport = page.viewportSize()
    for (const viewport of viewports) {
        await page.setViewportSize(viewport)
        for (const colorScheme of COLOR_SCHEMES) {
            await page.emulateMedia({ colorScheme })
            await page.waitForTimeout(LAYOUT_DELAY_MS)
            await scrollTarget?.scrollIntoViewIfNeeded()
            const fileName = `${name}.${colorScheme}.${viewport.width}.png`
            await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'screenshots', fileName), fullPage })
        }
    }
    await page.emulateMedia({ colorScheme: 'light' })
    if (initialViewport) await page.setViewportSize(initialViewport)
}

/** Waits until `container` holds at least `photoCount` downloaded photos. */
export async function waitForPhotos(container: Locator, photoCount: number) {
    await expect(container.locator('img[src^="blob:"]').nth(photoCount - 1)).toBeAttached()
}
