import { convertToMiles } from './distance'

export type CatalogSection = { name: string; miles: number }

/** Lengths come from secondary sources and change yearly, so they are only editable defaults. */
export type CatalogTrail = {
    name: string
    miles: number
    /** Ordered south to north. */
    sections: readonly CatalogSection[]
}

export const TRAIL_CATALOG: readonly CatalogTrail[] = [
    {
        name: 'Appalachian Trail',
        miles: 2197.9,
        sections: [
            { name: 'Georgia', miles: 78.5 },
            { name: 'North Carolina and Tennessee', miles: 390.5 },
            { name: 'Virginia', miles: 551 },
            { name: 'West Virginia', miles: 5 },
            { name: 'Maryland', miles: 47 },
            { name: 'Pennsylvania', miles: 226 },
            { name: 'New Jersey', miles: 69 },
            { name: 'New York', miles: 95 },
            { name: 'Connecticut', miles: 56 },
            { name: 'Massachusetts', miles: 82 },
            { name: 'Vermont', miles: 154 },
            { name: 'New Hampshire', miles: 158 },
            { name: 'Maine', miles: 285.9 },
        ],
    },
    {
        name: 'Pacific Crest Trail',
        miles: 2652.6,
        sections: [
            { name: 'Southern California', miles: 703.4 },
            { name: 'Sierra', miles: 390 },
            { name: 'Northern California', miles: 626.3 },
            { name: 'Oregon', miles: 435.3 },
            { name: 'Washington', miles: 497.6 },
        ],
    },
    {
        name: 'Continental Divide Trail',
        miles: 3100,
        sections: [
            { name: 'New Mexico', miles: 790 },
            { name: 'Colorado', miles: 770 },
            { name: 'Wyoming', miles: 610 },
            { name: 'Idaho', miles: 180 },
            { name: 'Montana', miles: 750 },
        ],
    },
    { name: 'Florida Trail', miles: 1300, sections: [] },
    { name: 'Pacific Northwest Trail', miles: 1200, sections: [] },
    { name: 'Ice Age Trail', miles: 1200, sections: [] },
    { name: 'Arizona Trail', miles: 800, sections: [] },
    { name: 'Colorado Trail', miles: 486, sections: [] },
    { name: 'Long Trail', miles: 272, sections: [] },
    { name: 'John Muir Trail', miles: 211, sections: [] },
    { name: 'Tahoe Rim Trail', miles: 165, sections: [] },
    { name: 'West Highland Way', miles: 96, sections: [] },
    { name: 'Te Araroa', miles: convertToMiles(3073, 'km'), sections: [] },
    { name: 'Great Divide Trail', miles: convertToMiles(1095, 'km'), sections: [] },
    { name: 'Bibbulmun Track', miles: convertToMiles(1003, 'km'), sections: [] },
    { name: 'Camino Francés', miles: convertToMiles(780, 'km'), sections: [] },
    { name: 'Kungsleden', miles: convertToMiles(440, 'km'), sections: [] },
    { name: 'GR20', miles: convertToMiles(180, 'km'), sections: [] },
]

/** Returns the sections of `trail` in walking order for a hike's `direction`. */
export function listTrailSections(trail: CatalogTrail, direction: string): CatalogSection[] {
    return direction === 'SOBO' ? [...trail.sections].reverse() : [...trail.sections]
}
