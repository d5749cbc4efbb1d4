import { Image } from 'expo-image'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { durationsMs } from '@/constants/motion'
import type { PhotoSize } from '@/data/photos/photoTransfer'
import { type PhotoReference, usePhotoUri } from '../hooks/usePhotoUri'
import { useTheme } from '../theme/ThemeProvider'
import { Icon } from './Icon'

type Props = {
    photo: PhotoReference
    size?: PhotoSize
    /** Without a label the image is decorative. */
    label?: string
    style: StyleProp<ViewStyle>
}

/** One of the account's photos, cropped to the frame in `style`. An icon replaces it until it can be downloaded. */
export function PhotoImage({ photo, size = 'thumbnail', label = '', style }: Props) {
    const { colors } = useTheme()
    const { data: uri, isError } = usePhotoUri(photo, size)
    return (
        <View aria-hidden={label === ''} style={[styles.frame, { backgroundColor: colors.fill }, style]}>
            {isError && <Icon name="cloud-download-outline" size={20} color="textSecondary" />}
            {uri ? (
                <Image
                    source={{ uri }}
                    accessible={label !== ''}
                    accessibilityLabel={label}
                    recyclingKey={photo.id}
                    contentFit="cover"
                    cachePolicy="memory"
                    transition={durationsMs.fast}
                    style={StyleSheet.absoluteFill}
                />
            ) : null}
        </View>
    )
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
})
