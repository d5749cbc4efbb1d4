import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router'
import type { BottomTabNavigationProp } from 'expo-router/js-tabs'
import { useCallback, useEffect, useState } from 'react'
import { useAdapters } from '@/modules/core/session/useAdapters'
import { MapFilterBar } from '../components/MapFilterBar'
import { TrackList } from '../components/TrackList'
import { TrackMap } from '../components/TrackMap'
import { useMapCamera } from '../hooks/useMapCamera'
import { useMapFilters } from '../hooks/useMapFilters'
import { useTracks } from '../hooks/useTracks'
import type { Track } from '../tracks'

type MapParams = { userId?: string }

const NO_TRACKS: Track[] = []

export function MapScreen() {
    const { MapView } = useAdapters()
    const navigation = useNavigation<BottomTabNavigationProp<{ map: MapParams }, 'map'>>()
    const { userId: linkedHikerId } = useLocalSearchParams<MapParams>()
    const { filters, setTime, setGroup, clearFilters } = useMapFilters()
    const query = useTracks(filters)
    const tracks = query.data ?? NO_TRACKS
    const camera = useMapCamera(tracks)
    const { fitAll, fitHikers } = camera
    const [selectedMarkerId, setSelectedMarkerId] = useState<string | null>(null)

    const focusHiker = useCallback(
        (hikerId: string) => {
            setSelectedMarkerId(hikerId)
            fitHikers([hikerId])
        },
        [fitHikers]
    )

    // A tab stays mounted, so opening the map again must reset the time filter.
    useEffect(() => navigation.addListener('tabPress', () => setTime('all')), [navigation, setTime])

    useFocusEffect(
        useCallback(() => {
            if (!linkedHikerId) return
            clearFilters()
            focusHiker(linkedHikerId)
            // Consumes the parameter, so that a second link to the same hiker has an effect.
            navigation.setParams({ userId: undefined })
        }, [linkedHikerId, clearFilters, focusHiker, navigation])
    )

    const filterBar = (
        <MapFilterBar
            filters={filters}
            onTimeChange={(time) => {
                setTime(time)
                fitAll()
            }}
            onGroupChange={(group) => {
                setGroup(group)
                fitAll()
            }}
        />
    )

    if (!MapView) return <TrackList query={query} filterBar={filterBar} />
    return (
        <TrackMap
            MapView={MapView}
            query={query}
            tracks={tracks}
            camera={camera}
            filterBar={filterBar}
            selectedMarkerId={selectedMarkerId}
            onSelectMarker={setSelectedMarkerId}
            onFocusHiker={focusHiker}
        />
    )
}
