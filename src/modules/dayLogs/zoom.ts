export const MAX_ZOOM_SCALE = 4
export const DOUBLE_TAP_ZOOM_SCALE = 2.5

type Size = { width: number; height: number }

/** Returns the size of `image` scaled to fit inside `viewport`. */
export function fitSize(image: Size, viewport: Size): Size {
    const scale = Math.min(viewport.width / image.width, viewport.height / image.height)
    return { width: image.width * scale, height: image.height * scale }
}

/** Limits a centered image's `offset` on one axis, so that panning never pulls its edge into the viewport. */
export function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
    'worklet'
    const maxOffset = Math.max(0, (imageLength - viewportLength) / 2)
    return Math.min(maxOffset, Math.max(-maxOffset, offset))
}

/** Returns the offset that keeps the image point at `focus` fixed. `focus` is relative to the viewport's center. */
export function calculateZoomedOffset(offset: number, focus: number, scaleChange: number): number {
    'worklet'
    return focus - (focus - offset) * scaleChange
}
