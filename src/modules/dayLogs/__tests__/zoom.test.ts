import { describe, expect, it } from 'vitest'
import { calculateZoomedOffset, clampOffset, fitSize } from '../zoom'

describe('photo zoom', () => {
    it('fits a landscape photo to the width of a portrait screen', () => {
        expect(fitSize({ width: 1600, height: 1200 }, { width: 400, height: 800 })).toEqual({ width: 400, height: 300 })
    })

    it("stops a pan at the photo's edge", () => {
        expect(clampOffset(500, 800, 400)).toBe(200)
    })

    it('keeps a photo that is smaller than the screen centered', () => {
        expect(clampOffset(50, 300, 800)).toBe(0)
    })

    it('keeps the focal point fixed', () => {
        expect(calculateZoomedOffset(0, 100, 2)).toBe(-100)
    })
})
