import { Image, type ImageSource } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { sizes } from '@/constants/layout'
import { getAvatarColor, getInitials } from './avatarStyle'
import { Text } from './Text'

type Props = { name: string; source?: ImageSource | null; size?: number; color?: string }

/** Decorative. Shows initials until `source` has loaded, and when there is none. */
export function Avatar({ name, source, size = sizes.iconTile, color = getAvatarColor(name) }: Props) {
    const frame = { width: size, height: size, borderRadius: size / 2, backgroundColor: color }
    return (
        <View aria-hidden style={[styles.avatar, frame]}>
            <Text
                variant="bodyStrong"
                color="onHero"
                allowFontScaling={false}
                style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
            >
                {getInitials(name)}
            </Text>
            {source && <Image source={source} contentFit="cover" style={StyleSheet.absoluteFill} />}
        </View>
    )
}

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
})
