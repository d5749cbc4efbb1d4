import { Image, StyleSheet, View } from 'react-native'
import { radii, shadows } from '@/constants/layout'
import type { MapHiker } from '@/data/api/socialTypes'
import { Avatar } from '@/modules/core/components/Avatar'
import { Text } from '@/modules/core/components/Text'
import { usePhotoUri } from '@/modules/core/hooks/usePhotoUri'
import { useTheme } from '@/modules/core/theme/ThemeProvider'

// A marker keeps one frame size in every state, because the map clips its snapshot to the first measured size.
const HIKER_FRAME_SIZE = 58
const WAYPOINT_FRAME_SIZE = 32
const AVATAR_SIZE = 38

type HikerPinProps = { hiker: MapHiker; color: string; isSelected: boolean; onPhotoLoad: () => void }

export function HikerPin({ hiker, color, isSelected, onPhotoLoad }: HikerPinProps) {
    const { colors } = useTheme()
    const { data: uri } = usePhotoUri(hiker.avatarPhotoId ? { id: hiker.avatarPhotoId } : null, 'thumbnail')
    return (
        <View style={styles.hikerFrame}>
            <View style={[styles.halo, isSelected && { backgroundColor: colors.accent }]}>
                <View style={[styles.disc, { borderColor: colors.onHero }]}>
                    <Avatar name={hiker.trailName} size={AVATAR_SIZE} color={color} />
                    {/* React Native's Image, which the map can draw into a snapshot on Android. */}
                    {uri ? <Image source={{ uri }} fadeDuration={0} onLoad={onPhotoLoad} style={styles.photo} /> : null}
                </View>
            </View>
        </View>
    )
}

export function WaypointPin({ color, isSelected }: { color: string; isSelected: boolean }) {
    const { colors } = useTheme()
    const size = isSelected ? 22 : 12
    const borderColor = colors.onHero
    return (
        <View style={styles.waypointFrame}>
            <View style={[styles.dot, { width: size, height: size, backgroundColor: color, borderColor }]} />
        </View>
    )
}

export function ClusterPin({ hikerCount }: { hikerCount: number }) {
    const { colors } = useTheme()
    return (
        <View style={styles.hikerFrame}>
            <View style={[styles.disc, styles.cluster, { backgroundColor: colors.text, borderColor: colors.surface }]}>
                <Text variant="bodyStrong" color="background" allowFontScaling={false}>
                    {hikerCount}
                </Text>
            </View>
        </View>
    )
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const

const styles = StyleSheet.create({
    hikerFrame: { ...centered, width: HIKER_FRAME_SIZE, height: HIKER_FRAME_SIZE },
    waypointFrame: { ...centered, width: WAYPOINT_FRAME_SIZE, height: WAYPOINT_FRAME_SIZE },
    halo: { padding: 3, borderRadius: radii.full },
    disc: { borderWidth: 3, borderRadius: radii.full, boxShadow: shadows.raised },
    photo: { position: 'absolute', width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: AVATAR_SIZE / 2 },
    cluster: { ...centered, width: 46, height: 46 },
    dot: { borderWidth: 2, borderRadius: radii.full },
})
