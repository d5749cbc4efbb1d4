import { describe, expect, it } from 'vitest'
import { calculateBounds, calculateDistanceM, DEFAULT_REGION, fitRegion, isNearRegion } from '../geo'

const createCoordinate = (latitude: number, longitude: number) => ({ latitude, longitude })

describe('calculateDistanceM', () => {
    it('measures one degree of latitude as 111.2 km', () => {
        expect(calculateDistanceM(createCoordinate(35, -83), createCoordinate(36, -83))).toBeCloseTo(111_195, -1)
    })

    it('takes the short arc across the antimeridian', () => {
        expect(calculateDistanceM(createCoordinate(0, 179.9), createCoordinate(0, -179.9))).toBeCloseTo(22_239, -1)
    })
})

describe('calculateBounds', () => {
    it('centers on the coordinates', () => {
        const bounds = calculateBounds([
            createCoordinate(34, -84),
            createCoordinate(36, -80),
            createCoordinate(35, -83),
        ])

        expect(bounds).toEqual({ latitude: 35, longitude: -82, latitudeDelta: 2, longitudeDelta: 4 })
    })

    it('spans 0.2° for longitudes 179.9 and -179.9', () => {
        const bounds = calculateBounds([createCoordinate(-17, 179.9), createCoordinate(-17, -179.9)])

        expect(bounds.longitudeDelta).toBeCloseTo(0.2)
        expect(Math.abs(bounds.longitude)).toBeCloseTo(180)
    })

    it('spans the Pacific for New Zealand and California', () => {
        const bounds = calculateBounds([createCoordinate(-41, 174), createCoordinate(36, -118)])

        expect(bounds).toMatchObject({ longitude: -152, longitudeDelta: 68 })
    })
})

describe('fitRegion', () => {
    it('returns the default region for no coordinates', () => {
        expect(fitRegion([])).toBe(DEFAULT_REGION)
    })

    it('gives a single coordinate a positive span', () => {
        const region = fitRegion([createCoordinate(36.6, -81.8)])

        expect(region.latitudeDelta).toBeCloseTo(0.05)
        expect(region.longitudeDelta).toBeCloseTo(0.05)
    })

    it('stays within the latitudes of a Mercator map', () => {
        const region = fitRegion([createCoordinate(-80, 0), createCoordinate(80, 0)])

        expect(region).toMatchObject({ latitude: 0, latitudeDelta: 170 })
    })

    it('spans less than half of the globe', () => {
        const region = fitRegion([createCoordinate(0, -120), createCoordinate(0, 0), createCoordinate(0, 120)])

        expect(region.longitudeDelta).toBeLessThan(180)
    })
})

describe('isNearRegion', () => {
    const region = { latitude: 0, longitude: 179.5, latitudeDelta: 2, longitudeDelta: 2 }

    it('accepts a coordinate across the antimeridian', () => {
        expect(isNearRegion(createCoordinate(0, -179.5), region)).toBe(true)
    })

    it('rejects a coordinate more than one span from the center', () => {
        expect(isNearRegion(createCoordinate(2.1, 179.5), region)).toBe(false)
    })
})
