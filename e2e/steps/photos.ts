import { expect, type Locator } from '@playwright/test'

/** Passes once the image inside `container` has decoded. */
export async function expectPhotoLoaded(container: Locator) {
    const image = container.locator('img').first()
    await expect.poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth)).toBeGreaterThan(0)
}
