import { useMemo } from 'react'
import { convertFromMiles, type DistanceUnit, formatDistance, formatDistanceValue } from '@/domain/distance'
import { useProfile } from '../session/useProfile'

interface DistanceFormat {
    unit: DistanceUnit
    /** "14.2 mi" */
    formatDistance: (miles: number) => string
    /** "14.2" */
    formatDistanceValue: (miles: number) => string
    /** "1,609", for a milestone. */
    formatWholeValue: (miles: number) => string
    /** "1,609 km" */
    formatWholeDistance: (miles: number) => string
}

const WHOLE_NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 })

function formatWholeValue(miles: number, unit: DistanceUnit): string {
    return WHOLE_NUMBER_FORMAT.format(convertFromMiles(miles, unit))
}

/** Formats stored miles in the signed-in hiker's distance unit. */
export function useDistanceFormat(): DistanceFormat {
    const unit = useProfile().distanceUnit
    return useMemo(
        () => ({
            unit,
            formatDistance: (miles) => formatDistance(miles, unit),
            formatDistanceValue: (miles) => formatDistanceValue(miles, unit),
            formatWholeValue: (miles) => formatWholeValue(miles, unit),
            formatWholeDistance: (miles) => `${formatWholeValue(miles, unit)} ${unit}`,
        }),
        [unit]
    )
}
