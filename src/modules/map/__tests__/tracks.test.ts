import { describe, expect, it } from 'vitest'
import { buildHiker, buildPing } from '@/test/socialBuilders'
import { TEST_START_TIME } from '@/test/testClock'
import { buildTracks, listRecentPings, selectWaypoints, splitIntoRoutes } from '../tracks'

const NOW_MS = Date.parse(TEST_START_TIME)
const hiker = buildHiker()

function buildTrack(pingFields: object[]) {
    const pings = pingFields.map((fields) => buildPing(hiker, fields))
    return buildTracks({ hikers: [hiker], pings }, { group: 'following', time: 'all' }, 'viewer', NOW_MS)[0]
}

describe('buildTracks', () => {
    it('omits a hiker whose latest ping is older than the time filter', () => {
        const pingList = { hikers: [hiker], pings: [buildPing(hiker, { hoursAgo: 49 })] }

        expect(buildTracks(pingList, { group: 'following', time: '48h' }, 'viewer', NOW_MS)).toEqual([])
    })

    it('limits Tramily to the viewer and to hikers marked in either direction', () => {
        const hikers = [
            buildHiker({ trailName: 'Viewer', userId: 'viewer' }),
            buildHiker({ trailName: 'Marked', isTramily: true }),
            buildHiker({ trailName: 'Marker', markedMeTramily: true }),
            buildHiker({ trailName: 'Followed' }),
        ]
        const pingList = { hikers, pings: hikers.map((owner) => buildPing(owner)) }

        const tracks = buildTracks(pingList, { group: 'tramily', time: 'all' }, 'viewer', NOW_MS)

        expect(tracks.map((track) => track.hiker.trailName)).toEqual(['Viewer', 'Marked', 'Marker'])
    })
})

describe('listRecentPings', () => {
    it('counts the week back from the latest ping', () => {
        const track = buildTrack([{ hoursAgo: 1000 }, { hoursAgo: 1100 }, { hoursAgo: 1200 }])

        expect(listRecentPings(track)).toHaveLength(2)
    })
})

describe('splitIntoRoutes', () => {
    it('draws no line between two distant trails', () => {
        const track = buildTrack([{ lng: -81.8 }, { lng: -81.9 }, { lng: -118.1 }, { lng: -118.2 }])

        expect(splitIntoRoutes(track).map((route) => route.length)).toEqual([2, 2])
    })
})

describe('selectWaypoints', () => {
    const region = { latitude: 36.6, longitude: -81.8, latitudeDelta: 1, longitudeDelta: 1 }
    const longTrack = buildTrack(Array.from({ length: 1000 }, (_, index) => ({ lat: 36.6 - index * 0.002 })))

    it('keeps every ping of a short history, even at one position', () => {
        expect(selectWaypoints([buildTrack([{}, {}, {}])], region)).toHaveLength(2)
    })

    it('thins 1,000 pings to those that do not overlap', () => {
        expect(selectWaypoints([longTrack], region)).toHaveLength(17)
    })

    it('omits the pings of a long history that are far outside the region', () => {
        expect(selectWaypoints([longTrack], { ...region, longitude: -100 })).toEqual([])
    })
})
