/** Renders each SVG of this directory to the PNG that the app or the web pages use. */
import { readFile } from 'node:fs/promises'
import { chromium } from '@playwright/test'

const IMAGES = [
    { source: 'icon.svg', output: 'assets/icon.png', size: 1024 },
    { source: 'adaptive-icon.svg', output: 'assets/adaptive-icon.png', size: 1024 },
    { source: 'adaptive-icon-monochrome.svg', output: 'assets/adaptive-icon-monochrome.png', size: 1024 },
    { source: 'splash-icon.svg', output: 'assets/splash-icon.png', size: 1024 },
    { source: 'icon.svg', output: 'server/blazebook/pages/static/icon.png', size: 360 },
]

async function renderImages(): Promise<void> {
    const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium' })
    for (const { source, output, size } of IMAGES) {
        const page = await browser.newPage({ viewport: { width: size, height: size } })
        const svg = await readFile(`assets/source/${source}`, 'utf8')
        await page.setContent(
            `<style>body { margin: 0 } svg { display: block; width: 100vw; height: 100vh }</style>${svg}`
        )
        await page.screenshot({ path: output, omitBackground: true })
    }
    await browser.close()
}

void renderImages()
