import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { MapViewAdapter } from '@/adapters/mapView'
import { radii, shadows, sizes, spacing } from '@/constants/layout'
import { mapPalettes } from '@/constants/mapPalettes'
import { calculateDistanceM } from '@/domain/geo'
import { IconButton } from '@/modules/core/components/IconButton'
import { Screen } from '@/modules/core/components/Screen'
import { useTheme } from '@/modules/core/theme/ThemeProvider'
import type { MapCamera } from '../hooks/useMapCamera'
import { useMapOverlays } from '../hooks/useMapOverlays'
import type { TracksQuery } from '../hooks/useTracks'
import { findMarkedPing, type Track, toCoordinate } from '../tracks'
import { HikerListSheet } from './HikerListSheet'
import { MapSummary } from './MapSummary'
import { PinCard } from './PinCard'
import { StaleDataPill } from './StaleDataPill'

/** Hikers this close together, as at one shelter, stay in one cluster after the camera has fitted them. */
const INSEPARABLE_DISTANCE_M = 1000

type Props = {
    MapView: NonNullable<MapViewAdapter>
    query: TracksQuery
    tracks: Track[]
    camera: MapCamera
    filterBar: ReactNode
    selectedMarkerId: string | null
    onSelectMarker: (markerId: string | null) => void
    onFocusHiker: (hikerId: string) => void
}

export function TrackMap({
    MapView,
    query,
    tracks,
    camera,
    filterBar,
    selectedMarkerId,
    onSelectMarker,
    onFocusHiker,
}: Props) {
    const { t } = useTranslation('map')
    const { colors, scheme } = useTheme()
    const safeAreaInsets = useSafeAreaInsets()
    const [topHeight, setTopHeight] = useState(0)
    const [cardHeight, setCardHeight] = useState(0)
    const [listedHikerIds, setListedHikerIds] = useState<string[]>([])
    const overlays = useMapOverlays(tracks, camera.visibleRegion, selectedMarkerId)
    const mapInsets = useMemo(() => ({ top: topHeight, bottom: cardHeight + sizes.gutter }), [topHeight, cardHeight])
    const selection = findMarkedPing(tracks, selectedMarkerId)
    const selectTracks = (hikerIds: string[]) => tracks.filter((track) => hikerIds.includes(track.hiker.userId))

    function openCluster(hikerIds: string[]) {
        const [first, ...others] = selectTracks(hikerIds).map((track) => toCoordinate(track.latestPing))
        const isInseparable =
            first && others.every((other) => calculateDistanceM(first, other) < INSEPARABLE_DISTANCE_M)
        if (isInseparable) setListedHikerIds(hikerIds)
        else camera.fitHikers(hikerIds)
    }

    return (
        <Screen>
            <MapView
                {...overlays}
                cameraRegion={camera.cameraRegion}
                insets={mapInsets}
                palette={mapPalettes[scheme]}
                onMarkerPress={onSelectMarker}
                onClusterPress={openCluster}
                onBackgroundPress={() => onSelectMarker(null)}
                onVisibleRegionChange={camera.handleRegionChange}
            />
            <View style={styles.controls}>
                <View
                    style={[styles.top, { paddingTop: safeAreaInsets.top + spacing.md }]}
                    onLayout={(event) => setTopHeight(event.nativeEvent.layout.height)}
                >
                    {filterBar}
                    <StaleDataPill query={query} />
                </View>
                {!camera.isFitted && tracks.length > 0 && (
                    <View style={styles.fitButton}>
                        <IconButton isFilled icon="arrow-expand-all" label={t('fitPins')} onPress={camera.fitAll} />
                    </View>
                )}
                <View
                    style={[styles.card, { backgroundColor: colors.surface }]}
                    onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
                >
                    {selection ? (
                        <PinCard {...selection} />
                    ) : (
                        <MapSummary
                            query={query}
                            onOpenList={() => setListedHikerIds(tracks.map(({ hiker }) => hiker.userId))}
                        />
                    )}
                </View>
            </View>
            <HikerListSheet
                tracks={selectTracks(listedHikerIds)}
                onClose={() => setListedHikerIds([])}
                onSelect={(hikerId) => {
                    setListedHikerIds([])
                    onFocusHiker(hikerId)
                }}
            />
        </Screen>
    )
}

const styles = StyleSheet.create({
    controls: {
        flex: 1,
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        alignSelf: 'center',
        gap: spacing.md,
        paddingHorizontal: sizes.gutter,
        paddingBottom: sizes.gutter,
        pointerEvents: 'box-none',
    },
    top: { marginBottom: 'auto', gap: spacing.xs, pointerEvents: 'box-none' },
    fitButton: { alignSelf: 'flex-end', borderRadius: radii.full, boxShadow: shadows.floating },
    card: { paddingVertical: 6, borderRadius: radii.lg, overflow: 'hidden', boxShadow: shadows.floating },
})
