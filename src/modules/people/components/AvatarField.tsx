import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import type { PhotoAttachment } from '@/domain/records'
import { Card } from '@/modules/core/components/Card'
import { HikerAvatar } from '@/modules/core/components/HikerAvatar'
import { SinglePhotoButtons } from '@/modules/core/editing/SinglePhotoButtons'
import type { PhotoPicker } from '@/modules/core/editing/usePhotoPicker'

type Props = { trailName: string; photo: PhotoAttachment | undefined; picker: PhotoPicker; onRemove: () => void }

export function AvatarField({ trailName, photo, picker, onRemove }: Props) {
    return (
        <Card>
            <View style={styles.avatar}>
                <HikerAvatar hiker={{ trailName, avatarPhotoId: photo?.id }} size={96} />
            </View>
            <SinglePhotoButtons picker={picker} hasPhoto={photo !== undefined} onRemove={onRemove} />
        </Card>
    )
}

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', paddingVertical: spacing.xs },
})
